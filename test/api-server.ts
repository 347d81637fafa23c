import { setupServer } from 'msw/node';

import { setApiUrl } from '@/shared/api';

export const API_URL = 'http://api.saltbush.test';

/** Intercepts the calling test file's requests. A request with no handler fails. */
export function setUpApiServer() {
  const server = setupServer();
  beforeAll(() => {
    setApiUrl(API_URL);
    server.listen({ onUnhandledRequest: 'error' });
  });
  afterEach(() => server.resetHandlers());
  afterAll(() => server.close());
  return server;
}
