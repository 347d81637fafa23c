import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { askGuide, toApiError, type ApiError, type Proposal } from '@/shared/api';
import { usePreferences } from '@/shared/preferences';

import {
  appendMessage,
  getMessages,
  setMessages,
  useMessages,
  type ChatMessage,
} from './chat-store';
import { buildGuideRequest } from './guide-request';

export type Conversation = {
  messages: ChatMessage[];
  isPending: boolean;
  /** Why the last message has no reply. Null if the app closed before the reply arrived. */
  error: ApiError | null;
  revisedProposal: Proposal | null;
  setRevisedProposal: (proposal: Proposal | null) => void;
  sendMessage: (text: string) => void;
  retryMessage: () => void;
  /** Abandons the request, removes its message and returns that message's text. */
  cancelMessage: () => string;
  clearMessages: () => void;
};

export function useConversation(userId: string, onReply: (text: string) => void): Conversation {
  const messages = useMessages(userId);
  const announceReply = useLatestCallback(onReply);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const [revisedProposal, setRevisedProposal] = useState<Proposal | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  // A reply that arrived after an account's deletion would recreate its history.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function abortRequest(): void {
    controllerRef.current?.abort();
    setIsPending(false);
    setError(null);
  }

  async function requestReply(): Promise<void> {
    abortRequest();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const request = buildGuideRequest(
      getMessages(userId),
      revisedProposal,
      usePreferences.getState(),
    );
    setIsPending(true);
    try {
      const { reply, ...attachments } = await askGuide(request, signal);
      appendMessage(userId, { role: 'guide', text: reply, ...attachments });
      if (attachments.proposal) setRevisedProposal(null);
      announceReply(reply);
    } catch (requestError) {
      if (!signal.aborted) setError(toApiError(requestError));
    }
    if (!signal.aborted) setIsPending(false);
  }

  function sendMessage(text: string): void {
    appendMessage(userId, { role: 'user', text });
    void requestReply();
  }

  function cancelMessage(): string {
    const history = getMessages(userId);
    const lastMessage = history.at(-1);
    if (lastMessage?.role !== 'user') return '';
    abortRequest();
    setMessages(userId, history.slice(0, -1));
    return lastMessage.text;
  }

  function clearMessages(): void {
    abortRequest();
    setRevisedProposal(null);
    setMessages(userId, []);
  }

  return {
    messages,
    isPending,
    error,
    revisedProposal,
    setRevisedProposal,
    sendMessage,
    retryMessage: () => void requestReply(),
    cancelMessage,
    clearMessages,
  };
}
