import { statSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { openApp } from './support/accounts';
import { openItinerary, seedItinerary } from './support/itineraries';

const TRIP = {
  days: [
    ['Gloucester', 'Polblue Campground', 'Moonan Flat', 'Scone'],
    ['Dungog', 'Seal Rocks'],
  ],
};
const SEA_COLOR = [0xb3, 0xd7, 0xe8];

const getMap = (page: Page) => page.locator('iframe[title="Map"]:visible').contentFrame();

function countSeaPixels(page: Page) {
  return getMap(page)
    .locator('canvas')
    .evaluateAll((canvases: HTMLCanvasElement[], [red, green, blue]) => {
      let count = 0;
      for (const canvas of canvases) {
        const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
        for (let index = 0; index < data.length; index += 4) {
          if (data[index] === red && data[index + 1] === green && data[index + 2] === blue)
            count += 1;
        }
      }
      return count;
    }, SEA_COLOR);
}

test('the map paints land, sea and towns with the network cut', async ({ page, context }) => {
  const { title } = await seedItinerary(page, TRIP);
  const overviewResponse = page.waitForResponse(/overview.*\.pmtiles/);
  await openApp(page, { path: '/trips' });
  await (await overviewResponse).finished();
  const tripRow = page.getByText(title).filter({ visible: true });
  await tripRow.waitFor();
  await context.setOffline(true);

  await tripRow.click();

  await expect(getMap(page).getByText('Muswellbrook')).toBeVisible();
  await expect.poll(() => countSeaPixels(page)).toBeGreaterThan(10_000);
});

test('every stop is fitted above the sheet', async ({ page }) => {
  await openItinerary(page, TRIP);
  const pins = getMap(page).getByRole('button', { name: /^Stop/ });
  await expect(pins).toHaveCount(6);

  const handleBox = await page.getByRole('button', { name: 'Show more of the list' }).boundingBox();

  for (const pin of await pins.all()) {
    await expect(pin).toBeInViewport();
    expect((await pin.boundingBox())!.y).toBeLessThan(handleBox!.y);
  }
});

test('a downloaded map is still on the device after a relaunch', async ({ page }) => {
  const filePath = 'assets/map/overview.pmtiles';
  const archive = { version: '1', sizeBytes: statSync(filePath).size, path: '/map/archives/1' };
  await page.route('**/map', (route) => route.fulfill({ json: { archive } }));
  await page.route(`**${archive.path}*`, (route) => route.fulfill({ path: filePath }));
  await openApp(page, { path: '/settings' });

  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await page.getByText('The detailed map now works with no signal').waitFor();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Delete detailed map' })).toBeVisible();
});
