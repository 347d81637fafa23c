import { randomUUID } from 'node:crypto';

import type { Itinerary } from '@/entities/itinerary';
import type { RemoteRecord, SyncApi } from '@/features/sync-itineraries/api/sync-api';
import { ApiError, type DeleteSavedItineraryParams, type ItineraryWrite } from '@/shared/api';

type Version = Pick<RemoteRecord, 'itinerary' | 'conflictOfId'> & { updatedAtMs: number };
type Row = Version & {
  revision: number;
  pastRevisions: number[];
  changeId?: string;
  sequences: Record<string, number>;
};
type Change = Omit<DeleteSavedItineraryParams, 'updatedAt'>;

const EMPTY_ROW = { itinerary: null, conflictOfId: null, updatedAtMs: 0, revision: 0 };

const clampTime = (updatedAt: string) => Math.min(Date.parse(updatedAt), Date.now());
const serialiseContent = ({ itinerary }: Version) => JSON.stringify({ ...itinerary, updatedAt: 0 });

/** One account's rows in memory, under the rules of `saltbush.itineraries.service`. */
export class FakeServer implements SyncApi {
  rows = new Map<string, Row>();
  onChange = () => {};

  listItineraries() {
    return [...this.rows.values()].flatMap((row) => row.itinerary ?? []);
  }

  async listRevisions() {
    return this.listItineraries().map(({ id }) => ({ id, revision: this.rows.get(id)!.revision }));
  }

  async getRecord(id: string, baseRevision = 0) {
    const row = this.rows.get(id);
    if (!row) throw new ApiError('itinerary_not_found', 'Not found.', 404);
    const { revision, pastRevisions, itinerary, conflictOfId } = row;
    const isBaseRevisionLost = ![0, revision, ...pastRevisions].includes(baseRevision);
    return { revision, itinerary, conflictOfId, isBaseRevisionLost };
  }

  async putRecord(id: string, { itinerary, conflictOfId = null, ...change }: ItineraryWrite) {
    const updatedAtMs = clampTime(itinerary.updatedAt);
    const version = { itinerary: itinerary as Itinerary, conflictOfId, updatedAtMs };
    return this.receiveChange(id, change, version);
  }

  async deleteRecord(id: string, { updatedAt, ...change }: DeleteSavedItineraryParams) {
    const version = { itinerary: null, conflictOfId: null, updatedAtMs: clampTime(updatedAt) };
    return this.receiveChange(id, change, version);
  }

  private receiveChange(id: string, change: Change, version: Version) {
    const row: Row = this.rows.get(id) ?? { ...EMPTY_ROW, pastRevisions: [], sequences: {} };
    this.rows.set(id, row);
    const receivedSequence = row.sequences[change.changeId] ?? -1;
    if (change.sequence > receivedSequence) {
      this.applyChange(id, row, change, version);
      row.sequences[change.changeId] = change.sequence;
      this.onChange();
    }
    const isCurrent = row.changeId === change.changeId && change.sequence >= receivedSequence;
    return { revision: row.revision, isCurrent };
  }

  private applyChange(id: string, row: Row, change: Change, incoming: Version) {
    const isSuccessor = change.baseRevision === row.revision || change.changeId === row.changeId;
    const isWinner = isSuccessor || incoming.updatedAtMs >= row.updatedAtMs;
    if (!isSuccessor && serialiseContent(row) !== serialiseContent(incoming)) {
      this.addConflictCopy(id, isWinner ? row : incoming);
    }
    if (!isWinner) return;
    Object.assign(row, incoming, {
      updatedAtMs: Math.max(row.updatedAtMs, incoming.updatedAtMs),
      changeId: change.changeId,
      revision: Math.max(row.revision + 1, Date.now()),
      pastRevisions: [...row.pastRevisions, row.revision],
    });
  }

  private addConflictCopy(conflictOfId: string, { itinerary, updatedAtMs }: Version) {
    if (!itinerary) return;
    const copy = { ...itinerary, id: randomUUID() };
    this.rows.set(copy.id, {
      itinerary: copy,
      conflictOfId,
      updatedAtMs,
      revision: 1,
      pastRevisions: [],
      sequences: {},
    });
  }
}
