import type { ReactNode, Ref } from 'react';
import { Linking, ScrollView, View, type TextInput } from 'react-native';

import { ListeningPanel, MicrophoneButton, type VoiceInput } from '@/features/voice-input';
import {
  Chip,
  FontScaleLimit,
  Icon,
  IconButton,
  Input,
  Notice,
  Text,
  Touchable,
  useHasLargeText,
} from '@/shared/ui';

import { MAX_MESSAGE_LENGTH } from '../model/guide-request';

type ComposerProps = {
  inputRef: Ref<TextInput>;
  voice: VoiceInput;
  draft: string;
  quickReplies: string[];
  revisedTitle: string | undefined;
  isAnswering: boolean;
  isPending: boolean;
  isOffline: boolean;
  onDraftChange: (draft: string) => void;
  onSend: (text: string) => void;
  onStopRevising: () => void;
};

function QuickReplies({
  quickReplies,
  onSend,
}: Pick<ComposerProps, 'quickReplies' | 'onSend'>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {quickReplies.map((text) => (
        <Chip key={text} label={text} onPress={() => onSend(text)} />
      ))}
    </ScrollView>
  );
}

function RevisionBanner({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-button bg-accentContainer pl-3 pr-1">
      <Icon name="pencil-outline" size={16} color="accent" />
      <Text variant="label" weight="semibold" color="accent" numberOfLines={1} className="flex-1">
        Revising {title}
      </Text>
      <IconButton icon="close" label="Stop revising" size={34} color="accent" onPress={onClose} />
    </View>
  );
}

function DeniedMicrophoneLink(): ReactNode {
  return (
    <Touchable role="link" hitSlop={14} onPress={() => Linking.openSettings()}>
      <Text variant="caption" color="textSecondary" className="text-center">
        To talk, allow the microphone in{' '}
        <Text variant="caption" weight="semibold" color="accent">
          Settings
        </Text>
      </Text>
    </Touchable>
  );
}

export function Composer({
  inputRef,
  voice,
  draft,
  revisedTitle,
  isOffline,
  ...props
}: ComposerProps): ReactNode {
  const hasDraft = draft.trim() !== '';
  const hasLargeText = useHasLargeText();
  const showsQuickReplies = props.quickReplies.length > 0 && !isOffline && voice.status === 'idle';
  const prompt = props.isAnswering ? 'Type your answer' : 'Describe your trip';

  function sendDraft(): void {
    props.onSend(draft.trim());
    props.onDraftChange('');
  }

  return (
    <View className="gap-2.5 px-4 pt-2">
      <FontScaleLimit>
        {isOffline && (
          <Notice
            icon="cloud-off-outline"
            message="You’re offline. The guide needs a signal to answer, but you can still accept its trips."
          />
        )}
        {revisedTitle !== undefined && (
          <RevisionBanner title={revisedTitle} onClose={props.onStopRevising} />
        )}
        {showsQuickReplies && (
          <QuickReplies quickReplies={props.quickReplies} onSend={props.onSend} />
        )}
        <ListeningPanel voice={voice} />
      </FontScaleLimit>
      <View
        className={`flex-row gap-1 rounded-[26px] border border-outline bg-surface pl-4 pr-[5px] ${hasDraft ? 'items-end' : 'items-center'}`}
      >
        <Input
          ref={inputRef}
          multiline
          aria-label="Message to the guide"
          placeholder={revisedTitle === undefined ? prompt : 'What should change?'}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          onChangeText={props.onDraftChange}
          numberOfLines={hasDraft ? undefined : 1}
          className="max-h-32 min-w-0 flex-1 py-[15px]"
          style={{ lineHeight: 20 }}
        />
        <View className="min-h-[50px] flex-row items-center gap-1.5">
          <MicrophoneButton
            voice={voice}
            label="Hold to talk"
            isCompact={hasDraft || hasLargeText}
          />
          {hasDraft && (
            <IconButton
              icon="arrow-up"
              label="Send"
              variant="primary"
              isDisabled={props.isPending || isOffline}
              onPress={sendDraft}
            />
          )}
        </View>
      </View>
      {voice.disabledReason === 'permissionDenied' && (
        <FontScaleLimit>
          <DeniedMicrophoneLink />
        </FontScaleLimit>
      )}
    </View>
  );
}
