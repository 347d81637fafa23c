import { expect, test } from '@playwright/test';

import {
  expectOutline,
  getButton,
  getMapPin,
  getStopCard,
  openEditor,
  pickPlace,
  readRoutedKm,
  tapSheetButton,
} from './support/editor';

test.beforeEach(async ({ page }) => {
  await openEditor(page, { days: [['Gloucester', 'Moonan Flat']] });
});

test('a place along a leg is added between its ends', async ({ page }) => {
  await getButton(page, 'Add a stop before Moonan Flat').tap();
  await tapSheetButton(page, /^Cobark Lookout.*(On the way|\+\d)/);

  await expectOutline(page, ['Day 1', 'Gloucester', 'Cobark Lookout', 'Moonan Flat']);
});

test('typed coordinates add a named custom location', async ({ page }) => {
  await getButton(page, 'Add a stop before Moonan Flat').tap();
  await tapSheetButton(page, 'Coordinates');
  await page.getByLabel('Latitude and longitude').fill(`31°57'27"S 151°25'30"E`);
  await page.getByLabel('Name (optional)').fill('Creek camp');
  await tapSheetButton(page, 'Add to Day 1');

  await expectOutline(page, ['Day 1', 'Gloucester', 'Creek camp', 'Moonan Flat']);
});

test('invalid coordinates show their cause beside the field', async ({ page }) => {
  await getButton(page, 'Add stop').tap();
  await tapSheetButton(page, 'Coordinates');
  await page.getByLabel('Latitude and longitude').fill('31.95 N 151.42 E');
  await tapSheetButton(page, 'Add to Day 1');

  await expect(page.getByRole('alert')).toContainText('outside Australia');
});

test('a tap on the map adds a custom location', async ({ page }) => {
  await getButton(page, 'Add stop').tap();
  await tapSheetButton(page, 'Drop a pin');
  await page.locator('iframe').tap({ position: { x: 195, y: 520 } });
  await tapSheetButton(page, 'Add to Day 1');

  await expectOutline(page, ['Day 1', 'Gloucester', 'Moonan Flat', 'Dropped pin']);
});

test('a custom location is added to the day chosen in its sheet', async ({ page }) => {
  await getButton(page, 'Add day').tap();
  await getButton(page, 'Add stop').tap();
  await tapSheetButton(page, 'Coordinates');
  await page.getByLabel('Latitude and longitude').fill('-31.95, 151.42');
  await page.getByRole('radio', { name: 'Day 1' }).tap();
  await tapSheetButton(page, 'Add to Day 1');

  await expectOutline(page, ['Day 1', 'Gloucester', 'Moonan Flat', 'Dropped pin', 'Day 2']);
});

test('an added track is driven from end to end', async ({ page }) => {
  await getButton(page, 'Add stop').tap();
  await pickPlace(page, 'Barrington Trail');

  await expect(getButton(page, /^Drive to Barrington Trail/)).toContainText(/1\d\skm 4WD/);
});

test('reversing a track reroutes its leg', async ({ page }) => {
  await getButton(page, 'Add stop').tap();
  await pickPlace(page, 'Barrington Trail');
  await getStopCard(page, 'Barrington Trail').tap();
  const forwardKm = await readRoutedKm(page);

  await tapSheetButton(page, /^Drive it the other way/);

  await expect.poll(() => readRoutedKm(page)).toBeGreaterThan(forwardKm);
});

test('a map link pasted into the search field adds a custom location', async ({ page }) => {
  await getButton(page, 'Add stop').tap();
  await page.getByRole('searchbox').fill('https://maps.google.com/?q=-32.05,150.87');
  await tapSheetButton(page, 'Drop a pin at -32.05000, 150.87000');
  await tapSheetButton(page, 'Add to Day 1');

  await expectOutline(page, ['Day 1', 'Gloucester', 'Moonan Flat', 'Dropped pin']);
});

test('a fuel pin on the map is added to its leg', async ({ page }) => {
  await getButton(page, 'Show more map').tap();
  await page.getByRole('checkbox', { name: 'Fuel' }).tap();
  await getMapPin(page, 'EG Ampol Gloucester').dispatchEvent('click');
  await tapSheetButton(page, 'Add to Day 1');

  await expectOutline(page, ['Day 1', 'Gloucester', 'EG Ampol Gloucester', 'Moonan Flat']);
});
