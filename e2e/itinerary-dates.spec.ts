import { expect, test } from '@playwright/test';

import { getButton } from './support/editor';
import { openItinerary } from './support/itineraries';

for (const timezoneId of ['Australia/Perth', 'Australia/Sydney', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the phone’s time zone does not move a trip’s dates', async ({ page }) => {
      await openItinerary(
        page,
        { days: [[], [], []], startDate: '2027-10-02' },
        { account: 'basic' },
      );

      await expect(getButton(page, /^Day \d:/)).toContainText([
        'Sat 2 Oct',
        'Sun 3 Oct',
        'Mon 4 Oct',
      ]);
    });
  });
}
