import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { readPdfPages } from '@test/exported-files';

import { API_URL } from '../playwright.config';
import { openApp, requestSignInLink } from './support/accounts';
import { getButton } from './support/editor';

async function startPremiumTrial(page) {
  await getButton(page, 'See plans').tap();
  await getButton(page, 'Start 3-day free trial').tap();
}

async function setPurchaseOutcome(page, name) {
  await getButton(page, 'Developer menu').tap();
  await page.getByRole('radio', { name }).tap();
  await getButton(page.getByRole('dialog'), 'Close').tap();
}

test('an anonymous user gets from a template through sign-in and the trial to a PDF', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Look around first').tap();
  await getButton(page, /Over Barrington Tops/).tap();
  await getButton(page, 'Use this trip').tap();
  await getButton(page, 'Export').tap();
  await getButton(page, 'Share PDF').tap();
  await getButton(page, 'Start 3-day free trial').tap();
  await requestSignInLink(page);
  await getButton(page, 'Dev mail: open link').tap();
  await getButton(page, 'Save to Files').waitFor();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to Files').tap(),
  ]);

  const [firstPage] = await readPdfPages(await readFile(await download.path()));
  expect(firstPage.text).toContain('Over Barrington Tops');
});

test('acceptance check 12: a launch after the trial has lapsed is free', async ({ page }) => {
  const { headers } = await openApp(page, { account: 'free', path: '/settings' });
  await startPremiumTrial(page);
  await expect(page.getByText(/^Free trial until/)).toBeVisible();
  await page.request.post(`${API_URL}/dev/store/trial-expiry`, { headers });

  await page.goto('/settings');

  await expect(page.getByText('Free plan')).toBeVisible();
});

test('acceptance check 12: a launch after the trial has lapsed locks the guide', async ({
  page,
}) => {
  const { headers } = await openApp(page, { account: 'premium' });
  await page.request.post(`${API_URL}/dev/store/trial-expiry`, { headers });

  await page.reload();
  await getButton(page, 'Ask guide').tap();

  await expect(
    page
      .getByText(/Premium/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('a pending purchase unlocks its tier once it is approved', async ({ page }) => {
  await openApp(page, { account: 'free', path: '/settings' });
  await setPurchaseOutcome(page, 'Pending');
  await startPremiumTrial(page);
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await getButton(page, 'Developer menu').tap();
  await getButton(page, 'Approve the pending purchase').tap();

  await expect(page.getByText('Premium plan')).toBeVisible();
});

for (const [outcome, message] of [
  ['Cancel', 'You haven’t been charged.'],
  ['Fail', 'That didn’t go through'],
]) {
  test(`the paywall explains the purchase outcome "${outcome}"`, async ({ page }) => {
    await openApp(page, { account: 'free', path: '/settings' });
    await setPurchaseOutcome(page, outcome);

    await startPremiumTrial(page);

    await expect(page.getByText(message)).toBeVisible();
  });
}
