import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { parseRecord, RECORD_KEY_PREFIX, serialiseRecord, type ItineraryRecord } from './record';

const QUARANTINE_KEY_PREFIX = 'saltbush:quarantined-itinerary:';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'
>;

export type LoadResult = {
  records: Record<string, ItineraryRecord>;
  /** The corrupt rows that this load moved aside. */
  quarantinedCount: number;
  /** The itineraries whose rows could be neither read nor moved aside. They are never written. */
  unreadableIds: string[];
};

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Reads each row separately, so that one failure affects no other row. */
export async function loadRecords(storage: KeyValueStorage): Promise<LoadResult> {
  const result: LoadResult = { records: {}, quarantinedCount: 0, unreadableIds: [] };

  async function loadRecord(key: string): Promise<void> {
    const id = key.slice(RECORD_KEY_PREFIX.length);
    try {
      const row = (await storage.getItem(key)) ?? '';
      const record = parseRecord(row);
      if (record?.itinerary.id === id) {
        result.records[id] = record;
        return;
      }
      await storage.setItem(`${QUARANTINE_KEY_PREFIX}${id}:${Date.now()}`, row);
      await storage.removeItem(key);
      result.quarantinedCount += 1;
    } catch {
      result.unreadableIds.push(id);
    }
  }

  await Promise.all((await listKeys(storage, RECORD_KEY_PREFIX)).map(loadRecord));
  return result;
}

/** Removes the row when `record` is undefined. */
export function writeRecord(
  storage: KeyValueStorage,
  id: string,
  record: ItineraryRecord | undefined,
): Promise<void> {
  const key = RECORD_KEY_PREFIX + id;
  return record ? storage.setItem(key, serialiseRecord(record)) : storage.removeItem(key);
}

export async function removeQuarantinedRows(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<void> {
  for (const key of await listKeys(storage, QUARANTINE_KEY_PREFIX)) {
    // A quarantined row cannot be parsed, so its owner is found by a text search.
    if ((await storage.getItem(key))?.includes(ownerId)) await storage.removeItem(key);
  }
}
