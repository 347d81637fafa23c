import { randomUUID } from 'expo-crypto';

import { buildCopyTitle } from '../factories';
import type { Itinerary, ItineraryEdit } from '../itinerary';
import { assertCountLimits, assertItineraryCount, assertSizeLimit } from '../limits';
import type { ItineraryRecord } from './record';
import { RecordStore, type EditHistory, type RecordState } from './record-store';

const MAX_UNDO_STEP_COUNT = 100;

export const EMPTY_HISTORY: EditHistory = { past: [], future: [] };

function isListed(record: ItineraryRecord, { accountId }: RecordState): boolean {
  return record.ownerId === accountId && !record.isDeleted && record.conflictOfId === null;
}

export function selectRecord(state: RecordState, id: string): ItineraryRecord | null {
  const record = state.records[id];
  return record && isListed(record, state) ? record : null;
}

/** Returns the current account's records, most recently edited first. */
export function selectListedRecords(state: RecordState): ItineraryRecord[] {
  return Object.values(state.records)
    .filter((record) => isListed(record, state))
    .sort((a, b) => Date.parse(b.itinerary.updatedAt) - Date.parse(a.itinerary.updatedAt));
}

export function selectDraft(state: RecordState): Itinerary | null {
  return selectListedRecords(state).find((record) => record.isDraft)?.itinerary ?? null;
}

/** The user's actions on itineraries: ownership, drafts, edits with undo, and the upload queue. */
export class ItineraryStore extends RecordStore {
  /** Gives the anonymous draft to `accountId`, and saves its drafts when `canSave`. */
  setAccount(accountId: string | null, canSave: boolean): void {
    if (accountId !== null) {
      for (const record of [...this.listRecords(accountId), ...this.listRecords(null)]) {
        const ownedRecord = { ...record, ownerId: accountId };
        if (record.isDraft && canSave) this.commitChange({ ...ownedRecord, isDraft: false });
        else if (record.ownerId === null) this.putRecord(ownedRecord);
      }
    }
    this.state.setState({ accountId, canSave: canSave && accountId !== null });
  }

  /** For an account that cannot save, `itinerary` becomes a draft. */
  addItinerary(itinerary: Itinerary): void {
    const state = this.state.getState();
    assertCountLimits(itinerary);
    assertSizeLimit(itinerary);
    if (state.canSave) assertItineraryCount(selectListedRecords(state).length + 1);
    this.commitChange({
      itinerary,
      ownerId: state.accountId,
      isDraft: !state.canSave,
      isDeleted: false,
      conflictOfId: null,
      revision: 0,
      pendingChange: null,
    });
  }

  /** Applies `edit` as one undo step. An error that it throws leaves the itinerary unchanged. */
  editItinerary(id: string, edit: ItineraryEdit): void {
    const record = selectRecord(this.state.getState(), id);
    if (!record) return;
    const itinerary = edit(record.itinerary);
    if (itinerary === record.itinerary) return;
    assertSizeLimit(itinerary, record.itinerary);
    const past = [...this.getHistory(id).past, record.itinerary].slice(-MAX_UNDO_STEP_COUNT);
    this.commitChange({ ...record, itinerary }, { past, future: [] });
  }

  undoEdit(id: string): void {
    const record = selectRecord(this.state.getState(), id);
    const { past, future } = this.getHistory(id);
    const itinerary = past.at(-1);
    if (!record || !itinerary) return;
    const history = { past: past.slice(0, -1), future: [record.itinerary, ...future] };
    this.commitChange({ ...record, itinerary }, history);
  }

  redoEdit(id: string): void {
    const record = selectRecord(this.state.getState(), id);
    const { past, future } = this.getHistory(id);
    const [itinerary, ...remainingFuture] = future;
    if (!record || !itinerary) return;
    const history = { past: [...past, record.itinerary], future: remainingFuture };
    this.commitChange({ ...record, itinerary }, history);
  }

  /** Also discards a conflict copy. Returns a function that restores the itinerary. */
  deleteItinerary(id: string): () => void {
    const record = this.getRecord(id);
    if (!record) return () => {};
    if (record.isDraft) this.removeRecord(id);
    else this.commitChange({ ...record, isDeleted: true });
    return () => {
      const current = this.getRecord(id) ?? { ...record, pendingChange: null };
      this.commitChange({ ...current, isDeleted: false });
    };
  }

  /** Turns the losing version of a sync conflict into an ordinary itinerary. */
  keepConflictCopy(id: string): void {
    const record = this.getRecord(id);
    if (!record?.conflictOfId) return;
    const itinerary = { ...record.itinerary, title: buildCopyTitle(record.itinerary.title) };
    this.commitChange({ ...record, itinerary, conflictOfId: null });
  }

  /** Queues a record that the server has lost, with its `updatedAt` unchanged. */
  requeueRecord(id: string): void {
    const record = this.getRecord(id);
    if (!record) return;
    this.putRecord({ ...record, revision: 0, pendingChange: { id: randomUUID(), sequence: 0 } });
  }

  private getHistory(id: string): EditHistory {
    return this.state.getState().histories[id] ?? EMPTY_HISTORY;
  }

  /** Timestamps `record`, queues it for upload unless it is a draft, and stores it. */
  private commitChange(record: ItineraryRecord, history?: EditHistory): void {
    const nowMs = Date.now();
    const itinerary = { ...record.itinerary, updatedAt: new Date(nowMs).toISOString() };
    // A plain counter would reuse a number after a failed write and a relaunch, and the server
    // would then ignore the new edit as a repeat.
    const pendingChange = {
      id: record.pendingChange?.id ?? randomUUID(),
      sequence: Math.max((record.pendingChange?.sequence ?? 0) + 1, nowMs),
    };
    this.putRecord(
      { ...record, itinerary, pendingChange: record.isDraft ? null : pendingChange },
      history,
    );
  }
}
