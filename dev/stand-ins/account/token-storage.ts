import type { TokenStorage } from '@/shared/device';

const TOKEN_KEY = 'dev-session-token';
const REVOCATION_QUEUE_KEY = 'dev-revocation-queue';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  readRevocationQueue: async () => JSON.parse(localStorage.getItem(REVOCATION_QUEUE_KEY) ?? '[]'),
  writeRevocationQueue: async (tokens) =>
    localStorage.setItem(REVOCATION_QUEUE_KEY, JSON.stringify(tokens)),
};
