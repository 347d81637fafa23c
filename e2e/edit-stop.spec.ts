import { expect, test } from '@playwright/test';

import {
  expectOutline,
  getButton,
  getStopCard,
  openEditor,
  tapSheetButton,
} from './support/editor';

const NAME = 'Cobark Lookout';

test.beforeEach(async ({ page }) => {
  await openEditor(page, { days: [['Gloucester', NAME, 'Scone']] });
  await getStopCard(page, NAME).tap();
});

test('a note appears on the stop card', async ({ page }) => {
  await tapSheetButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Morning tea here');
  await tapSheetButton(page, 'Done');

  await expect(getStopCard(page, NAME)).toContainText('Morning tea here');
});

test('closing an unsaved note asks first and can keep the text', async ({ page }) => {
  await tapSheetButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Morning tea here');

  await tapSheetButton(page, 'Close');
  await getButton(page, 'Keep editing').tap();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Morning tea here');
});

test('the stepper changes the stay duration', async ({ page }) => {
  await tapSheetButton(page, 'Increase length of stay');
  await tapSheetButton(page, 'Close');

  await expect(getStopCard(page, NAME)).toContainText('Stay 45 min');
});

test('a nearby place of the same category replaces the stop', async ({ page }) => {
  await tapSheetButton(page, 'Replace with a place nearby');
  await tapSheetButton(page, /^Thunderbolts Lookout/);

  await expectOutline(page, ['Day 1', 'Gloucester', 'Thunderbolts Lookout', 'Scone']);
});

test('the stop sheet opens the place', async ({ page }) => {
  await tapSheetButton(page, 'About this place');

  await expect(page).toHaveURL(/\/places\//);
});

test('the toast undoes a removal', async ({ page }) => {
  await tapSheetButton(page, 'Remove stop');
  await getButton(page.getByRole('status').filter({ hasText: `${NAME} removed` }), 'Undo').tap();

  await expectOutline(page, ['Day 1', 'Gloucester', NAME, 'Scone']);
});

test('undo and redo step through several edits', async ({ page }) => {
  await tapSheetButton(page, 'Remove stop');
  await getButton(page, 'Add day').tap();

  await getButton(page, 'Undo last change').tap();
  await getButton(page, 'Undo last change').tap();
  await expectOutline(page, ['Day 1', 'Gloucester', NAME, 'Scone']);

  await getButton(page, 'Redo').tap();
  await getButton(page, 'Redo').tap();
  await expectOutline(page, ['Day 1', 'Gloucester', 'Scone', 'Day 2']);
});
