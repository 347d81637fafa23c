import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import {
  MissingSpeechModelError,
  type Capture,
  type CaptureOptions,
  type VoiceAdapters,
} from '@/shared/device';

export const LOCALE = 'en-AU';

// Earlier versions ignore requiresOnDeviceRecognition, and may upload the audio.
const MIN_ANDROID_API_LEVEL = 33;
const MAX_VOLUME = 10;
const MISSING_MODEL_CODES = ['language-not-supported', 'service-not-allowed'];
const SILENCE_CODES = ['no-speech', 'speech-timeout', 'aborted', 'client'];

function isSupported(): boolean {
  const isOldAndroid = Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL;
  return !isOldAndroid && recognition.supportsOnDeviceRecognition();
}

/** The recording category would play spoken replies at a low volume. */
function restorePlaybackCategory(): void {
  try {
    recognition.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['mixWithOthers'],
      mode: 'default',
    });
  } catch {
    // AVAudioSession can refuse, and an error in an event listener would terminate the app.
  }
}

function startRecognition({ expectedPhrases, onLevel, onPartialText }: CaptureOptions): Capture {
  // iOS 18 emits several final results, and Android can omit the last one after stop().
  const finalTexts: string[] = [];
  let interimText = '';
  let errorCode: ExpoSpeechRecognitionErrorCode | null = null;
  let isCancelled = false;
  let hasStarted = false;
  let endOnStart: (() => void) | undefined;
  const joinTexts = (): string => [...finalTexts, interimText].filter(Boolean).join(' ');

  const result = new Promise<string>((resolve, reject) => {
    const subscriptions = [
      recognition.addListener('start', () => {
        hasStarted = true;
        endOnStart?.();
      }),
      recognition.addListener('result', ({ isFinal, results }) => {
        const text = results[0]?.transcript.trim() || interimText;
        if (isFinal) finalTexts.push(text);
        interimText = isFinal ? '' : text;
        onPartialText(joinTexts());
      }),
      recognition.addListener('volumechange', ({ value }) =>
        onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
      ),
      recognition.addListener('error', ({ error }) => {
        errorCode = error;
        // If iOS cannot create the recogniser, no end event follows.
        if (error === 'not-allowed') settleResult();
      }),
      recognition.addListener('end', settleResult),
    ];

    function settleResult(): void {
      subscriptions.forEach((subscription) => subscription.remove());
      if (Platform.OS === 'ios') restorePlaybackCategory();
      const message = `Speech recognition for locale=${LOCALE} failed with error=${errorCode}`;
      if (isCancelled) resolve('');
      else if (!errorCode || joinTexts() || SILENCE_CODES.includes(errorCode)) resolve(joinTexts());
      else if (MISSING_MODEL_CODES.includes(errorCode))
        reject(new MissingSpeechModelError(message));
      else reject(new Error(message));
    }
  });

  /** iOS starts asynchronously, and an earlier stop or abort would leave the microphone on. */
  function endOnceStarted(endRecognition: () => void): void {
    if (hasStarted) endRecognition();
    else endOnStart = endRecognition;
  }

  recognition.start({
    lang: LOCALE,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    contextualStrings: expectedPhrases,
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  });
  return {
    result,
    stop: () => endOnceStarted(() => recognition.stop()),
    cancel: () => {
      isCancelled = true;
      endOnceStarted(() => recognition.abort());
    },
  };
}

async function downloadModel(): Promise<void> {
  await recognition.androidTriggerOfflineModelDownload({ locale: LOCALE });
}

export const speechRecogniser: VoiceAdapters['speechRecogniser'] = {
  isSupported,
  startRecognition,
  downloadModel: Platform.OS === 'android' ? downloadModel : undefined,
};
