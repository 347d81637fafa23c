import { expect, test } from '@playwright/test';

import {
  expectOutline,
  getButton,
  getDayHeading,
  openEditor,
  tapSheetButton,
} from './support/editor';

test.beforeEach(async ({ page }) => {
  await openEditor(page, { days: [['Gloucester', 'Moonan Flat'], ['Scone']] }, 'free');
});

test('acceptance check 1: adding a third day opens the paywall and keeps 2 days', async ({
  page,
}) => {
  await getButton(page, 'Add day').tap();

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  await getButton(page, 'Close').tap();
  await expectOutline(page, ['Day 1', 'Gloucester', 'Moonan Flat', 'Day 2', 'Scone']);
});

test('splitting into a third day opens the paywall', async ({ page }) => {
  await getDayHeading(page, 1).tap();
  await tapSheetButton(page, 'Split the day');
  await tapSheetButton(page, /^Gloucester/);

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});

test('saving a draft opens the paywall', async ({ page }) => {
  await getButton(page, 'Save trip').tap();

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});
