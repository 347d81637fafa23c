import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Capture, CaptureOptions } from '@/shared/device';

const METERING_INTERVAL_MS = 100;
const SILENCE_DB = -55;

const preset = RecordingPresets.HIGH_QUALITY;
// The constructor takes the platform's options flattened. A minute at this bit rate is 480 kB.
const RECORDING_OPTIONS = {
  ...preset,
  ...(Platform.OS === 'ios' ? preset.ios : preset.android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

type Ending = 'stopped' | 'cancelled';

async function recordAudio(
  ending: Promise<Ending>,
  onLevel: CaptureOptions['onLevel'],
): Promise<string> {
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  let file: File | null = null;
  let meteringTimer: ReturnType<typeof setInterval> | undefined;
  try {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    file = recorder.uri ? new File(recorder.uri) : null;
    recorder.record();
    meteringTimer = setInterval(() => {
      const { metering = SILENCE_DB } = recorder.getStatus();
      onLevel(Math.max(1 - metering / SILENCE_DB, 0));
    }, METERING_INTERVAL_MS);
    const isKept = (await ending) === 'stopped';
    await recorder.stop();
    return isKept && file ? await file.base64() : '';
  } finally {
    clearInterval(meteringTimer);
    recorder.release();
    if (file?.exists) file.delete();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }
}

export function startRecording({ onLevel }: CaptureOptions): Capture {
  let endRecording: (ending: Ending) => void;
  const ending = new Promise<Ending>((resolve) => {
    endRecording = resolve;
  });
  return {
    result: recordAudio(ending, onLevel),
    stop: () => endRecording('stopped'),
    cancel: () => endRecording('cancelled'),
  };
}
