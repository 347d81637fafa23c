import { toByteArray } from 'base64-js';

import type { MessageFromPage, MessageToPage } from '../protocol';
import { createTileReader, type TileReader } from '../tiles/tile-reader';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

let nextRequestId = 0;

export function sendMessage(message: MessageFromPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const listeners = new Set<(message: MessageToPage) => void>();

// Android dispatches on `document` and iOS on `window`. The capture phase sees both.
window.addEventListener(
  'message',
  (event: MessageEvent<string>) => {
    const message: MessageToPage = JSON.parse(event.data);
    listeners.forEach((listener) => listener(message));
  },
  { capture: true },
);

/** Calls `listener` with each message from the app. Returns the unsubscriber. */
export function subscribeToMessages(listener: (message: MessageToPage) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Opens an archive whose bytes the app reads on the page's behalf. */
export function openArchive(archiveId: string): TileReader {
  return createTileReader(
    (offset, length) =>
      new Promise((resolve, reject) => {
        const requestId = nextRequestId++;
        const unsubscribe = subscribeToMessages((message) => {
          if (!('requestId' in message) || message.requestId !== requestId) return;
          unsubscribe();
          if (message.type === 'bytesRead') resolve(toByteArray(message.base64));
          else reject(new Error(`Cannot read archiveId=${archiveId} at offset=${offset}`));
        });
        sendMessage({ type: 'readBytes', requestId, archiveId, offset, length });
      }),
  );
}
