import { expect, test, type Page } from '@playwright/test';

import {
  dragStop,
  expectOutline,
  getButton,
  getDayHeading,
  getRouteSummary,
  getStopCard,
  openEditor,
  readOutline,
  readRoutedKm,
  startStopDrag,
  tapSheetButton,
} from './support/editor';
import { getCentre, swipeVertically } from './support/gestures';

const [A, B, C, D] = ['Gloucester', 'Cobark Lookout', 'Moonan Flat', 'Scone'];

/** Opens one day of 30 custom locations, named "Pin 1" to "Pin 30". */
async function openLongDay(page: Page) {
  const stops = Array.from({ length: 30 }, (_, index) => ({
    name: `Pin ${index + 1}`,
    placeName: A,
    placeId: null,
    stayDurationMin: 0,
  }));
  await openEditor(page, { days: [stops] });
}

async function scrollToCentre(page: Page, name: string) {
  await getStopCard(page, name).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('acceptance check 2: dragging C above A reorders, reroutes and persists', async ({ page }) => {
  await openEditor(page, { days: [[A, B, C]] });
  const initialKm = await readRoutedKm(page);

  await dragStop(page, C, getStopCard(page, A));

  await expectOutline(page, ['Day 1', C, A, B]);
  expect(await readRoutedKm(page)).toBeGreaterThan(initialKm);
  await page.reload();
  await expectOutline(page, ['Day 1', C, A, B]);
});

test('a stop dropped just above a day heading ends the previous day', async ({ page }) => {
  await openEditor(page, {
    days: [
      [A, B],
      [C, D],
    ],
  });

  await dragStop(page, D, getDayHeading(page, 2));

  await expectOutline(page, ['Day 1', A, B, D, 'Day 2', C]);
});

test('a day keeps its add-stop prompt after its only stop is dragged away', async ({ page }) => {
  await openEditor(page, { days: [[A], []] });

  await dragStop(page, A, page.getByText('Add a stop, or drag one here.'));

  await expectOutline(page, ['Day 1', 'Day 2', A]);
  await expect(getButton(page, 'Add stop to Day 1')).toBeVisible();
});

test('a drag over another day previews the move', async ({ page }) => {
  await openEditor(page, {
    days: [
      [A, B],
      [C, D],
    ],
  });
  const { y } = await getCentre(getStopCard(page, B));

  await (await startStopDrag(page, C)).moveTo(y);

  await expect(page.getByText('From Day 2 to Day 1')).toBeVisible();
  await expect(getDayHeading(page, 1)).toContainText('+1 stop');
  await expect(getDayHeading(page, 2)).toContainText('−1 stop');
});

test('a stop dropped on the remove target is removed', async ({ page }) => {
  await openEditor(page, { days: [[A, B, C]] });
  const { y } = await getCentre(getRouteSummary(page));
  const touch = await startStopDrag(page, B);
  await touch.moveTo(y - 20);
  await expect(page.getByText(`Let go to remove ${B}`)).toBeVisible();

  await touch.release();

  await expectOutline(page, ['Day 1', A, C]);
});

test('a stop lands where it is dropped after scrolling a 30-stop list', async ({ page }) => {
  await openLongDay(page);
  await scrollToCentre(page, 'Pin 15');

  await dragStop(page, 'Pin 16', getStopCard(page, 'Pin 14'));

  await expect
    .poll(async () => (await readOutline(page)).join())
    .toContain('Pin 13,Pin 16,Pin 14,Pin 15,Pin 17');
});

test('holding a dragged stop at the edge scrolls the list', async ({ page }) => {
  await openLongDay(page);
  const touch = await startStopDrag(page, 'Pin 2');

  await touch.moveTo(page.viewportSize()!.height - 20);
  await expect(getStopCard(page, 'Pin 30')).toBeInViewport();
  await expect(getButton(page, /^Fuel plan/)).toBeInViewport();
  await touch.release();

  await expect(getStopCard(page, 'Pin 2')).toHaveAccessibleName(/^Stop 30,/);
});

test('a swipe on a card only scrolls', async ({ page }) => {
  await openLongDay(page);

  await swipeVertically(getStopCard(page, 'Pin 5'), -350);

  await expect(getStopCard(page, 'Pin 1')).not.toBeInViewport();
  await expect(getButton(page, 'Undo last change')).toBeHidden();
});

test('a swipe after a tap on a drag handle only scrolls', async ({ page }) => {
  await openLongDay(page);
  await getButton(page, 'Reorder Pin 3').tap();
  await expect(page.getByText('Drag here to remove')).toBeHidden();

  await swipeVertically(getStopCard(page, 'Pin 5'), -350);

  await expect(getStopCard(page, 'Pin 1')).not.toBeInViewport();
  await expect(getButton(page, 'Undo last change')).toBeHidden();
});

test('the stop sheet moves a stop one step across a day boundary', async ({ page }) => {
  await openEditor(page, { days: [[A, B], [C]] });

  await getStopCard(page, B).tap();
  await tapSheetButton(page, 'Move later');

  await expectOutline(page, ['Day 1', A, 'Day 2', B, C]);
});

test('the move sheet moves a stop to an index in another day', async ({ page }) => {
  await openEditor(page, {
    days: [
      [A, B],
      [C, D],
    ],
  });

  await getStopCard(page, A).tap();
  await tapSheetButton(page, 'Move to a day');
  await page.getByRole('radio', { name: 'Day 2' }).tap();
  await page.getByRole('radio', { name: `After ${C}` }).tap();

  await expectOutline(page, ['Day 1', B, 'Day 2', C, A, D]);
});

test('optimising a day shows the saving, then reorders between the same ends', async ({ page }) => {
  await openEditor(page, { days: [[A, C, B, D]] });

  await getDayHeading(page, 1).tap();
  await tapSheetButton(page, 'Optimise this day');
  await expect(page.getByText(/^Saves \d/)).toBeVisible();
  await tapSheetButton(page, 'Use this order');

  await expectOutline(page, ['Day 1', A, B, C, D]);
});

test('starting a drag at the end of the list leaves the rows in position', async ({ page }) => {
  await openEditor(page, {
    days: [
      [A, B],
      [C, D],
    ],
  });
  await getButton(page, /^Fuel plan/).evaluate((element) => element.scrollIntoView());
  const expected = await getCentre(getStopCard(page, C));

  await startStopDrag(page, D);

  expect(await getCentre(getStopCard(page, C))).toEqual(expected);
});
