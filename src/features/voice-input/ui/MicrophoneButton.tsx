import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import type { ColorName } from '@/shared/theme';
import { Icon, Text, type IconName } from '@/shared/ui';

import type { VoiceInput } from '../model/use-voice-input';

const CANCEL_DISTANCE = 70;

const APPEARANCES = {
  idle: {
    label: 'Hold to talk',
    icon: 'microphone-outline',
    className: 'bg-text',
    color: 'background',
  },
  compact: { label: '', icon: 'microphone-outline', className: 'bg-surface', color: 'text' },
  listening: { label: 'Listening', icon: 'microphone', className: 'bg-accent', color: 'onAccent' },
  cancelling: { label: 'Cancel', icon: 'close', className: 'bg-error', color: 'background' },
  transcribing: {
    label: 'Hold to talk',
    icon: 'microphone-outline',
    className: 'bg-surfaceVariant',
    color: 'textSecondary',
  },
  disabled: {
    label: 'Hold to talk',
    icon: 'microphone-off',
    className: 'bg-surfaceVariant',
    color: 'textSecondary',
  },
} satisfies Record<string, { label: string; icon: IconName; className: string; color: ColorName }>;

type MicrophoneButtonProps = {
  voice: VoiceInput;
  /** Read by screen readers. */
  label: string;
  /** Shows the icon alone. */
  isCompact?: boolean;
};

/** Listens while held. A screen reader's double tap starts it, and a second one stops it. */
export function MicrophoneButton({
  voice,
  label,
  isCompact = false,
}: MicrophoneButtonProps): ReactNode {
  const startXRef = useRef(0);
  const state = isCompact && voice.status === 'idle' ? 'compact' : voice.status;
  const appearance = APPEARANCES[voice.disabledReason ? 'disabled' : state];
  const toggleListening = voice.status === 'idle' ? voice.startListening : voice.stopListening;

  function isSlidAway({ nativeEvent }: GestureResponderEvent): boolean {
    return startXRef.current - nativeEvent.pageX > CANCEL_DISTANCE;
  }

  function handleRelease(event: GestureResponderEvent): void {
    // The touch is consumed here, so that it does not also dismiss a dialog that it opened.
    event.preventDefault();
    if (isSlidAway(event)) voice.cancelListening();
    else voice.stopListening();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      // A disabled button still takes a touch, to explain why it is disabled.
      aria-disabled={voice.disabledReason !== null}
      accessibilityHint="Double tap to start, and again to finish"
      accessibilityActions={[{ name: 'activate' }]}
      // TalkBack sends the action, and VoiceOver the tap.
      onAccessibilityAction={toggleListening}
      onAccessibilityTap={toggleListening}
      hitSlop={4}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        startXRef.current = nativeEvent.pageX;
        voice.startListening();
      }}
      onResponderMove={(event) => voice.setIsCancelling(isSlidAway(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={voice.cancelListening}
      className={`select-none flex-row items-center justify-center gap-1.5 rounded-full ${isCompact ? 'h-[38px] w-[38px]' : 'min-h-10 min-w-32 px-3.5'} ${appearance.className}`}
      style={{ pointerEvents: 'box-only' }}
    >
      <Icon name={appearance.icon} size={isCompact ? 22 : 19} color={appearance.color} />
      {!isCompact && (
        <Text weight="semibold" color={appearance.color} maxFontSizeMultiplier={1.3}>
          {appearance.label}
        </Text>
      )}
    </View>
  );
}
