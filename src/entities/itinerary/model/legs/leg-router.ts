import { RetryTimer } from '@/shared/retry';

import { fetchLegs, groupIntoBatches, type LegBatch } from '../../api/fetch-legs';
import type { TimelineLeg } from '../timeline/timeline';
import type { LegCache } from './leg-cache';
import { buildStraightLeg, isUnrouted, needsRouting, type LegRequest } from './leg-requests';

const EDIT_DEBOUNCE_MS = 1000;
const MAX_CONCURRENT_REQUEST_COUNT = 4;

const getKey = (request: LegRequest): string => request.key;

/** Routes the missing legs of displayed and stored itineraries, and retries with backoff. */
export class LegRouter {
  private readonly displayedRequests = new Set<{ requests: LegRequest[] }>();
  private storedRequests: LegRequest[] = [];
  /** The keys that the server has answered since `start`, which need no refresh. */
  private readonly answeredKeys = new Set<string>();
  private latestDataVersion: string | null = null;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly retryTimer = new RetryTimer(() => void this.routeNow());
  private isStarted = false;
  private isRunning = false;
  private isRunRequested = false;

  constructor(private readonly cache: LegCache) {}

  start(): void {
    this.isStarted = true;
    this.latestDataVersion = null;
    this.answeredKeys.clear();
    void this.routeNow();
  }

  stop(): void {
    this.isStarted = false;
    this.retryTimer.reset();
    clearTimeout(this.debounceTimer);
    this.debounceTimer = undefined;
  }

  /** Keeps the legs of `requests` loaded and routed. Returns the unsubscriber. */
  watchLegs(requests: LegRequest[]): () => void {
    const subscription = { requests };
    this.displayedRequests.add(subscription);
    void this.cache.loadLegs(requests.map(getKey)).then(() => this.routeNow());
    return () => this.displayedRequests.delete(subscription);
  }

  /** Sets the legs to keep on disk. After an edit, routing waits for the debounce. */
  setStoredRequests(requests: LegRequest[], { isEdit }: { isEdit: boolean }): void {
    this.storedRequests = requests;
    if (!isEdit) {
      void this.routeNow();
      return;
    }
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => {
      this.debounceTimer = undefined;
      void this.routeNow();
    }, EDIT_DEBOUNCE_MS);
  }

  async routeNow(): Promise<void> {
    this.isRunRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.isRunRequested && this.isStarted && this.debounceTimer === undefined) {
      this.isRunRequested = false;
      await this.routeNextBatches();
    }
    this.isRunning = false;
  }

  private async routeNextBatches(): Promise<void> {
    const batches = groupIntoBatches(this.listDueRequests()).slice(0, MAX_CONCURRENT_REQUEST_COUNT);
    const routedCounts = await Promise.all(batches.map((batch) => this.routeBatch(batch)));
    await this.cache.storeLegs(this.storedRequests.map(getKey));
    if (routedCounts.some((routedCount) => routedCount > 0)) {
      this.retryTimer.reset();
      this.isRunRequested = true;
    } else if (batches.length > 0) {
      this.markPendingLegsApproximate();
      if (this.isStarted) this.retryTimer.scheduleRetry();
    }
  }

  private listDisplayedRequests(): LegRequest[] {
    return [...this.displayedRequests].flatMap(({ requests }) => requests);
  }

  /** Returns the missing legs, displayed ones first, or else the displayed legs to refresh. */
  private listDueRequests(): LegRequest[] {
    const displayedRequests = this.listDisplayedRequests();
    const missingRequests = [...displayedRequests, ...this.storedRequests].filter(
      (request) => needsRouting(request) && !this.cache.hasLeg(request.key),
    );
    if (missingRequests.length > 0) return missingRequests;
    const outdatedRequests = displayedRequests.filter(({ key }) => {
      const leg = this.cache.getLeg(key);
      return leg && leg.dataVersion !== this.latestDataVersion && !this.answeredKeys.has(key);
    });
    // One leg is enough to learn whether the server's road data has changed.
    return this.latestDataVersion === null ? outdatedRequests.slice(0, 1) : outdatedRequests;
  }

  /** Returns the number of legs that got a final result. A failure replaces no cached leg. */
  private async routeBatch(batch: LegBatch): Promise<number> {
    const legs = await fetchLegs(batch).catch(() => new Map<string, TimelineLeg>());
    const finalLegs = new Map([...legs].filter(([, leg]) => !isUnrouted(leg)));
    for (const [key, leg] of finalLegs) {
      this.answeredKeys.add(key);
      this.latestDataVersion = leg.dataVersion ?? this.latestDataVersion;
    }
    this.cache.putLegs(finalLegs);
    return finalLegs.size;
  }

  private markPendingLegsApproximate(): void {
    const straightLegs = new Map<string, TimelineLeg>();
    for (const request of this.listDueRequests()) {
      if (this.cache.getLeg(request.key)) continue;
      straightLegs.set(request.key, buildStraightLeg(request, 'approximate'));
    }
    this.cache.putLegs(straightLegs);
  }
}
