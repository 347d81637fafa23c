import { API_URL, setUpApiServer } from '@test/api-server';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { resetPersistedStores } from '@test/persisted-stores';

import { appendMessage, getMessages } from './chat-store';
import { useConversation } from './use-conversation';

const server = setUpApiServer();
const onReply = jest.fn();
let requestBodies;

function buildProposal(seed) {
  const settings = { request: { dayCount: 1, seed } };
  return {
    title: 'Trip',
    days: [],
    notes: [],
    roadPreference: 'any',
    unsealedKm: 0,
    unrecordedKm: 0,
    settings,
  };
}

function renderConversation(userId = 'first-user') {
  return renderHook(() => useConversation(userId, onReply)).result;
}

async function sendAndWait(conversation, text) {
  act(() => conversation.current.sendMessage(text));
  await waitFor(() => expect(conversation.current.isPending).toBe(false));
}

function listTexts() {
  return getMessages('first-user').map(({ text }) => text);
}

beforeEach(async () => {
  await resetPersistedStores();
  requestBodies = [];
  server.use(
    http.post(`${API_URL}/guide`, async ({ request }) => {
      const body = await request.json();
      requestBodies.push(body);
      const reply = `Re: ${body.messages.at(-1).text}`;
      return HttpResponse.json({ reply, proposal: buildProposal(requestBodies.length) });
    }),
  );
});

it('hides a conversation from another account', async () => {
  await sendAndWait(renderConversation(), 'Tasmania');

  expect(renderConversation('second-user').current.messages).toEqual([]);
});

it('retries a failed message without repeating it', async () => {
  server.use(http.post(`${API_URL}/guide`, () => HttpResponse.error(), { once: true }));
  const conversation = renderConversation();
  await sendAndWait(conversation, 'Tasmania');
  expect(conversation.current.error.isOffline).toBe(true);

  act(() => conversation.current.retryMessage());

  await waitFor(() => expect(listTexts()).toEqual(['Tasmania', 'Re: Tasmania']));
});

it('returns a cancelled message and ignores its reply', async () => {
  const conversation = renderConversation();
  act(() => conversation.current.sendMessage('Tasmania'));

  act(() => expect(conversation.current.cancelMessage()).toBe('Tasmania'));
  await sendAndWait(conversation, 'Victoria');

  expect(listTexts()).toEqual(['Victoria', 'Re: Victoria']);
});

it('revises the chosen proposal once, and otherwise the latest', async () => {
  const conversation = renderConversation();
  await sendAndWait(conversation, 'Tasmania');
  await sendAndWait(conversation, 'Try another');

  act(() => conversation.current.setRevisedProposal(conversation.current.messages[1].proposal));
  await sendAndWait(conversation, 'Add a swim');
  await sendAndWait(conversation, 'Less driving');

  const seeds = requestBodies.map((body) => body.currentProposal?.settings.request.seed);
  expect(seeds).toEqual([undefined, 1, 1, 3]);
});

it('drops the oldest messages before the stored row grows too large', () => {
  for (const letter of ['a', 'b', 'c', 'd']) {
    appendMessage('first-user', { role: 'guide', text: letter.repeat(100_000) });
  }

  expect(listTexts().map((text) => text[0])).toEqual(['b', 'c', 'd']);
});
