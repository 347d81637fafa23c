import { expect, test, type Page } from '@playwright/test';

import { API_URL } from '../playwright.config';
import { openApp } from './support/accounts';

async function openPlace(page: Page, name: string, account?: 'free' | 'basic') {
  const response = await page.request.get(`${API_URL}/places`, { params: { q: name } });
  const [place] = (await response.json()).items;
  await openApp(page, { account, path: `/places/${place.id}` });
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('acceptance check 7: offline after a relaunch, cached weather shows with its fetch time', async ({
  page,
  context,
}) => {
  await page.clock.setSystemTime('2027-01-09T09:30:00+11:00');
  await openPlace(page, 'Polblue Campground');
  const weatherCard = page.getByRole('region', { name: 'Weather' });
  const expectedWindSpeed = await weatherCard.getByText('km/h').innerText();

  // The preview's own files need the network, so only the services are cut during the reload.
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.clock.setSystemTime('2027-01-10T16:00:00+11:00');
  await page.reload();
  await weatherCard.waitFor();
  await context.setOffline(true);

  await expect(weatherCard).toContainText(/Offline · last updated Sat 9 Jan, 9:3\d\sam/);
  await expect(weatherCard).toContainText(expectedWindSpeed);
});

test('acceptance check 8: the sea card is locked for a free user, with an upgrade prompt', async ({
  page,
}) => {
  await openPlace(page, 'Yagon Campground', 'free');
  const seaCard = page.getByRole('region', { name: 'Sea conditions' });
  await expect(seaCard).toContainText('Live wave height with Basic');

  await seaCard.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

test('a Basic user sees the wave height of a coastal place', async ({ page }) => {
  await openPlace(page, 'Yagon Campground', 'basic');

  await expect(page.getByRole('region', { name: 'Sea conditions' })).toContainText(/\d\.\d m/);
});

test('an inland place has no sea card', async ({ page }) => {
  await openPlace(page, 'Polblue Campground', 'basic');

  await expect(page.getByRole('region', { name: 'Sea conditions' })).toHaveCount(0);
});

test('a private note survives a relaunch', async ({ page }) => {
  await openPlace(page, 'Polblue Campground');
  await page.getByRole('button', { name: 'Add a private note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Site 4 is level');
  await page.getByRole('button', { name: 'Save note' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Your private note' })).toContainText(
    'Site 4 is level',
  );
});

test('pressing the location copies its coordinates', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPlace(page, 'Polblue Campground');

  await page.getByRole('button', { name: /^Location/ }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^-31\.9\d{4}, 151\.4\d{4}$/);
});

test('"Plan a trip here" opens the planner with the place', async ({ page }) => {
  await openPlace(page, 'Polblue Campground');
  const placeId = page.url().split('/').at(-1);
  const planRequest = page.waitForRequest(`${API_URL}/plans`);

  await page.getByRole('button', { name: 'Plan a trip here' }).click();
  await page.getByRole('button', { name: 'Lay out my trip' }).click();

  expect((await planRequest).postDataJSON().viaPlaceIds).toEqual([placeId]);
});
