import { API_URL, setUpApiServer } from '@test/api-server';
import { http, HttpResponse } from 'msw';

import { sendRequest, setSessionToken, subscribeToApiErrors } from './http-client';

const server = setUpApiServer();

afterEach(() => setSessionToken(null));

it('sends the session token as a bearer header', async () => {
  server.use(
    http.get(`${API_URL}/me`, ({ request }) =>
      HttpResponse.json({ header: request.headers.get('Authorization') }),
    ),
  );
  setSessionToken('token-1');

  await expect(sendRequest({ url: '/me' })).resolves.toEqual({ header: 'Bearer token-1' });
});

it('rejects with the code and message of an error body', async () => {
  const body = { code: 'not_found', message: 'No such place.' };
  server.use(http.get(`${API_URL}/places/1`, () => HttpResponse.json(body, { status: 404 })));

  await expect(sendRequest({ url: '/places/1' })).rejects.toMatchObject({ ...body, status: 404 });
});

it('reports a network failure as offline', async () => {
  server.use(http.get(`${API_URL}/places`, () => HttpResponse.error()));

  await expect(sendRequest({ url: '/places' })).rejects.toMatchObject({ isOffline: true });
});

it('does not notify listeners of an error for a replaced token', async () => {
  server.use(http.get(`${API_URL}/me`, () => new HttpResponse(null, { status: 401 })));
  const listener = jest.fn();
  const unsubscribe = subscribeToApiErrors(listener);
  setSessionToken('token-1');

  const request = sendRequest({ url: '/me' });
  setSessionToken('token-2');
  await request.catch(unsubscribe);

  expect(listener).not.toHaveBeenCalled();
});
