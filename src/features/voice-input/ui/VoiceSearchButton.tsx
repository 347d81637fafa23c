import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openPaywall, useHasCapability } from '@/entities/entitlement';
import { IconButton } from '@/shared/ui';

import { useVoiceInput } from '../model/use-voice-input';
import { ListeningPanel } from './ListeningPanel';
import { MicrophoneButton } from './MicrophoneButton';

const LABEL = 'Search by voice';
const SEARCH_FIELD_BOTTOM = 66;

type VoiceSearchButtonProps = { onTranscript: (text: string) => void };

function UnlockedButton({ onTranscript }: VoiceSearchButtonProps): ReactNode {
  const insets = useSafeAreaInsets();
  const voice = useVoiceInput((text) => onTranscript(text.replace(/[.?!]$/, '')));
  return (
    <>
      <MicrophoneButton isCompact voice={voice} label={LABEL} />
      {voice.status !== 'idle' && (
        <Portal>
          <View className="absolute inset-x-4" style={{ top: insets.top + SEARCH_FIELD_BOTTOM }}>
            <ListeningPanel voice={voice} />
          </View>
        </Portal>
      )}
    </>
  );
}

/** The microphone of a search field at the top of a screen. Without Premium it opens the paywall. */
export function VoiceSearchButton(props: VoiceSearchButtonProps): ReactNode {
  const isUnlocked = useHasCapability('voiceSearch');
  if (isUnlocked) return <UnlockedButton {...props} />;
  return (
    <IconButton
      icon="microphone-outline"
      label={LABEL}
      size={38}
      onPress={() => openPaywall('voiceSearch')}
    />
  );
}
