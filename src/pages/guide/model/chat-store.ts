import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { apiSchemas, type GuideReply } from '@/shared/api';
import { createPersistedStore } from '@/shared/storage';

// AsyncStorage on Android fails to read a row above 2 MB, and accounts share this row.
const MAX_HISTORY_LENGTH = 350_000;

export type ChatMessage = Omit<GuideReply, 'reply'> & {
  id: string;
  role: 'user' | 'guide';
  text: string;
  at: string;
};

const messageSchema = apiSchemas.askGuideResponse.omit({ reply: true }).extend({
  id: z.string(),
  role: z.enum(['user', 'guide']),
  text: z.string(),
  at: z.string(),
});

const NO_MESSAGES: ChatMessage[] = [];

const useChatStore = createPersistedStore<{ messagesByUserId: Record<string, ChatMessage[]> }>({
  name: 'guide-chat',
  version: 1,
  schema: z.object({ messagesByUserId: z.record(z.string(), z.array(messageSchema)) }),
  initialState: { messagesByUserId: {} },
  omitUserData: ({ messagesByUserId }, userId) => ({
    messagesByUserId: Object.fromEntries(
      Object.entries(messagesByUserId).filter(([ownerId]) => ownerId !== userId),
    ),
  }),
});

/** Drops the oldest messages beyond `MAX_HISTORY_LENGTH` characters, but never the newest. */
function trimHistory(messages: ChatMessage[]): ChatMessage[] {
  let length = 0;
  const lastDroppedIndex = messages.findLastIndex((message) => {
    length += JSON.stringify(message).length;
    return length > MAX_HISTORY_LENGTH;
  });
  return messages.slice(Math.min(lastDroppedIndex + 1, messages.length - 1));
}

/** Returns the conversation of `userId`, oldest message first. */
export function useMessages(userId: string): ChatMessage[] {
  return useChatStore(({ messagesByUserId }) => messagesByUserId[userId] ?? NO_MESSAGES);
}

export function getMessages(userId: string): ChatMessage[] {
  return useChatStore.getState().messagesByUserId[userId] ?? NO_MESSAGES;
}

export function setMessages(userId: string, messages: ChatMessage[]): void {
  useChatStore.setState(({ messagesByUserId }) => ({
    messagesByUserId: { ...messagesByUserId, [userId]: trimHistory(messages) },
  }));
}

export function appendMessage(userId: string, fields: Omit<ChatMessage, 'id' | 'at'>): void {
  const message = { ...fields, id: randomUUID(), at: new Date().toISOString() };
  setMessages(userId, [...getMessages(userId), message]);
}
