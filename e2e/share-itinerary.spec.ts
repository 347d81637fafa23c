import { expect, test, type Page } from '@playwright/test';

import { openApp } from './support/accounts';
import { buildUniqueText, openDevice, tapButton } from './support/community';
import { openItinerary } from './support/itineraries';

const PRIVATE_NOTE = 'Spare key is under the bull bar';

async function openShareForm(page: Page, title = buildUniqueText('Tops run')) {
  const days = [['Gloucester', { name: 'Polblue Campground', note: PRIVATE_NOTE }], ['Scone']];
  await openItinerary(page, { title, days }, { account: 'premium', subpath: '/share' });
  await page.getByRole('heading', { name: 'What others will see' }).waitFor();
}

async function openSampleShare(page: Page) {
  await openApp(page, { account: 'premium', path: '/community' });
  await page.getByRole('checkbox', { name: 'VIC' }).tap();
  await page.getByRole('button', { name: 'Blue Rag Range weekend' }).tap();
  await page.waitForURL(/community\/trips/);
}

test('the preview shows a note only once it is included', async ({ page }) => {
  await openShareForm(page);
  await expect(page.getByText(PRIVATE_NOTE)).toBeHidden();

  await page.getByRole('switch', { name: 'Include notes' }).tap();

  await expect(page.getByText(PRIVATE_NOTE)).toBeVisible();
});

test('another user sees a shared itinerary until it is unshared', async ({ page, browser }) => {
  const title = buildUniqueText('Tops run');
  await openShareForm(page, title);
  await page.getByRole('textbox', { name: 'Summary' }).fill('Snow gums and a pub lunch.');
  await tapButton(page, 'Share this trip');
  await tapButton(page, 'Agree and post');
  await page.waitForURL(/community\/trips/);
  const reader = await openDevice(browser, { account: 'premium', path: '/community' });
  await reader.getByRole('button', { name: title }).tap();
  await expect(reader.getByRole('heading', { name: 'Day 2' })).toBeVisible();

  await tapButton(page, 'Stop sharing');
  await tapButton(page, 'Make private');

  await expect(reader.getByText('This trip isn’t shared any more')).toBeVisible();
  await reader.close();
});

test('a copy is saved with the id of its source', async ({ page }) => {
  await openSampleShare(page);
  const sourceItineraryId = page.url().split('/').at(-1);
  const saveResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );

  await tapButton(page, 'Copy to my trips');

  expect((await saveResponse).request().postDataJSON().itinerary).toMatchObject({
    title: 'Blue Rag Range weekend',
    sourceItineraryId,
  });
});

test('a rating of a shared itinerary survives a relaunch', async ({ page }) => {
  await openSampleShare(page);
  await page.getByRole('radio', { name: 'Reviews' }).tap();
  await page.getByRole('radio', { name: '4 stars' }).tap();
  await tapButton(page, 'Agree and post');
  await page.getByText('Thanks for rating this trip').waitFor();

  await page.reload();

  await page.getByRole('radio', { name: 'Reviews' }).tap();
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
});
