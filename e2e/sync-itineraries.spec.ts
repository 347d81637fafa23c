import { test as baseTest, expect, type Page } from '@playwright/test';

import { RECORD_KEY_PREFIX } from '@/entities/itinerary/index.core';

import { API_URL } from '../playwright.config';
import { openApp } from './support/accounts';
import { getButton, getDayHeading, getRouteSummary, readRoutedKm } from './support/editor';
import { openItinerary, seedItinerary } from './support/itineraries';

const SEED = { title: 'Over the Tops', days: [['Gloucester', 'Polblue Campground']] };
const SYNCED_STATUS = 'Up to date · Ready offline';

const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, provideFixture) => {
    const page = await browser.newPage();
    await provideFixture(page);
    await page.close();
  },
});

// The app's own files stay reachable, as they are on a device, so that a reload is a relaunch.
const blockApi = (page: Page) => page.route(`${API_URL}/**`, (route) => route.abort());

async function addDay(page: Page, dayNumber: number) {
  await getButton(page, 'Add day').first().tap();
  await expect(getDayHeading(page, dayNumber)).toBeAttached();
}

async function openSyncedItinerary(page: Page) {
  const { itinerary, account } = await openItinerary(page, SEED, { account: 'basic' });
  await expect(page.getByText(SYNCED_STATUS).last()).toBeVisible();
  return { itinerary, account: account!, path: `/trips/${itinerary.id}` };
}

test('an edit appears on a second phone without a relaunch', async ({ page, secondPage }) => {
  const { account } = await openSyncedItinerary(page);
  await openApp(secondPage, { account, path: '/trips' });
  await expect(secondPage.getByText(/^1\sday ·/)).toBeVisible();

  await addDay(page, 2);

  await expect(secondPage.getByText(/^2\sdays ·/)).toBeVisible();
});

test('a saved trip stays routed and editable after a relaunch offline', async ({ page }) => {
  await openSyncedItinerary(page);
  const distanceKm = await readRoutedKm(page);
  await blockApi(page);

  await page.reload();
  await addDay(page, 2);
  await addDay(page, 3);

  await expect(getRouteSummary(page)).toHaveAccessibleName(new RegExp(`${distanceKm} km`));
  await expect(page.getByText('Waiting to sync · Ready offline').last()).toBeAttached();
});

test('the later edit wins, and the earlier can be kept as a copy', async ({ page, secondPage }) => {
  const { account, path } = await openSyncedItinerary(page);
  await blockApi(page);
  await addDay(page, 2);
  await openApp(secondPage, { account, path });
  await addDay(secondPage, 2);
  await addDay(secondPage, 3);
  await expect(secondPage.getByText(SYNCED_STATUS).last()).toBeAttached();

  await page.unroute(`${API_URL}/**`);
  await page.goto('/trips');
  await getButton(page, 'Keep as a copy').tap();

  await expect(getButton(page, /^Over the Tops 3 days/)).toBeVisible();
  await expect(getButton(page, /^Over the Tops \(copy\) 2 days/)).toBeVisible();
});

test('a revoked session leaves the trips on the phone', async ({ page }) => {
  const { account } = await openSyncedItinerary(page);
  await page.request.delete(`${API_URL}/me/session`, {
    headers: account.headers,
    failOnStatusCode: true,
  });

  await page.goto('/trips');

  await expect(page.getByText('Sign in to sync · Ready offline')).toBeAttached();
});

test('a corrupt row is reported and spoils no other trip', async ({ page }) => {
  await seedItinerary(page, SEED);
  await page.addInitScript(
    (key) => window === window.top && localStorage.setItem(key, '{"vers'),
    `${RECORD_KEY_PREFIX}corrupt`,
  );

  await openApp(page, { path: '/trips' });

  await expect(page.getByText('1 damaged trip set aside')).toBeVisible();
  await expect(getButton(page, /^Over the Tops/)).toBeVisible();
});

test('a failed write is shown', async ({ page }) => {
  await openSyncedItinerary(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });

  await addDay(page, 2);

  await expect(page.getByText('Changes aren’t saved on this phone')).toBeVisible();
});
