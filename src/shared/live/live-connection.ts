import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { buildApiUrl, getSessionToken } from '../api';
import { RetryTimer } from '../retry';

const messageSchema = z.object({ topic: z.string() });

/** Returns null for an unknown message. An error in a socket handler would terminate the app. */
function parseTopic(text: string): string | null {
  try {
    return messageSchema.parse(JSON.parse(text)).topic;
  } catch {
    return null;
  }
}

type Subscription = { topic: string; listener: () => void };

/** One WebSocket, open while there are subscriptions and the app is online and in the foreground. */
export class LiveConnection {
  private readonly subscriptions = new Set<Subscription>();
  private readonly retryTimer = new RetryTimer(() => this.updateSocket());
  private socket: WebSocket | null = null;

  subscribe(topic: string, listener: () => void): () => void {
    const subscription = { topic, listener };
    const unsubscribers = [
      onlineManager.subscribe(() => this.updateSocket()),
      focusManager.subscribe(() => this.updateSocket()),
    ];
    this.subscriptions.add(subscription);
    this.updateSocket();
    this.sendTopics();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.subscriptions.delete(subscription);
      this.updateSocket();
      this.sendTopics();
    };
  }

  private updateSocket(): void {
    if (this.subscriptions.size > 0 && onlineManager.isOnline() && focusManager.isFocused()) {
      this.socket ??= this.openSocket();
      return;
    }
    const { socket } = this;
    this.socket = null;
    this.retryTimer.reset();
    socket?.close();
  }

  private openSocket(): WebSocket {
    const socket = new WebSocket(buildApiUrl('/live').replace(/^http/, 'ws'));
    socket.onopen = () => this.sendTopics();
    socket.onmessage = (event) => this.handleMessage(event.data);
    socket.onclose = () => {
      if (this.socket !== socket) return;
      this.socket = null;
      this.retryTimer.scheduleRetry();
    };
    return socket;
  }

  private sendTopics(): void {
    if (!this.socket || this.socket.readyState !== WebSocket.OPEN) return;
    const topics = [...new Set([...this.subscriptions].map(({ topic }) => topic))];
    this.socket.send(JSON.stringify({ token: getSessionToken(), topics }));
  }

  private handleMessage(text: string): void {
    const changedTopic = parseTopic(text);
    this.retryTimer.reset();
    for (const { topic, listener } of this.subscriptions) {
      if (topic === changedTopic) listener();
    }
  }
}
