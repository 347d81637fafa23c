import { expect, test } from '@playwright/test';

import { openApp } from './support/accounts';
import { getButton, getDayHeading, readRoutedKm, tapSheetButton } from './support/editor';

test.beforeEach(async ({ page }) => {
  await openApp(page, { account: 'basic' });
  await page.getByRole('checkbox', { name: 'TAS' }).tap();
  await getButton(page, /^Plan a trip in TAS/).tap();
  await getButton(page, 'Lay out my trip').tap();
  await expect(getDayHeading(page, 1)).toBeVisible();
});

test('an unedited plan is replaced with one tap', async ({ page }) => {
  const firstKm = await readRoutedKm(page);

  await getButton(page, 'Try another').tap();

  await expect.poll(() => readRoutedKm(page)).not.toBe(firstKm);
});

test('an edited plan is replaced only after confirmation', async ({ page }) => {
  await getButton(page, 'Add day').tap();

  await getButton(page, 'Trip options').tap();
  await tapSheetButton(page, 'Try another route');

  await expect(page.getByRole('alertdialog', { name: 'Try another route?' })).toBeVisible();
});
