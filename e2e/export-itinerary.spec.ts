import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { listStops, type Itinerary } from '@/entities/itinerary/index.core';
import { decodeQrCodes, readPdfPages } from '@test/exported-files';

import { API_URL } from '../playwright.config';
import {
  dragStop,
  expandSheet,
  getButton,
  getRouteSummary,
  getStopCard,
  readRoutedKm,
} from './support/editor';
import { openItinerary } from './support/itineraries';

const SEED = {
  title: 'Over the Tops',
  startDate: '2027-05-14',
  days: [
    ['Gloucester', 'Cobark Lookout', { name: 'Polblue Campground', note: 'Pack the winter bags.' }],
    ['Moonan Flat', 'Scone'],
  ],
};

async function openExport(page: Page, account: 'free' | 'basic' = 'basic') {
  return (await openItinerary(page, SEED, { account, subpath: '/export' })).itinerary;
}

/** Taps a button of a stand-in system dialog, and returns the file that the stand-in downloads. */
async function receiveFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).tap(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function sharePdf(page: Page) {
  await getButton(page, 'Share PDF').tap();
  const { name, content } = await receiveFile(page, 'Save to Files');
  const pages = await readPdfPages(content);
  return {
    name,
    text: pages.map(({ text }) => text).join(' '),
    qrCodes: pages.flatMap(({ qrCodes }) => qrCodes),
  };
}

async function saveToPhotos(page: Page) {
  await page.getByRole('radio', { name: 'Image' }).tap();
  await getButton(page, 'Save to Photos').tap();
}

function listMapUrls(itinerary: Itinerary) {
  return listStops(itinerary).map(
    ({ lat, lng }) =>
      `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`,
  );
}

/** Returns the editor's totals as the PDF's cover words them. */
async function readEditorTotals(page: Page) {
  const distanceKm = await readRoutedKm(page);
  const label = await getRouteSummary(page).getAttribute('aria-label');
  return `${distanceKm} km Total distance ${/\d+ h( \d+ min)?/.exec(label ?? '')?.[0]} Drive time`;
}

test('acceptance check 5: the saved image has a QR code for each of the five stops', async ({
  page,
}) => {
  const itinerary = await openExport(page);

  await saveToPhotos(page);
  const image = await receiveFile(page, 'Allow');

  expect(image.name).toBe('Over the Tops.png');
  expect(await decodeQrCodes(image.content)).toEqual(listMapUrls(itinerary));
});

test('acceptance check 6: the shared PDF has the days, stops and totals of the editor', async ({
  page,
}) => {
  const { itinerary } = await openItinerary(page, SEED, { account: 'basic' });
  const editorTotals = await readEditorTotals(page);

  await getButton(page, 'Export').tap();
  const pdf = await sharePdf(page);

  expect(pdf.name).toBe('Over the Tops.pdf');
  expect(pdf.text).toContain(editorTotals);
  expect(pdf.text).toMatch(
    /DAY 1 · FRIDAY 14 MAY.*Gloucester Fill up.*-32.*Cobark Lookout -31.*Polblue Campground.*winter bags.*DAY 2.*Moonan Flat -31.*Scone -32/,
  );
  expect(pdf.qrCodes).toEqual(listMapUrls(itinerary));
});

test('an export started before a reorder is routed has the new route', async ({ page }) => {
  await openItinerary(page, SEED, { account: 'basic' });
  const previousTotals = await readEditorTotals(page);
  await page.route('**/route', async (route) => {
    await page.getByRole('progressbar', { name: 'Working out the route…' }).waitFor();
    await route.continue();
  });
  await expandSheet(page);

  await dragStop(page, 'Polblue Campground', getStopCard(page, 'Cobark Lookout'));
  await getButton(page, 'Export').tap();
  const pdf = await sharePdf(page);

  await getButton(page, 'Back').tap();
  expect(pdf.text).toContain(await readEditorTotals(page));
  expect(pdf.text).not.toContain(previousTotals);
});

test('a routed itinerary exports in full with no connection to the server', async ({ page }) => {
  await openItinerary(page, SEED, { account: 'basic' });
  const editorTotals = await readEditorTotals(page);

  // The print stand-in replaces a part of the phone, so it stays reachable.
  await page.route(
    ({ origin, pathname }) => origin === API_URL && pathname !== '/dev/pdfs',
    (route) => route.abort(),
  );
  await getButton(page, 'Export').tap();

  expect((await sharePdf(page)).text).toContain(editorTotals);
});

test('legs that cannot be routed are announced and exported as approx.', async ({ page }) => {
  await page.route('**/route', (route) => route.abort());

  await openExport(page);

  await expect(page.getByText('4 drives measured in a straight line')).toBeVisible();
  expect((await sharePdf(page)).text).toMatch(/approx\. \d+ km Total distance Unknown Drive time/);
});

test('denied Photos permission is explained, and the image is shared instead', async ({ page }) => {
  await openExport(page);

  await saveToPhotos(page);
  await getButton(page, 'Don’t allow').tap();
  await expect(page.getByText('Saltbush can’t save to Photos')).toBeVisible();
  await getButton(page, 'Share instead').tap();

  expect((await receiveFile(page, 'Save to Files')).name).toBe('Over the Tops.png');
});

test('the GPX file has a waypoint a stop and a track a day', async ({ page }) => {
  await openExport(page);

  await getButton(page, 'GPX').tap();
  const { content } = await receiveFile(page, 'Save to Files');

  expect(content.toString().match(/<(wpt|trk)\b/g)).toEqual([
    ...Array(5).fill('<wpt'),
    '<trk',
    '<trk',
  ]);
});

test('a free user sees the preview, and the paywall on export', async ({ page }) => {
  await openExport(page, 'free');
  const preview = page.getByTitle('PDF preview').contentFrame();
  await expect(preview.getByLabel('Open in Google Maps')).toHaveCount(5);

  await getButton(page, 'Share PDF').tap();

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});
