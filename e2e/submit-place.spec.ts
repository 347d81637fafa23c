import { expect, test, type Page } from '@playwright/test';

import { API_URL } from '../playwright.config';
import { createAccount, openApp } from './support/accounts';
import { buildUniqueText, openDevice, tapButton } from './support/community';

test.use({ permissions: ['geolocation'] });

async function pinCurrentLocation(page: Page, latitude: number, longitude: number) {
  await page.context().setGeolocation({ latitude, longitude });
  await openApp(page, { account: 'premium', path: '/community/submit' });
  await tapButton(page, 'Show my location');
}

async function fillDetails(page: Page, name: string) {
  await tapButton(page, 'Use this pin');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Description' }).fill('A claypan behind the dunes.');
}

async function addPhoto(page: Page) {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add photos');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
}

test('acceptance check 9: a submitted place is found only after approval', async ({
  page,
  browser,
}) => {
  test.slow();
  const name = buildUniqueText('Claypan');
  await pinCurrentLocation(page, -27.5, 126.5);
  await fillDetails(page, name);
  await addPhoto(page);
  await tapButton(page, 'Submit for review');
  await tapButton(page, 'Agree and post');
  await expect(page.getByText('Waiting for review')).toBeVisible();

  const searcher = await openDevice(browser, { account: 'premium', path: '/explore' });
  await searcher.getByRole('searchbox').fill(name);
  await expect(searcher.getByRole('heading', { name: /^No places/ }).first()).toBeVisible();

  const moderatorAccount = await createAccount(page, 'moderator');
  const moderator = await openDevice(browser, { account: moderatorAccount, path: '/moderation' });
  const card = moderator.getByRole('article').filter({ hasText: name });
  await card.getByRole('button', { name: 'Approve' }).tap();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();

  await searcher.reload();
  await searcher.getByRole('searchbox').fill(name);
  await searcher.getByRole('button', { name: `${name} Campsite` }).tap();
  await expect(searcher.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();

  // An approved place would appear in the searches and plans of later tests.
  await page.request.post(`${API_URL}/moderation/${searcher.url().split('/').at(-1)}/reject`, {
    headers: moderatorAccount.headers,
    data: { replacesDecision: true },
    failOnStatusCode: true,
  });
  await Promise.all([searcher.close(), moderator.close()]);
});

test('a pin at sea cannot be used', async ({ page }) => {
  await pinCurrentLocation(page, -39.5, 145.5);

  await expect(page.getByText('Move the pin onto Australian land.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use this pin' })).toBeDisabled();
});

test('a long map link puts the pin at its marked place', async ({ page }) => {
  const link = `https://www.google.com/maps/place/Camp/@-31.9,151.4,12z/data=${'!4m6'.repeat(50)}!3d-31.95694!4d151.42666`;
  await openApp(page, { account: 'premium', path: '/community/submit' });
  await tapButton(page, 'Jump to');

  await page.getByRole('searchbox').fill(link);
  await page.getByRole('button', { name: 'Put the pin at' }).tap();

  await expect(page.getByText('-31.95694, 151.42666', { exact: true })).toBeVisible();
});

test('a likely duplicate is pointed out', async ({ page }) => {
  await pinCurrentLocation(page, -31.95, 151.43);

  await fillDetails(page, 'Polblue camp');

  await expect(
    page.getByRole('button', { name: /Polblue Campground.*from your pin/ }),
  ).toBeVisible();
});

test('an unsent submission survives a relaunch', async ({ page }) => {
  await pinCurrentLocation(page, -27.5, 126.5);
  await fillDetails(page, 'Claypan');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Claypan');
});

for (const { choice, expectedHeading } of [
  { choice: 'Keep for later', expectedHeading: 'Submit a spot' },
  { choice: 'Discard', expectedHeading: 'Where’s the spot?' },
]) {
  test(`after "${choice}" the form reopens at "${expectedHeading}"`, async ({ page }) => {
    await pinCurrentLocation(page, -27.5, 126.5);
    await fillDetails(page, 'Claypan');
    await tapButton(page, 'Move pin');
    await tapButton(page, 'Back');

    await tapButton(page, choice);
    await page.goto('/community/submit');

    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
}
