import { ACCOUNT_ID, buildItinerary, buildTestStop, createMemoryStorage } from '@test/itineraries';

import { setTitle } from '../edits/itinerary-edits';
import { ItineraryStore, selectListedRecords } from './itinerary-store';
import { RECORD_KEY_PREFIX } from './record';

const ITINERARY = buildItinerary([['A', 'B']], { title: 'Original' });
const { id } = ITINERARY;

let storage: ReturnType<typeof createMemoryStorage>;
let store: ItineraryStore;

async function relaunchStore() {
  await store.waitForWrites();
  store = new ItineraryStore(storage);
  await store.loadRecords();
}

const renameItinerary = (title: string) =>
  store.editItinerary(id, (current) => setTitle(current, title));
const listTitles = () =>
  selectListedRecords(store.state.getState()).map(({ itinerary }) => itinerary.title);

beforeEach(async () => {
  storage = createMemoryStorage();
  store = new ItineraryStore(storage);
  store.addItinerary(ITINERARY);
  await store.waitForWrites();
});

describe('persistence', () => {
  it('keeps an edit across a relaunch', async () => {
    renameItinerary('Edited');

    await relaunchStore();

    expect(listTitles()).toEqual(['Edited']);
  });

  it('writes only the edited itinerary’s row', async () => {
    store.addItinerary({ ...ITINERARY, id: 'other' });
    await store.waitForWrites();
    const setItem = jest.spyOn(storage, 'setItem');

    renameItinerary('Edited');
    await store.waitForWrites();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([RECORD_KEY_PREFIX + id]);
  });

  it.each(['{"version":1,"rec', '{"version":1,"record":{}}', '{"version":99}'])(
    'quarantines the row %s and loads the others',
    async (row) => {
      storage.rows.set(`${RECORD_KEY_PREFIX}corrupt`, row);

      await relaunchStore();

      expect(listTitles()).toEqual(['Original']);
      expect([...storage.rows].filter(([, value]) => value === row)).toEqual([
        [expect.stringContaining('quarantined'), row],
      ]);
    },
  );

  it('leaves a corrupt row untouched when it cannot be copied', async () => {
    storage.rows.set(`${RECORD_KEY_PREFIX}corrupt`, '{');
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await relaunchStore();

    expect(storage.rows.get(`${RECORD_KEY_PREFIX}corrupt`)).toBe('{');
    expect(store.state.getState().unreadableIds).toEqual(['corrupt']);
  });

  describe('after a failed write', () => {
    beforeEach(async () => {
      jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
      renameItinerary('Edited');
      await store.waitForWrites();
    });

    it('reports the failure and keeps the edit in memory', () => {
      expect(store.state.getState().failedWriteIds).toEqual([id]);
      expect(listTitles()).toEqual(['Edited']);
    });

    it('stores the edit on a retry', async () => {
      store.retryFailedWrites();

      await relaunchStore();

      expect(listTitles()).toEqual(['Edited']);
    });
  });
});

describe('editing', () => {
  it('adds no undo step for an edit that changes nothing', () => {
    renameItinerary('Edited');
    renameItinerary('Edited');

    store.undoEdit(id);

    expect(listTitles()).toEqual(['Original']);
  });

  it('discards the redo steps on a new edit', () => {
    renameItinerary('First');
    store.undoEdit(id);
    renameItinerary('Second');

    store.redoEdit(id);

    expect(listTitles()).toEqual(['Second']);
  });

  it('refuses an edit past 1.5 MB of UTF-8 and keeps the itinerary', () => {
    const note = '露'.repeat(2000);
    const stops = Array.from({ length: 250 }, (_, index) => buildTestStop(`${index}`, { note }));

    expect(() => store.editItinerary(id, () => buildItinerary([stops]))).toThrow('1.5 MB');
    expect(listTitles()).toEqual(['Original']);
  });

  it('restores a deleted itinerary', () => {
    const restoreItinerary = store.deleteItinerary(id);

    restoreItinerary();

    expect(listTitles()).toEqual(['Original']);
  });
});

describe('ownership', () => {
  it('keeps the anonymous draft as a draft of a free account that signs in', () => {
    store.setAccount(ACCOUNT_ID, false);

    expect(store.getRecord(id)).toMatchObject({
      ownerId: ACCOUNT_ID,
      isDraft: true,
      pendingChange: null,
    });
  });

  it('saves and queues the draft when the account subscribes', () => {
    store.setAccount(ACCOUNT_ID, true);

    expect(store.getRecord(id)).toMatchObject({ isDraft: false, pendingChange: expect.anything() });
  });

  it('keeps a saved itinerary editable after a lapse', () => {
    store.setAccount(ACCOUNT_ID, true);
    store.setAccount(ACCOUNT_ID, false);

    renameItinerary('Edited');

    expect(store.getRecord(id)).toMatchObject({ isDraft: false, itinerary: { title: 'Edited' } });
  });

  it.each([null, 'another-account'])('hides an account’s itineraries from %s', (accountId) => {
    store.setAccount(ACCOUNT_ID, true);

    store.setAccount(accountId, true);

    expect(listTitles()).toEqual([]);
  });

  it('shows an account’s itineraries again when it returns', () => {
    store.setAccount(ACCOUNT_ID, true);
    store.setAccount('another-account', true);

    store.setAccount(ACCOUNT_ID, true);

    expect(listTitles()).toEqual(['Original']);
  });
});
