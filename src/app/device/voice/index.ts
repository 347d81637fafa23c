import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type PermissionResponse,
} from 'expo-audio';
import * as Speech from 'expo-speech';

import type { MicrophonePermission, VoiceAdapters } from '@/shared/device';

import { startRecording } from './audio-recorder';
import { LOCALE, speechRecogniser } from './speech-recogniser';

function toMicrophonePermission({ granted, status }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export const voiceAdapters: VoiceAdapters = {
  microphone: {
    getPermission: () => getRecordingPermissionsAsync().then(toMicrophonePermission),
    requestPermission: () => requestRecordingPermissionsAsync().then(toMicrophonePermission),
  },
  speechRecogniser,
  audioRecorder: { startRecording },
  speechSynthesiser: {
    speakText: (text) => Speech.speak(text, { language: LOCALE }),
    stopSpeaking: () => void Speech.stop(),
  },
};
