import { expect, test } from '@playwright/test';

import {
  dragStop,
  expectOutline,
  getButton,
  getRouteSummary,
  getStopCard,
  openEditor,
  tapSheetButton,
} from './support/editor';

const [A, B, C] = ['Gloucester', 'Moonan Flat', 'Scone'];

test.beforeEach(async ({ page, context }) => {
  await openEditor(page, { days: [[A, B, C]] });
  await context.setOffline(true);
});

test('a new leg is approximate offline and is routed on reconnection', async ({
  page,
  context,
}) => {
  await dragStop(page, C, getStopCard(page, A));
  const newLeg = getButton(page, new RegExp(`^Drive to ${A}`));
  await expect(newLeg).toHaveText(/approx\. \d+\skm.*Straight line/);

  await context.setOffline(false);

  await expect(newLeg).toHaveText(/\d+\skm · \d+\sh/);
});

test('undo restores routed legs offline', async ({ page }) => {
  await getStopCard(page, B).tap();
  await tapSheetButton(page, 'Remove stop');
  await expect(getRouteSummary(page)).toContainText('approx.');

  await getButton(page, 'Undo last change').tap();

  await expect(getRouteSummary(page)).toHaveText(/^\d+\skm · \d+\sh/);
});

test('a day and a custom location are added offline', async ({ page }) => {
  await getButton(page, 'Add day').tap();
  await getButton(page, 'Add stop').tap();
  await tapSheetButton(page, 'Coordinates');
  await page.getByLabel('Latitude and longitude').fill('-32.1, 150.98');
  await tapSheetButton(page, 'Add to Day 2');

  await expectOutline(page, ['Day 1', A, B, C, 'Day 2', 'Dropped pin']);
});

test('the fuel range is not confirmed while a leg is approximate', async ({ page }) => {
  await getStopCard(page, B).tap();
  await tapSheetButton(page, 'Remove stop');

  await expect(getButton(page, /^Fuel plan/)).toContainText('not checked');
});
