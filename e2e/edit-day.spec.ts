import { expect, test } from '@playwright/test';

import {
  expectOutline,
  getButton,
  getDayHeading,
  getStopCard,
  openEditor,
  tapSheetButton,
} from './support/editor';

const [A, B, C] = ['Gloucester', 'Moonan Flat', 'Scone'];

test.beforeEach(async ({ page }) => {
  await openEditor(page, { days: [[A, B], [C]] });
  await getDayHeading(page, 1).tap();
});

test('the departure time appears on the first stop', async ({ page }) => {
  await tapSheetButton(page, /^Leave at/);
  await page.getByRole('radio', { name: 'Afternoon' }).tap();
  await page.getByRole('radio', { name: '1 pm', exact: true }).tap();
  await page.getByRole('radio', { name: '1:30' }).tap();
  await tapSheetButton(page, 'Leave at 1:30 pm');

  await expect(getStopCard(page, A)).toContainText('Leave 1:30 pm');
});

test('a note appears under the day heading', async ({ page }) => {
  await tapSheetButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Air down at the gate');
  await tapSheetButton(page, 'Done');

  await expect(getDayHeading(page, 1)).toContainText('Air down at the gate');
});

test('a day is split after the chosen stop', async ({ page }) => {
  await tapSheetButton(page, 'Split the day');
  await tapSheetButton(page, new RegExp(`^${A}`));

  await expectOutline(page, ['Day 1', A, 'Day 2', B, 'Day 3', C]);
});

test('a day moves with its stops', async ({ page }) => {
  await tapSheetButton(page, 'Move this day');
  await page.getByRole('radio', { name: 'Day 2' }).tap();

  await expectOutline(page, ['Day 1', C, 'Day 2', A, B]);
});

test('an empty day is inserted before the day', async ({ page }) => {
  await tapSheetButton(page, 'Insert a day before');

  await expectOutline(page, ['Day 1', 'Day 2', A, B, 'Day 3', C]);
});

test('a rest day is spent where the day ends', async ({ page }) => {
  await tapSheetButton(page, 'Add a rest day after');

  await expect(page.getByText(`Rest day at ${B}`)).toBeVisible();
});

test('undo restores a removed day with its stops', async ({ page }) => {
  await tapSheetButton(page, 'Remove day and its 2 stops');
  await expectOutline(page, ['Day 1', C]);

  await getButton(page, 'Undo last change').tap();

  await expectOutline(page, ['Day 1', A, B, 'Day 2', C]);
});
