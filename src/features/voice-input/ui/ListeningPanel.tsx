import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { SHADOWS } from '@/shared/theme';
import { Card, Icon, Text, useTheme } from '@/shared/ui';

import { MAX_CAPTURE_S, type VoiceInput } from '../model/use-voice-input';

const COUNTDOWN_S = 10;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;
const MAX_TEXT_LENGTH = 110;

function truncateStart(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? `…${text.slice(-MAX_TEXT_LENGTH)}` : text;
}

/** The words heard so far, a level meter and the time. Renders nothing while `voice` is idle. */
export function ListeningPanel({ voice }: { voice: VoiceInput }): ReactNode {
  const { colors } = useTheme();
  const { levels, partialText, elapsedS } = useStore(voice.progress);
  if (voice.status === 'idle') return null;
  if (voice.status === 'transcribing') {
    return (
      <Card className="flex-row items-center gap-3 p-4" style={SHADOWS.floating}>
        <ActivityIndicator color={colors.accent} />
        <Text color="textSecondary">Turning that into text…</Text>
      </Card>
    );
  }

  const isCancelling = voice.status === 'cancelling';
  const hintColor = isCancelling ? 'error' : 'textSecondary';
  const remainingS = MAX_CAPTURE_S - elapsedS;
  const isEnding = remainingS <= COUNTDOWN_S;
  return (
    <Card className="gap-3 p-4" style={SHADOWS.floating}>
      <Text
        variant="button"
        weight="regular"
        color={partialText && !isCancelling ? 'text' : 'textSecondary'}
      >
        {truncateStart(partialText) || 'Go ahead, we’re listening…'}
      </Text>
      <View className="flex-row items-center gap-4">
        <View
          role="img"
          aria-label="Microphone level"
          className="flex-1 flex-row items-center justify-between"
          style={{ height: MAX_BAR_HEIGHT }}
        >
          {levels.map((level, index) => (
            <View
              key={index}
              className={`w-1 rounded-full ${isCancelling ? 'bg-outline' : 'bg-accent'}`}
              style={{ height: Math.max(level * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }}
            />
          ))}
        </View>
        <Text
          variant="label"
          weight="semibold"
          color={isEnding ? 'error' : 'text'}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {isEnding ? `${remainingS} s left` : `0:${String(elapsedS).padStart(2, '0')}`}
        </Text>
      </View>
      <View className="flex-row items-center justify-center gap-1">
        <Icon name={isCancelling ? 'close' : 'chevron-double-left'} size={17} color={hintColor} />
        <Text variant="label" color={hintColor}>
          {isCancelling ? 'Let go to cancel' : 'Slide left to cancel'}
        </Text>
      </View>
    </Card>
  );
}
