export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

/** One use of the microphone. It can also end by itself, as when a call arrives. */
export type Capture = {
  /** Settles when the capture has ended. It is '' after `cancel`, or if nothing was heard. */
  result: Promise<string>;
  stop: () => void;
  cancel: () => void;
};

export type CaptureOptions = {
  /** Names that the speaker is likely to say. */
  expectedPhrases: string[];
  /** Receives the loudness, from 0 to 1. */
  onLevel: (level: number) => void;
  onPartialText: (text: string) => void;
};

/** Rejects a recognition's `result` when the device has no model for Australian English. */
export class MissingSpeechModelError extends Error {}

export type VoiceAdapters = {
  microphone: {
    getPermission: () => Promise<MicrophonePermission>;
    requestPermission: () => Promise<MicrophonePermission>;
  };
  /** Transcribes on the device. A capture's result is the text. */
  speechRecogniser: {
    isSupported: () => boolean;
    startRecognition: (options: CaptureOptions) => Capture;
    /** Present where an app may ask the system to download the model. */
    downloadModel?: () => Promise<void>;
  };
  /** A capture's result is M4A audio in base64. No file remains afterwards. */
  audioRecorder: { startRecording: (options: CaptureOptions) => Capture };
  speechSynthesiser: { speakText: (text: string) => void; stopSpeaking: () => void };
};
