import { expect, type Locator, type Page } from '@playwright/test';

import { getCentre, startTouch } from './gestures';
import { openItinerary } from './itineraries';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getStopList(page: Page) {
  return page.getByRole('list', { name: 'Days and stops' });
}

export function getStopCard(page: Page, name: string) {
  return getButton(page, new RegExp(`^Stop \\d+, ${name}:`));
}

export function getDayHeading(page: Page, dayNumber: number) {
  return getButton(page, new RegExp(`^Day ${dayNumber}:`));
}

export function getRouteSummary(page: Page) {
  return getButton(page, /^Route summary:/);
}

export function getMapPin(page: Page, name: string) {
  return page.frameLocator('iframe:visible').getByRole('button', { name });
}

/** Returns the name of each rendered day heading and stop, in list order. */
export async function readOutline(page: Page) {
  const labels = await getButton(getStopList(page), /^(Day \d+:|Stop \d+,)/).evaluateAll(
    (elements) => elements.map((element) => element.ariaLabel ?? ''),
  );
  return labels.map((label) => label.replace(/^Stop \d+, /, '').split(':')[0]);
}

export async function expectOutline(page: Page, expected: string[]) {
  await expect.poll(() => readOutline(page)).toEqual(expected);
}

/** Returns the total distance, once every leg is routed. */
export async function readRoutedKm(page: Page) {
  await expect(getRouteSummary(page)).not.toHaveAccessibleName(/approx/);
  const label = await getRouteSummary(page).getAttribute('aria-label');
  return Number(/([\d,]+) km/.exec(label ?? '')?.[1]?.replace(',', ''));
}

export async function expandSheet(page: Page) {
  await getButton(page, 'Show more of the list').tap();
  await getCentre(getButton(page, 'Show more map'));
}

/** Opens `seed` in the editor, routed and with the sheet expanded. */
export async function openEditor(
  page: Page,
  seed: Parameters<typeof openItinerary>[1],
  account: 'free' | 'basic' = 'basic',
) {
  await openItinerary(page, seed, { account });
  await readRoutedKm(page);
  await expandSheet(page);
}

/** Touches a stop's drag handle, and returns the touch once the drag has begun. */
export async function startStopDrag(page: Page, name: string) {
  const touch = await startTouch(page, await getCentre(getButton(page, `Reorder ${name}`)));
  await expect(page.getByText('Drag here to remove')).toBeVisible();
  return touch;
}

/** Drags the stop `name` to where the centre of `target` was before the drag. */
export async function dragStop(page: Page, name: string, target: Locator) {
  const { y } = await getCentre(target);
  const touch = await startStopDrag(page, name);
  await touch.moveTo(y);
  await touch.release();
  await expect(page.getByText('Drag here to remove')).toBeHidden();
}

/** Taps a button of the open sheet. */
export async function tapSheetButton(page: Page, name: string | RegExp) {
  await getButton(page.getByRole('dialog'), name).tap();
}

export async function pickPlace(page: Page, name: string) {
  await page.getByRole('searchbox', { name: 'Search places' }).fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).first().tap();
}
