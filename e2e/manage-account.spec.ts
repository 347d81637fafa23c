import { expect, test } from '@playwright/test';

import { API_URL } from '../playwright.config';
import { openApp } from './support/accounts';
import { getButton } from './support/editor';
import { openItinerary } from './support/itineraries';

test('a new display name survives a relaunch', async ({ page }) => {
  await openApp(page, { account: 'free', path: '/settings' });
  await getButton(page, 'Edit display name').tap();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Dusty Troopy');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(page.getByText('Dusty Troopy')).toBeVisible();
});

test('the fuel range is edited in the chosen units', async ({ page }) => {
  await openApp(page, { path: '/settings' });

  await page.getByRole('radio', { name: 'Miles' }).tap();
  await getButton(page, 'Increase fuel range').tap();

  await expect(page.getByText('450 mi')).toBeVisible();
});

test('signing out revokes the token', async ({ page }) => {
  const { headers } = await openApp(page, { account: 'basic', path: '/settings' });

  await getButton(page, 'Sign out').tap();
  await getButton(page.getByRole('alertdialog'), 'Sign out').tap();

  await expect
    .poll(async () => (await page.request.get(`${API_URL}/me`, { headers })).status())
    .toBe(401);
});

test('deleting the account clears the device', async ({ page }) => {
  const seed = { title: 'Over the Tops', days: [['Gloucester']] };
  const { account } = await openItinerary(page, seed, { account: 'basic' });
  await page.goto('/settings');

  await getButton(page, 'Delete account').tap();
  await getButton(page, 'Delete my account').tap();
  await getButton(page, 'Delete for good').tap();

  await expect(getButton(page, 'Look around first')).toBeVisible();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(
    [seed.title, account.user.id, account.token].filter((value) => storedData.includes(value)),
  ).toEqual([]);
});
