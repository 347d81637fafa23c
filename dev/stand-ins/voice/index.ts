import * as Speech from 'expo-speech';

import type { Capture, CaptureOptions, MicrophonePermission, VoiceAdapters } from '@/shared/device';

import { showSystemDialog } from '../export/system-dialog';

const PERMISSION_KEY = 'dev-microphone-permission';
const PROMPT_DELAY_MS = 500;
const TICK_INTERVAL_MS = 100;
const TICKS_PER_WORD = 2;
const GUIDE_UTTERANCE = 'Three days over Barrington Tops with a swim';
const SEARCH_UTTERANCE = 'Polblue';

/** The answer lasts as long as the browser tab. */
async function getPermission(): Promise<MicrophonePermission> {
  return (sessionStorage.getItem(PERMISSION_KEY) as MicrophonePermission | null) ?? 'undetermined';
}

async function requestPermission(): Promise<MicrophonePermission> {
  // The browser follows a tap with a click, which would otherwise land on the new dialog.
  await new Promise((resolve) => setTimeout(resolve, PROMPT_DELAY_MS));
  const isAllowed = await showSystemDialog({
    title: '“Saltbush” would like to access the microphone',
    message: 'The preview uses no microphone: it dictates a sample phrase.',
    confirmLabel: 'Allow',
    cancelLabel: 'Don’t Allow',
  });
  sessionStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
  return getPermission();
}

/** Dictates a sample phrase word by word while the button is held. */
function startRecognition({ onLevel, onPartialText }: CaptureOptions): Capture {
  const words = (location.pathname === '/guide' ? GUIDE_UTTERANCE : SEARCH_UTTERANCE).split(' ');
  const { promise, resolve } = Promise.withResolvers<string>();
  let tickCount = 0;
  const getText = (): string => words.slice(0, Math.floor(tickCount / TICKS_PER_WORD)).join(' ');
  const timer = setInterval(() => {
    tickCount += 1;
    onLevel(Math.abs(Math.sin(tickCount * 1.3) * Math.cos(tickCount * 0.4)));
    onPartialText(getText());
  }, TICK_INTERVAL_MS);
  return {
    result: promise.finally(() => clearInterval(timer)),
    stop: () => resolve(getText()),
    cancel: () => resolve(''),
  };
}

export const browserVoiceAdapters: VoiceAdapters = {
  microphone: { getPermission, requestPermission },
  speechRecogniser: { isSupported: () => true, startRecognition },
  audioRecorder: {
    startRecording: () => {
      throw new Error('startRecording is unreachable while speechRecogniser.isSupported() is true');
    },
  },
  speechSynthesiser: {
    speakText: (text) => Speech.speak(text, { language: 'en-AU' }),
    stopSpeaking: () => void Speech.stop(),
  },
};
