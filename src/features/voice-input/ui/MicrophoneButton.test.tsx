import { useIsFetching } from '@tanstack/react-query';
import { signInAs } from '@test/accounts';
import { API_URL, setUpApiServer } from '@test/api-server';
import { renderWithProviders } from '@test/render';
import { createVoiceAdapters } from '@test/voice-adapters';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';

import { MissingSpeechModelError } from '@/shared/device';

import { useVoiceInput } from '../model/use-voice-input';
import { MicrophoneButton } from './MicrophoneButton';

const server = setUpApiServer();
const onTranscript = jest.fn();

function Microphone() {
  const voice = useVoiceInput(onTranscript);
  return <MicrophoneButton voice={voice} label={useIsFetching() ? 'Loading' : 'Talk'} />;
}

async function renderMicrophone(adapters, { canTranscribe = false } = {}) {
  const onCapabilitiesRequest = jest.fn(() => HttpResponse.json({ canTranscribe }));
  server.use(
    http.get(`${API_URL}/guide/capabilities`, onCapabilitiesRequest),
    http.post(`${API_URL}/guide/transcriptions`, async ({ request }) =>
      HttpResponse.json({ text: `heard ${(await request.json()).audio}` }),
    ),
  );
  await signInAs('premium');
  renderWithProviders(<Microphone />, adapters);
  await waitFor(() => expect(onCapabilitiesRequest).toHaveBeenCalled());
  await screen.findByLabelText('Talk');
}

async function fireTouch(eventName, pageX = 300) {
  await act(async () =>
    fireEvent(screen.getByLabelText('Talk'), eventName, {
      nativeEvent: { pageX },
      preventDefault: jest.fn(),
    }),
  );
}

afterEach(() => {
  onTranscript.mockClear();
  jest.useRealTimers();
});

it('transcribes on the device even when the server could', async () => {
  await renderMicrophone(createVoiceAdapters(), { canTranscribe: true });

  await fireTouch('responderGrant');
  await fireTouch('responderRelease');

  expect(onTranscript.mock.calls).toEqual([['three days']]);
});

it('discards the speech after a slide to the left', async () => {
  await renderMicrophone(createVoiceAdapters());

  await fireTouch('responderGrant');
  await fireTouch('responderMove', 200);
  expect(screen.getByText('Cancel')).toBeOnTheScreen();
  await fireTouch('responderRelease', 200);

  expect(onTranscript).not.toHaveBeenCalled();
});

it('stops by itself after 60 seconds and keeps the text', async () => {
  await renderMicrophone(createVoiceAdapters());
  jest.useFakeTimers();
  await fireTouch('responderGrant');

  await act(() => jest.advanceTimersByTimeAsync(59_000));
  expect(onTranscript).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onTranscript).toHaveBeenCalledWith('three days');
});

it('sends a recording to the server when the device has no recogniser', async () => {
  const adapters = createVoiceAdapters();
  adapters.speechRecogniser.isSupported.mockReturnValue(false);
  await renderMicrophone(adapters, { canTranscribe: true });

  await fireTouch('responderGrant');
  await fireTouch('responderRelease');

  await waitFor(() => expect(onTranscript).toHaveBeenCalledWith('heard YXVkaW8='));
});

it('records on the next hold after the device reports a missing model', async () => {
  const adapters = createVoiceAdapters();
  adapters.speechRecogniser.startRecognition.mockImplementation(() => ({
    result: Promise.reject(new MissingSpeechModelError()),
  }));
  await renderMicrophone(adapters, { canTranscribe: true });
  await fireTouch('responderGrant');

  await fireTouch('responderGrant');

  expect(adapters.audioRecorder.startRecording).toHaveBeenCalledTimes(1);
});

it('explains why it is off when neither recogniser is available', async () => {
  const adapters = createVoiceAdapters();
  adapters.speechRecogniser.isSupported.mockReturnValue(false);
  await renderMicrophone(adapters);

  await fireTouch('responderGrant');

  expect(screen.getByText('Voice input is off')).toBeOnTheScreen();
  expect(adapters.audioRecorder.startRecording).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByText('OK')));
});

it('offers Settings instead of listening when permission is denied', async () => {
  const adapters = createVoiceAdapters('denied');
  await renderMicrophone(adapters);

  await fireTouch('responderGrant');
  fireEvent.press(screen.getByText('Open Settings'));

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(adapters.speechRecogniser.startRecognition).not.toHaveBeenCalled();
});
