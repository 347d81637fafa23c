import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '../../playwright.config';

type AccountName = 'free' | 'basic' | 'premium' | 'moderator';

export type TestAccount = {
  token: string;
  user: { id: string; displayName: string };
  headers: Record<string, string>;
};

/** Creates a user that no other test shares. A moderator has Premium. */
export async function createAccount(page: Page, name: AccountName): Promise<TestAccount> {
  const response = await page.request.post(`${API_URL}/dev/sessions`, {
    data: { account: name, isIsolated: true },
    failOnStatusCode: true,
  });
  const { token, user } = await response.json();
  return { token, user, headers: { Authorization: `Bearer ${token}` } };
}

async function fetchCachedEntitlement(page: Page, { user, headers }: TestAccount) {
  const response = await page.request.get(`${API_URL}/me/entitlement`, { headers });
  return { ...(await response.json()), userId: user.id, checkedAt: new Date().toISOString() };
}

function serialiseStore(state: object) {
  return JSON.stringify({ version: 1, state });
}

/** Opens `path` past onboarding: anonymous, as a new user of a tier, or as an existing account. */
export async function openApp(
  page: Page,
  options: { account?: AccountName | TestAccount; path?: string } = {},
) {
  const account =
    typeof options.account === 'string'
      ? await createAccount(page, options.account)
      : options.account;
  const rows = {
    'dev-session-token': account?.token ?? '',
    'saltbush:session': serialiseStore({
      user: account?.user ?? null,
      ownerId: account?.user.id ?? null,
      hasSeenOnboarding: true,
    }),
    'saltbush:entitlement': serialiseStore({
      cached: account ? await fetchCachedEntitlement(page, account) : null,
    }),
  };
  // The marker limits seeding to the first load, so that a reload behaves as a relaunch.
  await page.addInitScript(
    ({ rows, markerKey }) => {
      if (window !== window.top || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      Object.entries(rows).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { rows, markerKey: `e2e-seeded-${randomUUID()}` },
  );
  await page.goto(options.path ?? '/');
  return account;
}

/** Requests a link for a new address from the sign-in screen, and returns the received e-mail. */
export async function requestSignInLink(page: Page) {
  const address = `${randomUUID().slice(0, 8)}@saltbush.test`;
  await page.getByRole('button', { name: 'Email me a sign-in link' }).tap();
  await page.getByRole('textbox', { name: 'Email address' }).fill(address);
  await page.getByRole('button', { name: 'Send link' }).tap();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  const emails = await (await page.request.get(`${API_URL}/dev/mailbox`)).json();
  return emails.find(({ recipient }: { recipient: string }) => recipient === address);
}
