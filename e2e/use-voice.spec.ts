import { expect, test, type Page } from '@playwright/test';

import { openApp } from './support/accounts';
import { getButton } from './support/editor';
import { getCentre, startTouch } from './support/gestures';

/** Allows the microphone, then holds the button `label` until the stand-in has dictated `text`. */
async function dictateText(page: Page, label: string, text: string) {
  await getButton(page, label).tap();
  await getButton(page, 'Allow').tap();
  const touch = await startTouch(page, await getCentre(getButton(page, label)));
  await expect(page.getByRole('img', { name: 'Microphone level' })).toBeVisible();
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await touch.release();
}

test('acceptance check 11: a denied microphone explains itself and does not record', async ({
  page,
}) => {
  await openApp(page, { account: 'premium', path: '/guide' });
  const microphone = getButton(page, 'Hold to talk');
  await microphone.tap();
  await getButton(page, 'Don’t Allow').tap();
  await expect(microphone).toBeDisabled();

  await microphone.tap({ force: true });

  await expect(page.getByText('The microphone is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByText('Slide left to cancel')).toBeHidden();
});

test('a dictated request can be corrected before it is sent', async ({ page }) => {
  const transcript = 'Three days over Barrington Tops with a swim';
  await openApp(page, { account: 'premium', path: '/guide' });
  await dictateText(page, 'Hold to talk', transcript);
  await expect(page.getByRole('textbox')).toHaveValue(transcript);

  await page.getByRole('textbox').fill(transcript.replace('Three', 'Two'));
  await getButton(page, 'Send').tap();

  await expect(page.getByText(/a 2-day trip through Barrington Tops/)).toBeVisible();
});

test('voice search fills the search field', async ({ page }) => {
  await openApp(page, { account: 'premium', path: '/explore' });

  await dictateText(page, 'Search by voice', 'Polblue');

  await expect(page.getByRole('searchbox')).toHaveValue('Polblue');
  await expect(page.getByRole('list', { name: 'Places' })).toContainText('Polblue Campground');
});
