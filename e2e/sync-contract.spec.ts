import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { syncApi, type SyncApi } from '@/features/sync-itineraries/api/sync-api';
import { setApiUrl, setSessionToken } from '@/shared/api';
import { FakeServer } from '@test/sync/fake-server';

import { assembleItinerary } from '../dev/gallery/fixtures/itineraries';
import { API_URL } from '../playwright.config';
import { createAccount } from './support/accounts';

const REQUESTS = fc.sample(
  fc.record({
    deviceIndex: fc.nat(2),
    sequence: fc.nat(3),
    revisionLag: fc.nat(2),
    minute: fc.nat(9),
    title: fc.constantFrom('A', 'B', 'C', null),
  }),
  { seed: 2027, numRuns: 80, unbiased: true },
);

/** Sends `REQUESTS`, of which a null title is a deletion. Returns the replies and the final titles. */
async function replayRequests(server: SyncApi, id: string) {
  const replies = [];
  const revisions = new Set([0]);
  for (const [index, { deviceIndex, sequence, revisionLag, minute, title }] of REQUESTS.entries()) {
    const changeId = `${id.slice(0, -2)}${Math.floor(index / 8)}${deviceIndex}`;
    const baseRevision = [...revisions].at(-1 - revisionLag) ?? 0;
    const change = { changeId, sequence, baseRevision };
    const updatedAt = new Date(Date.UTC(2025, 0, 1, 0, index + minute)).toISOString();
    const itinerary = title && assembleItinerary([[]], { id, title, updatedAt });
    const { revision, isCurrent } = itinerary
      ? await server.putRecord(id, { ...change, itinerary })
      : await server.deleteRecord(id, { ...change, updatedAt });
    // A revision depends on the clock, so only the number of revisions is comparable.
    replies.push({ revisionCount: revisions.add(revision).size, isCurrent });
  }
  const items = await server.listRevisions();
  const records = await Promise.all(items.map((item) => server.getRecord(item.id)));
  const titles = records.map((record) => `${record.conflictOfId} ${record.itinerary?.title}`);
  return { replies, titles: titles.sort() };
}

test('the simulation’s fake server resolves changes as the real one does', async ({ page }) => {
  setApiUrl(API_URL);
  setSessionToken((await createAccount(page, 'basic')).token);
  const id = randomUUID();

  expect(await replayRequests(new FakeServer(), id)).toEqual(await replayRequests(syncApi, id));
});
