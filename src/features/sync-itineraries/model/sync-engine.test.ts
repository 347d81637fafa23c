import { RECORD_KEY_PREFIX, setTitle } from '@/entities/itinerary';
import { ApiError } from '@/shared/api';
import { buildItinerary } from '@test/itineraries';
import { FakeServer } from '@test/sync/fake-server';
import { advanceTime, deliverImmediately, TestDevice } from '@test/sync/test-device';

const ITINERARY = buildItinerary([['A']], { title: 'Original' });
const { id } = ITINERARY;

let server: FakeServer;
let first: TestDevice;
let second: TestDevice;

const failRequest = (status: number | null, code = 'refused') =>
  Promise.reject(new ApiError(code, 'Refused.', status));
const renameOn = (device: TestDevice, title: string) =>
  device.store.editItinerary(id, (current) => setTitle(current, title));
const listTitles = (device: TestDevice) =>
  device.listRecords().map(({ itinerary }) => itinerary.title);
const listServerTitles = () => server.listItineraries().map(({ title }) => title);

async function reconnectDevice(device: TestDevice) {
  device.transport = deliverImmediately;
  await device.engine?.syncNow();
  await advanceTime(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-05-14T10:00:00+10:00') });
  server = new FakeServer();
  [first, second] = [new TestDevice(server), new TestDevice(server)];
  first.store.addItinerary(ITINERARY);
  for (const device of [first, second]) {
    device.signIn();
    await advanceTime(0);
  }
});

afterEach(() => {
  jest.useRealTimers();
});

it('downloads an itinerary that another device saved', () => {
  expect(listTitles(second)).toEqual(['Original']);
});

it('uploads a burst of edits in one request', async () => {
  const putRecord = jest.spyOn(server, 'putRecord');

  ['One', 'Two', 'Three'].forEach((title) => renameOn(first, title));
  await advanceTime(2000);

  expect(putRecord).toHaveBeenCalledTimes(1);
  expect(listServerTitles()).toEqual(['Three']);
});

describe('when one device edits offline at 10:00 and another at 10:05', () => {
  beforeEach(async () => {
    first.transport = () => failRequest(null);
    renameOn(first, 'At 10:00');
    await advanceTime(5 * 60_000);
    renameOn(second, 'At 10:05');
    await advanceTime(2000);
    await reconnectDevice(first);
  });

  it('uses the later edit, and offers the earlier one as a copy', () => {
    expect(first.listRecords()).toMatchObject([
      { itinerary: { id, title: 'At 10:05' }, conflictOfId: null },
      { itinerary: { title: 'At 10:00' }, conflictOfId: id },
    ]);
  });

  it('syncs a kept copy as an ordinary itinerary', async () => {
    first.store.keepConflictCopy(first.listRecords()[1].itinerary.id);
    await advanceTime(2000);

    await reconnectDevice(second);

    expect(second.listRecords()[1]).toMatchObject({
      itinerary: { title: 'At 10:00 (copy)' },
      conflictOfId: null,
    });
  });

  it('does not let an undo revert the other device’s edit', () => {
    first.store.undoEdit(id);

    expect(first.store.getRecord(id)?.itinerary.title).toBe('At 10:05');
  });
});

it('uploads a queued edit after a relaunch', async () => {
  first.transport = () => failRequest(null);
  renameOn(first, 'Edited');
  await advanceTime(2000);

  await first.relaunch();
  await reconnectDevice(first);

  expect(listServerTitles()).toEqual(['Edited']);
});

it('retries with a growing delay', async () => {
  const attemptTimes: number[] = [];
  jest.spyOn(server, 'putRecord').mockImplementation(() => {
    attemptTimes.push(Date.now());
    return failRequest(503);
  });

  renameOn(first, 'Edited');
  await advanceTime(40_000);

  const delaysMs = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delaysMs.map((delayMs) => Math.ceil(Math.log2(delayMs / 1000)))).toEqual([1, 2, 3, 4]);
});

it.each([
  [401, 'unauthorised'],
  [403, 'forbidden'],
])('keeps the queue after a %d', async (status, expectedConnection) => {
  first.transport = () => failRequest(status);

  renameOn(first, 'Edited');
  await advanceTime(2000);

  expect(first.state.getState().connection).toBe(expectedConnection);
  expect(first.store.getRecord(id)?.pendingChange).not.toBeNull();
});

it('does not upload one account’s queue to another account', async () => {
  const otherAccountServer = new FakeServer();
  renameOn(first, 'Edited');

  first.signIn('another-account', otherAccountServer);
  await advanceTime(60_000);

  expect(otherAccountServer.listItineraries()).toEqual([]);
});

it('ignores a download that arrives after syncing has stopped', async () => {
  renameOn(first, 'Edited');
  await advanceTime(2000);
  jest.spyOn(server, 'getRecord').mockImplementationOnce(() => {
    second.pauseSync();
    return server.getRecord(id);
  });

  await reconnectDevice(second);

  expect(listTitles(second)).toEqual(['Original']);
});

it('deletes an itinerary on the other device', async () => {
  first.store.deleteItinerary(id);
  await advanceTime(2000);

  await reconnectDevice(second);

  expect([listTitles(first), listTitles(second)]).toEqual([[], []]);
});

it('uploads an itinerary again when the server has lost it', async () => {
  server.rows.clear();

  await reconnectDevice(first);
  await advanceTime(2000);

  expect(listServerTitles()).toEqual(['Original']);
});

it('keeps an edit that a server restore erased, when another device edits first', async () => {
  const backup = structuredClone([...server.rows]);
  renameOn(first, 'Before the restore');
  await advanceTime(2000);
  server.rows = new Map(backup);
  for (const title of ['After', 'After the restore']) {
    renameOn(second, title);
    await advanceTime(2000);
  }

  await reconnectDevice(first);
  await advanceTime(2000);

  expect(listTitles(first)).toEqual(['After the restore', 'Before the restore']);
});

it('downloads an itinerary again after its row was quarantined', async () => {
  first.storage.rows.set(RECORD_KEY_PREFIX + id, '{');

  await first.relaunch();
  await advanceTime(0);

  expect(listTitles(first)).toEqual(['Original']);
});

it('records a refused change and uploads the others', async () => {
  jest
    .spyOn(server, 'putRecord')
    .mockImplementationOnce(() => failRequest(413, 'itinerary_too_large'));

  renameOn(first, 'Too large');
  first.store.addItinerary({ ...ITINERARY, id: 'other', title: 'Other' });
  await advanceTime(2000);

  expect(first.state.getState().rejections[id]?.message).toBe('Refused.');
  expect(listServerTitles()).toEqual(['Original', 'Other']);
});
