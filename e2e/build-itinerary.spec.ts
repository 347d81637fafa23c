import { expect, test } from '@playwright/test';

import { openApp } from './support/accounts';
import {
  dragStop,
  expandSheet,
  expectOutline,
  getButton,
  getDayHeading,
  pickPlace,
  readRoutedKm,
} from './support/editor';

test('an itinerary built from scratch is routed, reordered and kept after a relaunch', async ({
  page,
}) => {
  await openApp(page, { account: 'basic' });
  await page.getByRole('tab', { name: 'Trips' }).tap();
  await getButton(page, 'Start from scratch').tap();

  await test.step('add four stops over two days', async () => {
    for (const name of ['Gloucester', 'Polblue Campground', 'Moonan Flat', 'Scone']) {
      if (name === 'Moonan Flat') await getButton(page, 'Add day').tap();
      await getButton(page, 'Add stop').tap();
      await pickPlace(page, name);
    }
    await expandSheet(page);
    await expectOutline(page, [
      'Day 1',
      'Gloucester',
      'Polblue Campground',
      'Day 2',
      'Moonan Flat',
      'Scone',
    ]);
    expect(Math.abs((await readRoutedKm(page)) - 145)).toBeLessThan(10);
  });

  await test.step('drag a stop to the other day', async () => {
    await dragStop(page, 'Moonan Flat', getDayHeading(page, 2));
    await expect(getDayHeading(page, 1)).toHaveAccessibleName(/ 9\d km/);
    await expect(getDayHeading(page, 2)).toHaveAccessibleName(/ 5\d km/);
  });

  await page.reload();
  await expectOutline(page, [
    'Day 1',
    'Gloucester',
    'Polblue Campground',
    'Moonan Flat',
    'Day 2',
    'Scone',
  ]);
});
