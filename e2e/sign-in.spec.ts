import { expect, test } from '@playwright/test';

import { API_URL } from '../playwright.config';
import { openApp, requestSignInLink } from './support/accounts';
import { getButton } from './support/editor';
import { openItinerary } from './support/itineraries';

async function openSignInFromSettings(page) {
  await openApp(page, { path: '/settings' });
  await getButton(page, 'Sign in').tap();
}

test('onboarding is shown on the first launch only', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Look around first').tap();

  await page.goto('/');

  await getButton(page, 'Settings').tap();
  await expect(page.getByText('Just looking around')).toBeVisible();
});

test('the link in the e-mail signs in from a cold start', async ({ page }) => {
  await page.goto('/');
  const email = await requestSignInLink(page);

  await page.goto(email.link);
  await page.getByRole('link', { name: 'Open Saltbush' }).tap();

  await getButton(page, 'Settings').tap();
  await expect(page.getByText(email.recipient)).toBeVisible();
});

test('a mistyped code can be corrected', async ({ page }) => {
  await openSignInFromSettings(page);
  const email = await requestSignInLink(page);
  const codeField = page.getByRole('textbox', { name: 'enter the code' });
  await codeField.fill('0000-0000');
  await codeField.press('Enter');
  await expect(page.getByRole('alert')).toContainText('mistyped');

  await codeField.fill(email.code.toLowerCase());
  await codeField.press('Enter');

  await expect(getButton(page, 'Edit display name')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`signing in with ${provider} returns to the interrupted screen`, async ({ page }) => {
    await openSignInFromSettings(page);

    await getButton(page, `Continue with ${provider}`).tap();

    await expect(page.getByText(/^Traveller \d{4}$/)).toBeVisible();
  });
}

test('a revoked session asks for sign-in and keeps the itinerary', async ({ page }) => {
  const seed = { title: 'Over the Tops', days: [['Gloucester']] };
  const { account } = await openItinerary(page, seed, { account: 'free' });
  await page.request.delete(`${API_URL}/me/session`, { headers: account.headers });

  await page.reload();
  await getButton(page, 'Not now').tap();

  await expect(page.getByText(seed.title).filter({ visible: true })).toBeVisible();
});
