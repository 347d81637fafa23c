import { focusManager } from '@tanstack/react-query';

import { FakeWebSocket, setUpLiveServer } from '@test/live';

import { setApiUrl, setSessionToken } from '../api';
import { LiveConnection } from './live-connection';

const announceTopic = setUpLiveServer();
const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  setApiUrl('https://api.saltbush.test');
  setSessionToken('session-token');
  unsubscribe = new LiveConnection().subscribe('itineraries', listener);
  FakeWebSocket.instances[0].open();
});

afterEach(() => {
  unsubscribe();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

it('sends the token in a message, not in the URL', () => {
  expect(FakeWebSocket.instances).toMatchObject([
    {
      url: 'wss://api.saltbush.test/live',
      sentMessages: [{ token: 'session-token', topics: ['itineraries'] }],
    },
  ]);
});

it('calls only the listeners of the announced topic', () => {
  announceTopic('comments:1');
  announceTopic('itineraries');

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each(['ping', '{"kind":"ping"}'])('ignores the unknown message %s', (data) => {
  FakeWebSocket.instances[0].onmessage({ data });

  expect(listener).not.toHaveBeenCalled();
});

it('subscribes again after the connection drops', () => {
  FakeWebSocket.instances[0].close();

  jest.advanceTimersByTime(2000);
  FakeWebSocket.instances[1].open();

  expect(FakeWebSocket.instances[1].sentMessages).toMatchObject([{ topics: ['itineraries'] }]);
});

it('stays disconnected in the background', () => {
  focusManager.setFocused(false);

  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toMatchObject([{ readyState: 3 }]);
});
