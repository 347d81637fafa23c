import { useEffect, useEffectEvent } from 'react';

import { LiveConnection } from './live-connection';

const connection = new LiveConnection();

/**
 * Calls `listener` whenever `topic` may have changed on the server, which includes each
 * (re)connection. Returns the unsubscriber.
 */
export function subscribeToTopic(topic: string, listener: () => void): () => void {
  return connection.subscribe(topic, listener);
}

export function useLiveTopic(topic: string, onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => subscribeToTopic(topic, () => handleChange()), [topic]);
}
