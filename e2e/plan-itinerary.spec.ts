import { expect, test, type Page } from '@playwright/test';
import dayjs from 'dayjs';

import { openApp } from './support/accounts';

async function choosePlace(page: Page, rowTitle: string, placeName: string) {
  await page.getByRole('button', { name: `${rowTitle} Anywhere` }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(placeName);
  await sheet
    .getByRole('button', { name: new RegExp(`^${placeName} Town`) })
    .first()
    .click();
}

test('three taps from Home open a planned itinerary in the editor', async ({ page }) => {
  await openApp(page);
  const planResponse = page.waitForResponse((response) => response.url().endsWith('/plans'));

  await page.getByRole('checkbox', { name: 'TAS' }).click();
  await page.getByRole('button', { name: 'Plan a trip in TAS' }).click();
  await page.getByRole('button', { name: 'Lay out my trip' }).click();

  const plan = await (await planResponse).json();
  await expect(page.getByRole('heading', { name: plan.title })).toBeVisible();
});

test('a third day opens the paywall for a free user', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Plan a trip' }).click();

  await page.getByRole('button', { name: 'Increase days' }).click();

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

test('an infeasible request reports the required day count', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Plan a trip' }).click();
  await choosePlace(page, 'Start', 'Perth');
  await choosePlace(page, 'Finish', 'Cairns');

  await page.getByRole('button', { name: 'Lay out my trip' }).click();

  await expect(page.getByRole('alert')).toContainText(/\d\d\sdays/);
});

test('a start date is sent to the planner and dates the itinerary', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Plan a trip' }).click();
  await page.getByRole('button', { name: /^Leaving/ }).click();
  const date = dayjs().date(15);
  await page.getByTestId(`react-native-paper-dates-day-${date.year()}-${date.month()}-15`).click();
  const planRequest = page.waitForRequest((request) => request.url().endsWith('/plans'));

  await page.getByRole('button', { name: 'Lay out my trip' }).click();

  expect((await planRequest).postDataJSON().startDate).toBe(date.format('YYYY-MM-DD'));
  await expect(page.getByRole('heading', { name: 'Plan a trip' })).toBeHidden();
  await expect(page.getByText(date.format('ddd D MMM')).first()).toBeVisible();
});
