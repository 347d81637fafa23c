import { expect, test } from '@playwright/test';

import { getButton, getMapPin, getRouteSummary, openEditor } from './support/editor';
import { swipeVertically } from './support/gestures';

test.beforeEach(async ({ page }) => {
  await openEditor(page, { days: [['Gloucester', 'Polblue Campground'], ['Lake Glenbawn']] });
  await getRouteSummary(page).tap();
});

test('a day tab limits the summary to that day', async ({ page }) => {
  await page.getByRole('tab', { name: 'Day 1' }).tap();

  await expect(page.getByLabel(/^Route summary: Total [67]\d km/)).toBeVisible();
});

test('a listed stop is selected on the map and opens its place', async ({ page }) => {
  await getButton(page, 'Show more of the list').tap();
  await getButton(page, 'Show stop 2, Polblue Campground, on the map').tap();

  await getButton(page, /^Stop 2 · Day 1.*About this place/).tap();

  await expect(page).toHaveURL(/\/places\//);
});

test('a sheet that is dragged past its top counts as expanded', async ({ page }) => {
  await swipeVertically(getButton(page, 'Show more of the list'), -720);

  await expect(getButton(page, 'Show more map')).toBeVisible();
});

test('the map numbers the stops', async ({ page }) => {
  await expect(getMapPin(page, 'Stop 3: Lake Glenbawn')).toBeVisible();
});

test('the fuel toggle shows the fuel stops beside the route', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Fuel' }).tap();

  await expect(getMapPin(page, 'EG Ampol Gloucester')).toBeVisible();
});
