import { computeRoute } from '@/shared/api';

import { isSamePosition, type LegRequest } from '../model/legs/leg-requests';
import type { TimelineLeg } from '../model/timeline/timeline';

/** Small enough that a reply arrives within the request timeout on a weak connection. */
const MAX_BATCH_LEG_COUNT = 20;

/** Legs that one route request covers: each starts where the previous one ends. */
export type LegBatch = [LegRequest, ...LegRequest[]];

/** Groups `requests` into batches, in order, and drops repeated keys. */
export function groupIntoBatches(requests: LegRequest[]): LegBatch[] {
  const batches: LegBatch[] = [];
  for (const request of new Map(requests.map((item) => [item.key, item])).values()) {
    const batch = batches.at(-1);
    const previous = batch?.at(-1);
    const isContinuous =
      previous?.roadPreference === request.roadPreference &&
      isSamePosition(previous.end, request.start);
    if (batch && isContinuous && batch.length < MAX_BATCH_LEG_COUNT) batch.push(request);
    else batches.push([request]);
  }
  return batches;
}

/** Returns the legs of `batch` by key. */
export async function fetchLegs(batch: LegBatch): Promise<Map<string, TimelineLeg>> {
  const [{ start, roadPreference }] = batch;
  const waypoints = [start, ...batch.map(({ end }) => end)];
  const { legs, dataVersion } = await computeRoute({ waypoints, roadPreference });
  return new Map(
    batch.map(({ key }, index) => {
      const leg = legs[index];
      if (!leg) throw new Error(`legs.length=${legs.length} for batch.length=${batch.length}`);
      return [key, { ...leg, dataVersion, status: leg.isApproximate ? 'approximate' : 'routed' }];
    }),
  );
}
