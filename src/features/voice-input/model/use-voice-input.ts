import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '@/shared/api';
import { MissingSpeechModelError, useDevice, type Capture } from '@/shared/device';
import { hideToast, showToast } from '@/shared/ui';

import { EXPECTED_PHRASES } from './expected-phrases';
import { explainDeniedPermission } from './explanations';
import { useMicrophonePermission } from './use-microphone-permission';
import { useTranscriber } from './use-transcriber';

export const MAX_CAPTURE_S = 60;
const LEVEL_COUNT = 32;
const HOLD_HINT = 'Hold the microphone button while you talk.';

type VoiceProgress = { levels: number[]; partialText: string; elapsedS: number };

const INITIAL_PROGRESS: VoiceProgress = {
  levels: Array<number>(LEVEL_COUNT).fill(0),
  partialText: '',
  elapsedS: 0,
};

export type VoiceInput = {
  /** `cancelling` is listening with the finger slid away, so that a release discards the speech. */
  status: 'idle' | 'listening' | 'cancelling' | 'transcribing';
  disabledReason: 'permissionDenied' | 'noRecogniser' | null;
  /** A store of its own, because it changes ten times a second. */
  progress: StoreApi<VoiceProgress>;
  /** Starts listening, or else asks for permission or explains `disabledReason`. */
  startListening: () => void;
  setIsCancelling: (isCancelling: boolean) => void;
  stopListening: () => void;
  cancelListening: () => void;
};

export function useVoiceInput(onTranscript: (text: string) => void): VoiceInput {
  const { speechSynthesiser } = useDevice();
  const { permission, requestPermission } = useMicrophonePermission();
  const transcriber = useTranscriber();
  const deliverTranscript = useLatestCallback(onTranscript);
  const [status, setStatus] = useState<VoiceInput['status']>('idle');
  const [progress] = useState(() => createStore(() => INITIAL_PROGRESS));
  const activeRef = useRef<{ capture: Capture; ending?: 'stopped' | 'cancelled' } | null>(null);

  function stopListening(): void {
    const active = activeRef.current;
    if (!active || active.ending) return;
    active.ending = 'stopped';
    setStatus('transcribing');
    active.capture.stop();
  }

  const cancelListening = useCallback(() => {
    const active = activeRef.current;
    if (!active || active.ending) return;
    active.ending = 'cancelled';
    setStatus('idle');
    active.capture.cancel();
  }, []);

  function setIsCancelling(isCancelling: boolean): void {
    const active = activeRef.current;
    if (active && !active.ending) setStatus(isCancelling ? 'cancelling' : 'listening');
  }

  function countSecond(): void {
    progress.setState(({ elapsedS }) => ({ elapsedS: elapsedS + 1 }));
    if (progress.getState().elapsedS >= MAX_CAPTURE_S) stopListening();
  }

  async function captureSpeech(): Promise<void> {
    speechSynthesiser.stopSpeaking();
    hideToast();
    progress.setState(INITIAL_PROGRESS);
    setStatus('listening');
    const timer = setInterval(countSecond, 1000);
    try {
      const capture = transcriber.startCapture({
        expectedPhrases: EXPECTED_PHRASES,
        onLevel: (level) =>
          progress.setState(({ levels }) => ({ levels: [...levels.slice(1), level] })),
        onPartialText: (partialText) => progress.setState({ partialText }),
      });
      activeRef.current = { capture };
      const text = (await capture.result).trim();
      if (activeRef.current.ending === 'cancelled') return;
      if (text === '') showToast({ message: `We didn’t hear anything. ${HOLD_HINT}` });
      else deliverTranscript(text);
    } catch (error) {
      if (error instanceof MissingSpeechModelError) return;
      const message =
        error instanceof ApiError
          ? error.message
          : 'The microphone stopped. Try again, or type it.';
      showToast({ message, isError: true });
    } finally {
      clearInterval(timer);
      activeRef.current = null;
      setStatus('idle');
    }
  }

  /** The system's prompt interrupts the hold, so listening waits for the next one. */
  async function askForPermission(): Promise<void> {
    if ((await requestPermission()) === 'granted')
      showToast({ message: HOLD_HINT, icon: 'microphone' });
  }

  function startListening(): void {
    if (activeRef.current) return;
    if (permission === 'denied') void explainDeniedPermission();
    else if (!transcriber.isAvailable) void transcriber.explainUnavailability();
    else if (permission === 'undetermined') void askForPermission();
    else void captureSpeech();
  }

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') cancelListening();
      });
      return () => {
        subscription.remove();
        cancelListening();
      };
    }, [cancelListening]),
  );

  const recogniserReason = transcriber.isAvailable ? null : 'noRecogniser';
  return {
    status,
    disabledReason: permission === 'denied' ? 'permissionDenied' : recogniserReason,
    progress,
    startListening,
    setIsCancelling,
    stopListening,
    cancelListening,
  };
}
