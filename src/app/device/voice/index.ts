import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type PermissionResponse,
} from 'expo-audio';
import * as Speech from 'expo-speech';

import type { MicrophonePermission, VoiceAdapters } from '@/shared/device';

import { startRecording } from './audio-recorder';
import { LOCALE, speechRecogniser } from './speech-recogniser';

function toMicrophonePermission({
  granted,
  canAskAgain,
}: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  // Android reports an expired "Only this time" grant as denied, yet will ask again.
  return canAskAgain ? 'undetermined' : 'denied';
}

export const voiceAdapters: VoiceAdapters = {
  microphone: {
    getPermission: () => getRecordingPermissionsAsync().then(toMicrophonePermission),
    requestPermission: async () =>
      (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied',
  },
  speechRecogniser,
  audioRecorder: { startRecording },
  speechSynthesiser: {
    speakText: (text) => Speech.speak(text, { language: LOCALE }),
    stopSpeaking: () => void Speech.stop(),
  },
};
