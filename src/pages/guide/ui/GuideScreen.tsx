import { useRef, type ReactNode } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { VoiceInput } from '@/features/voice-input';
import type { Proposal } from '@/shared/api';
import { Screen, useBottomInset } from '@/shared/ui';

import type { Conversation } from '../model/use-conversation';
import { Composer } from './Composer';
import { GuideHeader } from './GuideHeader';
import { MessageList } from './MessageList';
import type { MessageHandlers } from './MessageRow';
import { RequestStatus } from './RequestStatus';
import { Welcome } from './Welcome';

const COMPOSER_MARGIN = 10;

type GuideScreenProps = Omit<MessageHandlers, 'onRevise'> & {
  conversation: Conversation;
  voice: VoiceInput;
  draft: string;
  dayLabels: Map<string, string>;
  isOffline: boolean;
  isVoiceReplyEnabled: boolean;
  onDraftChange: (draft: string) => void;
  onCancel: () => void;
  onVoiceReplyChange: (isOn: boolean) => void;
  onNewChat: () => void;
  onBack: () => void;
};

export function GuideScreen({ conversation, ...props }: GuideScreenProps): ReactNode {
  const { messages, isPending, revisedProposal } = conversation;
  const inputRef = useRef<TextInput>(null);
  const bottomInset = useBottomInset(COMPOSER_MARGIN);
  const lastMessage = messages.at(-1);

  function sendMessage(text: string): void {
    // A proposal needs the whole screen.
    Keyboard.dismiss();
    conversation.sendMessage(text);
  }

  function startRevision(proposal: Proposal): void {
    conversation.setRevisedProposal(proposal);
    inputRef.current?.focus();
  }

  return (
    <Screen>
      <GuideHeader
        isVoiceReplyEnabled={props.isVoiceReplyEnabled}
        onVoiceReplyChange={props.onVoiceReplyChange}
        onNewChat={lastMessage && props.onNewChat}
        onBack={props.onBack}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={COMPOSER_MARGIN - bottomInset}
        style={{ flex: 1 }}
      >
        {lastMessage ? (
          <MessageList
            messages={messages}
            dayLabels={props.dayLabels}
            footer={
              lastMessage.role === 'user' && (
                <RequestStatus
                  isPending={isPending}
                  error={conversation.error}
                  onCancel={props.onCancel}
                  onRetry={conversation.retryMessage}
                />
              )
            }
            onAccept={props.onAccept}
            onRevise={startRevision}
            onOpenPlace={props.onOpenPlace}
            onAddPlace={props.onAddPlace}
            onReport={props.onReport}
          />
        ) : (
          <Welcome onSend={sendMessage} />
        )}
        <View style={{ paddingBottom: bottomInset }}>
          <Composer
            inputRef={inputRef}
            voice={props.voice}
            draft={props.draft}
            quickReplies={lastMessage?.quickReplies ?? []}
            revisedTitle={revisedProposal?.title}
            isAnswering={Boolean(lastMessage?.openQuestion)}
            isPending={isPending}
            isOffline={props.isOffline}
            onDraftChange={props.onDraftChange}
            onSend={sendMessage}
            onStopRevising={() => conversation.setRevisedProposal(null)}
          />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
