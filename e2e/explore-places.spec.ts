import { expect, test, type Page, type Route } from '@playwright/test';

import { openApp } from './support/accounts';

function getResult(page: Page, name: string) {
  return page
    .getByRole('list', { name: 'Places' })
    .getByRole('button', { name: new RegExp(`^${name}`) });
}

async function searchPlaces(page: Page, text: string) {
  await page.getByRole('searchbox', { name: 'Search places' }).fill(text);
}

test.beforeEach(({ page }) => openApp(page, { path: '/explore' }));

test('a slow earlier reply does not replace the results of later text', async ({ page }) => {
  const delayedRoutes: Route[] = [];
  await page.route(
    (url) => url.pathname === '/places' && url.searchParams.get('q') === 'b',
    (route) => delayedRoutes.push(route),
  );
  await searchPlaces(page, 'b');
  await expect.poll(() => delayedRoutes.length).toBe(1);
  await searchPlaces(page, 'barring');
  const firstResult = getResult(page, '').first();
  await expect(firstResult).toContainText('Barrington');

  await delayedRoutes[0]?.continue();
  await firstResult.click();

  await expect(page.getByRole('heading', { name: /^Barrington/ })).toBeVisible();
});

test('no match names the responsible filter and offers to clear it', async ({ page }) => {
  await page.getByRole('button', { name: 'All states' }).click();
  await page.getByRole('checkbox', { name: 'TAS' }).click();
  await page.getByRole('button', { name: 'Show places' }).click();
  await searchPlaces(page, 'polblue');
  await expect(page.getByText('Matches are hidden by the TAS filter.')).toBeVisible();

  await page.getByRole('button', { name: 'Search all states' }).click();

  await expect(getResult(page, 'Polblue Campground')).toBeVisible();
});

test('a category chip narrows the places of a park', async ({ page }) => {
  await searchPlaces(page, 'Barrington Tops');
  await expect(getResult(page, 'Polblue Campground')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Lookout' }).click();

  await expect(getResult(page, 'Polblue Campground')).toBeHidden();
  await expect(getResult(page, 'Cobark Lookout')).toBeVisible();
});

test('panning the map offers a search of the visible area', async ({ page }) => {
  const areaButton = page.getByRole('button', { name: 'Search this area' });
  await expect(async () => {
    await page.mouse.move(60, 200);
    await page.mouse.down();
    await page.mouse.move(110, 240, { steps: 5 });
    await page.mouse.up();
    await expect(areaButton).toBeVisible({ timeout: 2000 });
  }).toPass();

  await areaButton.click();

  await expect(page.getByRole('heading', { name: 'Places in this area' })).toBeVisible();
});

test('the search is kept through a loss of signal', async ({ page, context }) => {
  await searchPlaces(page, 'cobark');
  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'You’re out of range' })).toBeVisible();

  await context.setOffline(false);

  await expect(getResult(page, 'Cobark Lookout')).toBeVisible();
});

test('pasted coordinates list the places around them', async ({ page }) => {
  await searchPlaces(page, '31°57\'25"S 151°25\'36"E');

  await expect(page.getByRole('heading', { name: 'Near that position' })).toBeVisible();
  await expect(getResult(page, 'Polblue Campground')).toBeVisible();
});

test('a viewed place is listed while offline', async ({ page, context }) => {
  await searchPlaces(page, 'cobark');
  await getResult(page, 'Cobark Lookout').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await context.setOffline(true);

  await expect(page.getByRole('heading', { name: 'Places you’ve opened' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cobark Lookout/ })).toBeVisible();
});

test('searching from Home focuses the field above an expanded list', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Search places' }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(getResult(page, '').nth(8)).toBeInViewport();
});
