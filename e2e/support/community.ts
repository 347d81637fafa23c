import { randomUUID } from 'node:crypto';

import type { Browser, Page } from '@playwright/test';

import { API_URL } from '../../playwright.config';
import { createAccount, openApp } from './accounts';

export function buildUniqueText(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export async function tapButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Opens the app on a separate device. */
export async function openDevice(browser: Browser, options: Parameters<typeof openApp>[1]) {
  const page = await browser.newPage();
  await openApp(page, options);
  return page;
}

/** Posts a comment on `placeId` as a new user. */
export async function seedComment(page: Page, placeId: string) {
  const { headers } = await createAccount(page, 'free');
  const displayName = buildUniqueText('Traveller');
  await page.request.patch(`${API_URL}/me`, { headers, data: { displayName } });
  await page.request.put(`${API_URL}/me/community-terms`, { headers });
  const response = await page.request.post(`${API_URL}/comments`, {
    headers,
    data: { targetType: 'place', targetId: placeId, text: buildUniqueText('Cheap roof tents') },
    failOnStatusCode: true,
  });
  return response.json();
}
