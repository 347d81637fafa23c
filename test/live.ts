import { act } from '@testing-library/react-native';

export class FakeWebSocket {
  static readonly OPEN = 1;
  static instances: FakeWebSocket[] = [];

  readyState = 0;
  sentMessages: unknown[] = [];
  onopen = () => {};
  onclose = () => {};
  onmessage = (_event: { data: string }) => {};

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  open() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = 3;
    this.onclose();
  }
}

/** Replaces the calling test file's `WebSocket`. Returns a function that announces a topic. */
export function setUpLiveServer() {
  beforeEach(() => {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  });
  return (topic: string) =>
    act(() => FakeWebSocket.instances.at(-1)?.onmessage({ data: JSON.stringify({ topic }) }));
}
