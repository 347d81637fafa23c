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
    while (this.isRunRequested && this.canRoute()) {
      this.isRunRequested = false;
      await this.routeDueLegs();
    }
    this.isRunning = false;
  }

  private canRoute(): boolean {
    return this.isStarted && this.debounceTimer === undefined;
  }

  private async routeDueLegs(): Promise<void> {
    const requests = this.listDueRequests();
    const legs = await this.fetchBatches(groupIntoBatches(requests));
    // Each cache update rebuilds the whole timeline and map, so all batches share one.
    this.cache.putLegs(legs);
    await this.cache.storeLegs(this.storedRequests.map(getKey));
    if (legs.size > 0) {
      this.retryTimer.reset();
      this.isRunRequested = true;
    } else if (requests.length > 0) {
      this.markPendingLegsApproximate();
      if (this.isStarted) this.retryTimer.scheduleRetry();
    }
  }

  private listDisplayedRequests(): LegRequest[] {
    return [...this.displayedRequests].flatMap(({ requests }) => requests);
  }

  private filterMissing(requests: LegRequest[]): LegRequest[] {
    return requests.filter((request) => needsRouting(request) && !this.cache.hasLeg(request.key));
  }

  /** Returns the missing displayed legs, else the missing stored legs, else those to refresh. */
  private listDueRequests(): LegRequest[] {
    const displayedRequests = this.listDisplayedRequests();
    for (const requests of [displayedRequests, this.storedRequests]) {
      const missingRequests = this.filterMissing(requests);
      if (missingRequests.length > 0) return missingRequests;
    }
    const outdatedRequests = displayedRequests.filter(({ key }) => {
      const leg = this.cache.getLeg(key);
      return leg && leg.dataVersion !== this.latestDataVersion && !this.answeredKeys.has(key);
    });
    // One leg is enough to learn whether the server's road data has changed.
    return this.latestDataVersion === null ? outdatedRequests.slice(0, 1) : outdatedRequests;
  }

  /** Returns early after a failed request, an edit or a request for another run. */
  private async fetchBatches(batches: LegBatch[]): Promise<Map<string, TimelineLeg>> {
    const legs = new Map<string, TimelineLeg>();
    for (let index = 0; index < batches.length; index += MAX_CONCURRENT_REQUEST_COUNT) {
      const concurrentBatches = batches.slice(index, index + MAX_CONCURRENT_REQUEST_COUNT);
      const results = await Promise.all(concurrentBatches.map((batch) => this.fetchBatch(batch)));
      for (const [key, leg] of results.flat()) legs.set(key, leg);
      const hasFailure = results.some((entries) => entries.length === 0);
      if (hasFailure || this.isRunRequested || !this.canRoute()) break;
    }
    return legs;
  }

  /** Returns the legs that got a final result, so that a failure replaces no cached leg. */
  private async fetchBatch(batch: LegBatch): Promise<[string, TimelineLeg][]> {
    const legs = await fetchLegs(batch).catch(() => []);
    const finalLegs = [...legs].filter(([, leg]) => !isUnrouted(leg));
    for (const [key, leg] of finalLegs) {
      this.answeredKeys.add(key);
      this.latestDataVersion = leg.dataVersion ?? this.latestDataVersion;
    }
    return finalLegs;
  }

  private markPendingLegsApproximate(): void {
    const requests = [...this.listDisplayedRequests(), ...this.storedRequests];
    const straightLegs = new Map<string, TimelineLeg>();
    for (const request of this.filterMissing(requests)) {
      if (this.cache.getLeg(request.key)) continue;
      straightLegs.set(request.key, buildStraightLeg(request, 'approximate'));
    }
    this.cache.putLegs(straightLegs);
  }
}
