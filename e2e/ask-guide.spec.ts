import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { API_URL } from '../playwright.config';
import { openApp } from './support/accounts';
import { expandSheet, expectOutline, getButton } from './support/editor';

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message to the guide' }).fill(text);
  await getButton(page, 'Send').tap();
}

function getProposals(page: Page) {
  return page.getByRole('group', { name: /^Proposed trip:/ });
}

/** Returns each day's heading and stop names, in the form of the editor's outline. */
async function readProposalOutline(page: Page) {
  await expect(getProposals(page)).toBeVisible();
  const rows = await getProposals(page).getByRole('listitem').allInnerTexts();
  return rows
    .map((row) => row.split('\n'))
    .flatMap((lines) => [lines[0], ...lines.at(-1).split(' · ')]);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { account: 'premium', path: '/guide' });
});

test('acceptance check 3: a suggested place at lat 10 is left out, with a note', async ({
  page,
}) => {
  const prompt = `Take me somewhere special ${randomUUID()}`;
  const output = {
    kind: 'plan',
    dayCount: 2,
    locations: [{ name: 'Barrington Tops', role: 'near' }],
    suggestedPlaces: [
      { name: 'Lost Lagoon', lat: 10, lng: 151.4 },
      { name: 'Polblue Camping Area', lat: -31.957, lng: 151.427 },
    ],
  };
  await page.request.post(`${API_URL}/dev/model/scripts`, {
    data: { prompt, replies: [{ content: JSON.stringify(output) }] },
    failOnStatusCode: true,
  });

  await sendMessage(page, prompt);

  await expect(getProposals(page)).toContainText('Polblue Campground');
  await expect(getProposals(page)).toContainText(/Left out 1 place that couldn.t be verified/);
  await expect(page.getByText('Lost Lagoon')).toBeHidden();
});

test('acceptance check 4: accepting a 3-day proposal opens the same stops', async ({ page }) => {
  await sendMessage(page, 'A long weekend from Gloucester to Scone, no lookouts');
  const outline = await readProposalOutline(page);

  await getButton(page, 'Accept').tap();
  await expandSheet(page);

  expect(outline.filter((name) => name.startsWith('Day '))).toHaveLength(3);
  await expectOutline(page, outline);
});

test('a question, its answer and a revision continue one conversation', async ({ page }) => {
  await sendMessage(page, 'Gloucester to Scone via Cobark Lookout');
  await getButton(page, 'A weekend').tap();
  await getButton(page, 'Revise').tap();

  await sendMessage(page, 'drop Cobark');

  await expect(getProposals(page)).toHaveCount(2);
  await expect(getProposals(page).filter({ hasText: 'Cobark Lookout' })).toHaveCount(1);
});

test('a discovered place can be added to a trip after a relaunch', async ({ page }) => {
  await getButton(page, 'Somewhere quiet in the Flinders').tap();
  await expect(page.getByText('Discovered').first()).toBeVisible();

  await page.reload();
  await getButton(page, 'Add to itinerary').first().tap();

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a reply can be reported', async ({ page }) => {
  await getButton(page, 'Where can I get diesel near Marree?').tap();

  await getButton(page, 'Report this reply').tap();
  await page.getByRole('radio', { name: 'Wrong or unsafe information' }).tap();
  const response = page.waitForResponse(
    (each) => each.url().endsWith('/reports') && each.request().method() === 'POST',
  );
  await getButton(page, 'Send report').tap();

  expect((await response).ok()).toBe(true);
});
