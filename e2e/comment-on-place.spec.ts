import { expect, test } from '@playwright/test';

import { API_URL } from '../playwright.config';
import { createAccount, openApp } from './support/accounts';
import { buildUniqueText, openDevice, seedComment, tapButton } from './support/community';
import { findPlace } from './support/itineraries';

test('acceptance check 10: three reports hide a comment', async ({ page, browser }) => {
  test.slow();
  const place = await findPlace(page, 'Ladies Well');
  const path = `/places/${place.id}`;
  const comment = await seedComment(page, place.id);
  await openApp(page, { path });

  for (let reportCount = 0; reportCount < 3; reportCount++) {
    await expect(page.getByText(comment.text)).toBeVisible();
    const reporter = await openDevice(browser, { account: 'free', path });
    await tapButton(reporter, `Options for ${comment.author.displayName}’s comment`);
    await tapButton(reporter, 'Report this comment');
    await reporter.getByRole('radio', { name: 'Spam or advertising' }).tap();
    await tapButton(reporter, 'Send report');
    await reporter.getByText('A moderator will take a look').waitFor();
    await reporter.close();
  }

  await expect(page.getByText(comment.text)).toBeHidden();
  const { headers } = await createAccount(page, 'moderator');
  const queue = await page.request.get(`${API_URL}/moderation/queue?limit=100`, { headers });
  expect((await queue.json()).items).toContainEqual(
    expect.objectContaining({ id: comment.id, status: 'hidden' }),
  );
});

test('a comment that fails to send keeps its text, and can be sent again', async ({ page }) => {
  const place = await findPlace(page, 'Ladies Well');
  const text = buildUniqueText('Water is low');
  await openApp(page, { account: 'free', path: `/places/${place.id}` });
  await tapButton(page, 'Add a comment');
  await page.getByRole('textbox', { name: 'Your comment' }).fill(text);
  await page.route(`${API_URL}/comments`, (route) => route.abort(), { times: 1 });

  await tapButton(page, 'Post comment');
  await expect(page.getByText('We couldn’t reach Saltbush')).toBeVisible();
  await tapButton(page, 'Post comment');
  await tapButton(page, 'Agree and post');

  await expect(page.getByLabel('Your comment')).toHaveCount(0);
  await expect(page.getByText(text)).toBeVisible();
});

test('blocking a user hides their comment until they are unblocked', async ({ page }) => {
  const place = await findPlace(page, 'Ladies Well');
  const path = `/places/${place.id}`;
  const { text, author } = await seedComment(page, place.id);
  await openApp(page, { account: 'free', path });

  await tapButton(page, `Options for ${author.displayName}’s comment`);
  await tapButton(page, `Block ${author.displayName}`);
  await tapButton(page, 'Block');
  await expect(page.getByText(text)).toBeHidden();

  await page.goto('/settings/blocked');
  await tapButton(page, `Unblock ${author.displayName}`);
  await page.getByText('You haven’t blocked anyone').waitFor();
  await page.goto(path);
  await expect(page.getByText(text)).toBeVisible();
});
