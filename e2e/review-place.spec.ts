import { expect, test } from '@playwright/test';

import { openApp } from './support/accounts';
import { tapButton } from './support/community';
import { findPlace } from './support/itineraries';

test('the rating follows a review as it is posted, edited and deleted', async ({ page }) => {
  const place = await findPlace(page, 'Bimbadeen Lookout');
  const account = await openApp(page, { account: 'basic', path: `/places/${place.id}` });
  const menuLabel = `Options for ${account?.user.displayName}’s review`;

  await page.getByRole('radio', { name: '4 stars' }).tap();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Vines as far as you can see.');
  await tapButton(page, 'Post review');
  await tapButton(page, 'Agree and post');
  await expect(page.getByLabel('4.0 stars from 1 review')).toBeVisible();

  await tapButton(page, menuLabel);
  await tapButton(page, 'Edit review');
  await page.getByRole('radio', { name: '2 stars' }).tap();
  await tapButton(page, 'Update review');
  await expect(page.getByLabel('2.0 stars from 1 review')).toBeVisible();

  await tapButton(page, menuLabel);
  await tapButton(page, 'Delete review');
  await tapButton(page, 'Delete');
  await expect(page.getByText('No reviews yet')).toBeVisible();
});

test('rating a place opens the paywall for a free user', async ({ page }) => {
  const place = await findPlace(page, 'Bimbadeen Lookout');
  await openApp(page, { account: 'free', path: `/places/${place.id}` });

  await page.getByRole('radio', { name: '5 stars' }).tap();

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});
