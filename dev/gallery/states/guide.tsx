import type { ComponentProps, ReactNode } from 'react';
import { createStore } from 'zustand';

import type { VoiceInput } from '@/features/voice-input';
import type { ChatMessage } from '@/pages/guide/model/chat-store';
import type { Conversation } from '@/pages/guide/model/use-conversation';
import { GuideScreen } from '@/pages/guide/ui/GuideScreen';
import { LockedGuideScreen } from '@/pages/guide/ui/LockedGuideScreen';

import { buildProposal, PROPOSAL } from '../fixtures/guide';
import { PLACES } from '../fixtures/places';
import { ignoreEvent, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const REQUEST = 'Three days over Barrington Tops, with some dirt and a pub lunch.';

function buildMessages(text: string, reply?: Partial<ChatMessage>): ChatMessage[] {
  const request: ChatMessage = { id: 'request', role: 'user', text, at: new Date().toISOString() };
  return reply ? [request, { ...request, id: 'reply', role: 'guide', ...reply }] : [request];
}

const PROPOSAL_MESSAGES = buildMessages(REQUEST, {
  text: 'Here’s a 3-day trip through Barrington Tops. Fill up at Gloucester: the next fuel is Scone, 146 km on.',
  proposal: PROPOSAL,
  quickReplies: ['More 4WD tracks', 'Add a swim', 'Free camps', 'Less driving'],
});
const QUESTION_MESSAGES = buildMessages('The Gibb River Road', {
  text: 'How many days do you have?',
  quickReplies: ['A weekend', '4 days', 'A week', 'A fortnight'],
  openQuestion: { topic: 'length', intent: { kind: 'plan' } },
});
const DISCOVERY_MESSAGES = buildMessages('Somewhere quiet near Gloucester', {
  text: 'I found 3 out-of-the-way places near Gloucester, beyond the usual stops.',
  places: [PLACES.longName, PLACES.polblue, PLACES.cobark].map((place, index) => ({
    place: { ...place, origin: 'ai' },
    reason: `${48 - 6 * index} km from Gloucester, the nearest town we list.`,
  })),
  quickReplies: ['Plan a trip around Gloucester', 'Camps near Gloucester'],
});
const LONG_MESSAGES = buildMessages(`${REQUEST} ${REQUEST}`, {
  text: 'Here’s a relaxed 14-day loop from Gloucester.',
  proposal: buildProposal(
    [Object.values(PLACES), [], ...Array.from({ length: 12 }, () => [PLACES.longName])],
    {
      title: `Gloucester to ${PLACES.longName.name}`.slice(0, 80),
      notes: ['We know of no fuel for 612 km between Gloucester and Scone. Carry extra.'],
    },
  ),
});

const progress = createStore(() => ({
  levels: Array.from({ length: 32 }, (_, index) => Math.abs(Math.sin(index) * Math.cos(index / 3))),
  partialText: 'Add a swim on day two and',
  elapsedS: 4,
}));

type GuideStateProps = Partial<
  Omit<ComponentProps<typeof GuideScreen>, 'conversation' | 'voice'>
> & {
  conversation?: Partial<Conversation>;
  voice?: Partial<VoiceInput>;
};

function GuideState({ conversation, voice, ...props }: GuideStateProps): ReactNode {
  return (
    <GuideScreen
      conversation={{
        messages: PROPOSAL_MESSAGES,
        isPending: false,
        error: null,
        revisedProposal: null,
        setRevisedProposal: ignoreEvent,
        sendMessage: ignoreEvent,
        retryMessage: ignoreEvent,
        cancelMessage: () => '',
        clearMessages: ignoreEvent,
        ...conversation,
      }}
      voice={{
        status: 'idle',
        disabledReason: null,
        progress,
        startListening: ignoreEvent,
        setIsCancelling: ignoreEvent,
        stopListening: ignoreEvent,
        cancelListening: ignoreEvent,
        ...voice,
      }}
      draft=""
      dayLabels={new Map([[PLACES.polblue.id, 'In Day 1']])}
      isOffline={false}
      isVoiceReplyEnabled
      onDraftChange={ignoreEvent}
      onCancel={ignoreEvent}
      onVoiceReplyChange={ignoreEvent}
      onAccept={ignoreEvent}
      onOpenPlace={ignoreEvent}
      onAddPlace={ignoreEvent}
      onReport={ignoreEvent}
      onNewChat={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const states: GalleryStates = {
  locked: () => <LockedGuideScreen onUnlock={ignoreEvent} onBack={ignoreEvent} />,
  empty: () => <GuideState conversation={{ messages: [] }} isVoiceReplyEnabled={false} />,
  loading: () => (
    <GuideState conversation={{ messages: buildMessages(REQUEST), isPending: true }} />
  ),
  failed: () => (
    <GuideState conversation={{ messages: buildMessages(REQUEST), error: SERVER_ERROR }} />
  ),
  offline: () => <GuideState isOffline />,
  proposal: () => <GuideState />,
  revising: () => (
    <GuideState conversation={{ revisedProposal: PROPOSAL }} draft="Add a swim on day 2" />
  ),
  question: () => <GuideState conversation={{ messages: QUESTION_MESSAGES }} />,
  'discovered-places': () => <GuideState conversation={{ messages: DISCOVERY_MESSAGES }} />,
  'long-names': () => <GuideState conversation={{ messages: LONG_MESSAGES }} />,
  listening: () => <GuideState voice={{ status: 'listening' }} />,
  cancelling: () => <GuideState voice={{ status: 'cancelling' }} />,
  transcribing: () => <GuideState voice={{ status: 'transcribing' }} />,
  'microphone-denied': () => <GuideState voice={{ disabledReason: 'permissionDenied' }} />,
};
