import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDevice } from '@/shared/device';
import { usePreferences } from '@/shared/preferences';

/** Returns a function that reads a reply aloud. Speech stops when the screen loses focus. */
export function useSpokenReplies(): (text: string) => void {
  const { speechSynthesiser } = useDevice();
  const isFocused = useIsFocused();
  const isEnabled = usePreferences((preferences) => preferences.isVoiceReplyEnabled);
  useEffect(
    () => (isFocused && isEnabled ? speechSynthesiser.stopSpeaking : undefined),
    [isFocused, isEnabled, speechSynthesiser],
  );

  return (text) => {
    if (!isFocused) return;
    if (!isEnabled) return AccessibilityInfo.announceForAccessibility(text);
    speechSynthesiser.stopSpeaking();
    speechSynthesiser.speakText(text.replace(/\b([24])WD\b/g, '$1-wheel drive'));
  };
}
