import { useState } from 'react';

import { useHasCapability } from '@/entities/entitlement';
import { createTranscription, useGetGuideCapabilities, useIsOffline } from '@/shared/api';
import {
  MissingSpeechModelError,
  useDevice,
  type Capture,
  type CaptureOptions,
} from '@/shared/device';
import { showToast } from '@/shared/ui';

import { explainMissingRecogniser } from './explanations';

type Transcriber = {
  isAvailable: boolean;
  /** The capture's result is the text, whichever recogniser produced it. */
  startCapture: (options: CaptureOptions) => Capture;
  explainUnavailability: () => Promise<void>;
};

/** Chooses the device's own recogniser, or else a recording that our server transcribes. */
export function useTranscriber(): Transcriber {
  const { speechRecogniser, audioRecorder } = useDevice();
  const isOffline = useIsOffline();
  const isEntitled = useHasCapability('voiceSearch');
  const [isSupported] = useState(speechRecogniser.isSupported);
  // A missing model shows only when a recognition fails.
  const [isModelMissing, setIsModelMissing] = useState(false);
  const capabilities = useGetGuideCapabilities({ query: { enabled: isEntitled } });
  const canUseDevice = isSupported && !isModelMissing;
  const canUseServer = !isOffline && capabilities.data?.canTranscribe === true;

  async function explainUnavailability(): Promise<void> {
    await explainMissingRecogniser(isSupported ? speechRecogniser.downloadModel : undefined);
    // The user may install the model at any time, so the next press tries the device again.
    setIsModelMissing(false);
  }

  function handleRecognitionError(error: unknown): never {
    if (error instanceof MissingSpeechModelError) {
      setIsModelMissing(true);
      if (!canUseServer) void explainUnavailability();
      else showToast({ message: 'This phone can’t transcribe, so our server will. Hold again.' });
    }
    throw error;
  }

  async function transcribeAudio(audio: string): Promise<string> {
    return audio === '' ? '' : (await createTranscription({ audio })).text;
  }

  function startCapture(options: CaptureOptions): Capture {
    if (canUseDevice) {
      const recognition = speechRecogniser.startRecognition(options);
      return { ...recognition, result: recognition.result.catch(handleRecognitionError) };
    }
    const recording = audioRecorder.startRecording(options);
    return { ...recording, result: recording.result.then(transcribeAudio) };
  }

  return { isAvailable: canUseDevice || canUseServer, startCapture, explainUnavailability };
}
