import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { MissingSpeechModelError } from '@/shared/device';

import { voiceAdapters } from './index';

const mockListeners = new Map();
const mockDeleteFile = jest.fn();

jest.mock('expo-speech', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: (name, listener) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setCategoryIOS: jest.fn(),
    supportsOnDeviceRecognition: () => true,
  },
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
  AudioModule: {
    AudioRecorder: jest.fn(() => ({
      uri: 'file:///cache/speech.m4a',
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      getStatus: () => ({}),
      stop: jest.fn(),
      release: jest.fn(),
    })),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ exists: true, base64: async () => 'YXVkaW8=', delete: mockDeleteFile })),
}));

const { speechRecogniser, audioRecorder } = voiceAdapters;
const options = { expectedPhrases: ['Marree'], onLevel: jest.fn(), onPartialText: jest.fn() };

function emitEvent(name, event = null) {
  mockListeners.get(name)(event);
}

function emitResult(transcript, isFinal) {
  emitEvent('result', { isFinal, results: [{ transcript }] });
}

afterEach(() => jest.clearAllMocks());

it('requires on-device recognition in Australian English', () => {
  speechRecogniser.startRecognition(options);

  expect(recognition.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-AU', requiresOnDeviceRecognition: true }),
  );
});

it('does not use the recogniser of Android 12, which may upload audio', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  expect(speechRecogniser.isSupported()).toBe(Platform.OS === 'ios');
});

it('joins the final results and the last interim one', async () => {
  const { result } = speechRecogniser.startRecognition(options);

  emitResult('three', false);
  emitResult('three days', true);
  emitResult(' near Marree', false);
  emitEvent('end');

  expect(await result).toBe('three days near Marree');
});

it('keeps the words heard before an interruption', async () => {
  const { result } = speechRecogniser.startRecognition(options);

  emitResult('three days', false);
  emitEvent('error', { error: 'interrupted' });
  emitEvent('end');

  expect(await result).toBe('three days');
});

it('returns the text when the audio category cannot be restored', async () => {
  recognition.setCategoryIOS.mockImplementationOnce(() => {
    throw new Error('insufficient priority');
  });
  const { result } = speechRecogniser.startRecognition(options);

  emitResult('three days', true);
  emitEvent('end');

  expect(await result).toBe('three days');
});

it.each([
  ['stop', 'stop'],
  ['cancel', 'abort'],
])('defers %s until the recogniser has started', (method, nativeMethod) => {
  speechRecogniser.startRecognition(options)[method]();
  expect(recognition[nativeMethod]).not.toHaveBeenCalled();

  emitEvent('start');

  expect(recognition[nativeMethod]).toHaveBeenCalledTimes(1);
});

it.each(['language-not-supported', 'service-not-allowed'])(
  'reports %s as a missing model',
  async (error) => {
    const { result } = speechRecogniser.startRecognition(options);

    emitEvent('error', { error });
    emitEvent('end');

    await expect(result).rejects.toBeInstanceOf(MissingSpeechModelError);
  },
);

it.each([
  ['stop', 'YXVkaW8='],
  ['cancel', ''],
])('deletes the recording after %s', async (method, expected) => {
  const capture = audioRecorder.startRecording(options);

  capture[method]();

  expect(await capture.result).toBe(expected);
  expect(mockDeleteFile).toHaveBeenCalledTimes(1);
});
