import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Itinerary } from '../itinerary';
import type { ItineraryRecord } from './record';
import {
  loadRecords,
  removeQuarantinedRows,
  writeRecord,
  type KeyValueStorage,
  type LoadResult,
} from './record-storage';

export type EditHistory = { past: Itinerary[]; future: Itinerary[] };

export type RecordState = LoadResult & {
  /** The account whose records are visible. Null for an anonymous user. */
  accountId: string | null;
  /** Whether the account's tier includes saving. */
  canSave: boolean;
  /** Kept in memory only. */
  histories: Record<string, EditHistory>;
  /** The records whose latest state is not on disk because the write failed. */
  failedWriteIds: string[];
};

/** Holds every record in memory, and writes each change through to its own storage row. */
export class RecordStore {
  readonly state: StoreApi<RecordState> = createStore<RecordState>(() => ({
    records: {},
    quarantinedCount: 0,
    unreadableIds: [],
    accountId: null,
    canSave: false,
    histories: {},
    failedWriteIds: [],
  }));

  private readonly queuedWriteIds = new Set<string>();
  private writeQueue = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadRecords(): Promise<void> {
    await this.waitForWrites();
    this.state.setState(await loadRecords(this.storage));
  }

  getRecord(id: string): ItineraryRecord | undefined {
    return this.state.getState().records[id];
  }

  listRecords(ownerId: string | null): ItineraryRecord[] {
    const records = Object.values(this.state.getState().records);
    return records.filter((record) => record.ownerId === ownerId);
  }

  /** Keeps the record's edit history unless `history` is given. */
  putRecord(record: ItineraryRecord, history?: EditHistory): void {
    const { id } = record.itinerary;
    this.queueWrite(id);
    this.state.setState(({ records, histories }) => ({
      records: { ...records, [id]: record },
      histories: history ? { ...histories, [id]: history } : histories,
    }));
  }

  removeRecord(id: string): void {
    const { [id]: _record, ...records } = this.state.getState().records;
    const { [id]: _history, ...histories } = this.state.getState().histories;
    this.queueWrite(id);
    this.state.setState({ records, histories });
  }

  async removeAccountRecords(ownerId: string): Promise<void> {
    this.listRecords(ownerId).forEach(({ itinerary }) => this.removeRecord(itinerary.id));
    await this.waitForWrites();
    await removeQuarantinedRows(this.storage, ownerId);
  }

  retryFailedWrites(): void {
    this.state.getState().failedWriteIds.forEach((id) => this.queueWrite(id));
  }

  /** Resolves when every write queued so far has succeeded or failed. */
  waitForWrites(): Promise<void> {
    return this.writeQueue;
  }

  /** Writes run one at a time, and each writes the record's state at the time that it starts. */
  private queueWrite(id: string): void {
    if (this.queuedWriteIds.has(id)) return;
    this.queuedWriteIds.add(id);
    this.writeQueue = this.writeQueue.then(async () => {
      this.queuedWriteIds.delete(id);
      try {
        await writeRecord(this.storage, id, this.getRecord(id));
        this.setWriteFailure(id, false);
      } catch {
        this.setWriteFailure(id, true);
      }
    });
  }

  private setWriteFailure(id: string, hasFailed: boolean): void {
    const { failedWriteIds } = this.state.getState();
    if (failedWriteIds.includes(id) === hasFailed) return;
    const otherIds = failedWriteIds.filter((failedId) => failedId !== id);
    this.state.setState({ failedWriteIds: hasFailed ? [...otherIds, id] : otherIds });
  }
}
