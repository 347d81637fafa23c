import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextFileStore } from '@/shared/device';

import type { TimelineLeg } from '../timeline/timeline';
import { parseLeg, serialiseLeg } from './leg-file';
import { isUnrouted } from './leg-requests';

type LegCacheState = {
  /** The legs in memory, by `LegRequest.key`. */
  legs: ReadonlyMap<string, TimelineLeg>;
  /** The keys of the legs on disk. */
  storedKeys: ReadonlySet<string>;
};

/** Keeps one file a leg, shared by every itinerary that drives it, and reads files on demand. */
export class LegCache {
  readonly state: StoreApi<LegCacheState> = createStore<LegCacheState>(() => ({
    legs: new Map(),
    storedKeys: new Set(),
  }));

  private files: TextFileStore | null = null;
  /** The leg objects that match their files. A refreshed leg is a new object, so it is rewritten. */
  private readonly storedLegs = new WeakSet<TimelineLeg>();

  async openFiles(files: TextFileStore): Promise<void> {
    this.files = files;
    const names = await files.listNames().catch(() => []);
    this.state.setState({ storedKeys: new Set(names) });
  }

  getLeg(key: string): TimelineLeg | undefined {
    return this.state.getState().legs.get(key);
  }

  /** True when the leg is on disk, or is in memory with a result that a retry cannot improve. */
  hasLeg(key: string): boolean {
    const leg = this.getLeg(key);
    return leg ? !isUnrouted(leg) : this.state.getState().storedKeys.has(key);
  }

  /** Reads the files of `keys` into memory. A corrupt file counts as missing, and is routed again. */
  async loadLegs(keys: string[]): Promise<void> {
    const { files } = this;
    const { legs, storedKeys } = this.state.getState();
    if (!files) return;
    const loadedLegs = new Map<string, TimelineLeg>();
    const unreadKeys = [...new Set(keys)].filter((key) => storedKeys.has(key) && !legs.has(key));
    await Promise.allSettled(
      unreadKeys.map(async (key) => loadedLegs.set(key, parseLeg(await files.readText(key)))),
    );
    this.removeStoredKeys(new Set(unreadKeys.filter((key) => !loadedLegs.has(key))));
    loadedLegs.forEach((leg) => this.storedLegs.add(leg));
    this.putLegs(loadedLegs);
  }

  putLegs(newLegs: ReadonlyMap<string, TimelineLeg>): void {
    if (newLegs.size === 0) return;
    this.state.setState(({ legs }) => ({ legs: new Map([...legs, ...newLegs]) }));
  }

  /** Writes each of `keys` that is routed and only in memory. The next call retries a failure. */
  async storeLegs(keys: string[]): Promise<void> {
    const { legs, storedKeys } = this.state.getState();
    const { files } = this;
    if (!files) return;
    const unwrittenLegs = new Map<string, TimelineLeg>();
    for (const key of keys) {
      const leg = legs.get(key);
      if (!leg || isUnrouted(leg)) continue;
      if (!storedKeys.has(key) || !this.storedLegs.has(leg)) unwrittenLegs.set(key, leg);
    }
    const writtenKeys: string[] = [];
    await Promise.allSettled(
      [...unwrittenLegs].map(async ([key, leg]) => {
        await files.writeText(key, serialiseLeg(leg));
        this.storedLegs.add(leg);
        writtenKeys.push(key);
      }),
    );
    if (writtenKeys.length === 0) return;
    this.state.setState((state) => ({
      storedKeys: new Set([...state.storedKeys, ...writtenKeys]),
    }));
  }

  async deleteUnusedFiles(usedKeys: ReadonlySet<string>): Promise<void> {
    const unusedKeys = [...this.state.getState().storedKeys].filter((key) => !usedKeys.has(key));
    this.removeStoredKeys(new Set(unusedKeys));
    await Promise.allSettled(unusedKeys.map((key) => this.files?.deleteFile(key)));
  }

  private removeStoredKeys(keys: ReadonlySet<string>): void {
    if (keys.size === 0) return;
    this.state.setState(({ storedKeys }) => ({
      storedKeys: new Set([...storedKeys].filter((key) => !keys.has(key))),
    }));
  }
}
