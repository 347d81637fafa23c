import type { MicrophonePermission } from '@/shared/device';

function createCapture(stoppedResult: string) {
  let resolveResult: (result: string) => void;
  const result = new Promise<string>((resolve) => {
    resolveResult = resolve;
  });
  return { result, stop: () => resolveResult(stoppedResult), cancel: () => resolveResult('') };
}

/** Returns mock adapters whose recogniser hears "three days", and whose recording is "YXVkaW8=". */
export function createVoiceAdapters(permission: MicrophonePermission = 'granted') {
  return {
    microphone: {
      getPermission: jest.fn(async () => permission),
      requestPermission: jest.fn(async () => permission),
    },
    speechRecogniser: {
      isSupported: jest.fn(() => true),
      startRecognition: jest.fn(() => createCapture('three days')),
    },
    audioRecorder: { startRecording: jest.fn(() => createCapture('YXVkaW8=')) },
    speechSynthesiser: { speakText: jest.fn(), stopSpeaking: jest.fn() },
  };
}
