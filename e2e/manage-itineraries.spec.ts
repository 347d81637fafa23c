import { expect, test } from '@playwright/test';

import { openApp } from './support/accounts';
import { seedItinerary } from './support/itineraries';

test.beforeEach(async ({ page }) => {
  await seedItinerary(page, { title: 'Plateau', days: [['Gloucester', 'Scone']] });
  await openApp(page, { account: 'basic', path: '/trips' });
  await page.getByRole('button', { name: 'Options for Plateau' }).click();
});

test('deleting the only itinerary shows the empty state', async ({ page }) => {
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete trip' }).click();

  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('undo restores a deleted itinerary', async ({ page }) => {
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete trip' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Options for Plateau' })).toBeVisible();
});

test('duplicating opens the copy in the editor', async ({ page }) => {
  await page.getByRole('button', { name: 'Duplicate' }).click();

  await expect(page.getByRole('heading', { name: 'Plateau (copy)' })).toBeVisible();
});
