import { expect, test } from '@playwright/test';

import {
  expectOutline,
  getButton,
  getDayHeading,
  getStopList,
  openEditor,
  tapSheetButton,
} from './support/editor';

const [A, B, C] = ['Gloucester', 'Moonan Flat', 'Scone'];

// West of UTC, a calendar date that is handled as an instant shifts by a day.
test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(async ({ page }) => {
  await openEditor(page, { title: 'Tops run', startDate: '2027-10-20', days: [[A, B], [C]] });
  await getButton(page, 'Trip options').tap();
});

test('the itinerary is renamed', async ({ page }) => {
  await tapSheetButton(page, 'Rename');
  await page.getByLabel('Trip name').fill('  Easter   weekend ');
  await tapSheetButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Easter weekend' })).toBeVisible();
});

test('a blank title is refused beside the field', async ({ page }) => {
  await tapSheetButton(page, 'Rename');
  await page.getByLabel('Trip name').fill(' ');
  await tapSheetButton(page, 'Done');

  await expect(page.getByRole('alert')).toHaveText('Give your trip a name.');
});

test('the start date sets the date of every day', async ({ page }) => {
  await tapSheetButton(page, /^Dates/);
  await page.getByTestId('react-native-paper-dates-day-2027-9-2').tap();

  await expect(getDayHeading(page, 1)).toContainText('Sat 2 Oct');
  await expect(getDayHeading(page, 2)).toContainText('Sun 3 Oct');
});

test('the notes appear after the last day', async ({ page }) => {
  await tapSheetButton(page, 'Trip notes');
  await page.getByRole('textbox', { name: 'Note' }).fill('Bring the recovery boards');
  await tapSheetButton(page, 'Done');

  await expect(getStopList(page)).toContainText('Bring the recovery boards');
});

test('a new road preference reroutes the legs', async ({ page }) => {
  const routeRequest = page.waitForRequest((request) => request.url().endsWith('/route'));

  await tapSheetButton(page, /^Roads/);
  await page.getByRole('radio', { name: 'Prefer bitumen' }).tap();

  expect((await routeRequest).postDataJSON().roadPreference).toBe('preferSealed');
});

test('reversing keeps the overnight stop', async ({ page }) => {
  await tapSheetButton(page, 'Reverse the trip');

  await expectOutline(page, ['Day 1', C, B, 'Day 2', A]);
});

test('duplicating opens the copy', async ({ page }) => {
  await tapSheetButton(page, 'Duplicate');

  await expect(page.getByRole('heading', { name: 'Tops run (copy)' })).toBeVisible();
});

test('deleting asks first and leaves the editor', async ({ page }) => {
  await tapSheetButton(page, 'Delete trip');
  await getButton(page.getByRole('alertdialog'), 'Delete trip').tap();

  await page.getByRole('tab', { name: 'Trips' }).tap();
  await expect(getButton(page, 'Start from scratch')).toBeVisible();
});
