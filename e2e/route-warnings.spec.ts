import { expect, test } from '@playwright/test';

import {
  getButton,
  getStopCard,
  getStopList,
  openEditor,
  readOutline,
  tapSheetButton,
} from './support/editor';

test('the fix of a late arrival moves the departure earlier', async ({ page }) => {
  const days = [
    ['Gloucester', { name: 'Cobark Lookout', stayDurationMin: 420 }, 'Polblue Campground'],
  ];
  await openEditor(page, { days, startDate: '2027-05-14' });
  await expect(getStopList(page)).toContainText('Arrives near sunset');

  await getButton(page, 'Leave earlier').tap();

  await expect(getStopCard(page, 'Gloucester')).toContainText(/Leave [67]:\d\d\sam/);
  await expect(getStopList(page)).not.toContainText('sunset');
});

test('a seasonal closure is listed with its source', async ({ page }) => {
  await openEditor(page, { days: [['Gloucester', 'Barrington Trail']], startDate: '2027-07-10' });

  await getButton(page, /^Things to check/).tap();

  const sheet = page.getByRole('dialog', { name: 'Things to check' });
  await expect(sheet).toContainText(/closed/i);
  await expect(sheet.getByRole('link').first()).toContainText('NSW National Parks');
});

test('the fuel plan adds the fuel stop that the range needs', async ({ page }) => {
  await openEditor(page, { days: [['Dubbo', 'Broken Hill']] });

  await getButton(page, /^Fuel plan/).tap();
  await tapSheetButton(page, 'Add fuel stop');

  await expect(page.getByRole('dialog').getByText('Within range', { exact: true })).toBeVisible();
  expect(await readOutline(page)).toEqual(['Day 1', 'Dubbo', expect.any(String), 'Broken Hill']);
});

test('an arrival in another time zone shows the change', async ({ page }) => {
  await openEditor(page, { days: [['Wilcannia', 'Broken Hill']], startDate: '2027-01-15' });

  await expect(getStopCard(page, 'Broken Hill')).toHaveText(/am ACDT.*Clocks go back 30\smin/);
});

test('the leg sheet lists surfaces and main roads', async ({ page }) => {
  await openEditor(page, { days: [['Gloucester', 'Polblue Campground']] });

  await getButton(page, /^Drive to Polblue/).tap();

  await expect(page.getByRole('dialog')).toHaveText(
    /Unsealed \d+\skm.*Main roads.*Barrington Tops/,
  );
});
