import { useIsFocused } from '@react-navigation/native';
import { createWrapper } from '@test/render';
import { createVoiceAdapters } from '@test/voice-adapters';
import { renderHook } from '@testing-library/react-native';

import { usePreferences } from '@/shared/preferences';

import { useSpokenReplies } from './use-spoken-replies';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

function renderSpokenReplies(isVoiceReplyEnabled) {
  const adapters = createVoiceAdapters();
  usePreferences.setState({ isVoiceReplyEnabled });
  useIsFocused.mockReturnValue(true);
  const { result, rerender } = renderHook(useSpokenReplies, { wrapper: createWrapper(adapters) });
  function leaveScreen() {
    useIsFocused.mockReturnValue(false);
    rerender();
  }
  return { result, leaveScreen, ...adapters.speechSynthesiser };
}

it('speaks a reply when voice replies are on', () => {
  const { result, speakText } = renderSpokenReplies(true);

  result.current('It favours 4WD tracks.');

  expect(speakText).toHaveBeenCalledWith('It favours 4-wheel drive tracks.');
});

it('is silent when voice replies are off', () => {
  const { result, speakText } = renderSpokenReplies(false);

  result.current('Here it is.');

  expect(speakText).not.toHaveBeenCalled();
});

it('stops speaking on leaving the screen', () => {
  const { leaveScreen, stopSpeaking } = renderSpokenReplies(true);

  leaveScreen();

  expect(stopSpeaking).toHaveBeenCalledTimes(1);
});

it('does not speak a reply that arrives after leaving the screen', () => {
  const { result, leaveScreen, speakText } = renderSpokenReplies(true);
  leaveScreen();

  result.current('Here it is.');

  expect(speakText).not.toHaveBeenCalled();
});
