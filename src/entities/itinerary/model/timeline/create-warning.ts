import type { RouteWarning, TimelineStop } from './timeline';

type WarningContent = Pick<RouteWarning, 'kind' | 'severity' | 'target' | 'title' | 'detail'> &
  Partial<Pick<RouteWarning, 'fix' | 'source'>>;

/** Returns a warning that is located at `entry`, or on the leg that ends there. */
export function createWarning(entry: TimelineStop, content: WarningContent): RouteWarning {
  return {
    id: [content.kind, entry.stop.id, content.title, content.detail].join('/'),
    dayIndex: entry.dayIndex,
    stopId: content.target === 'day' ? null : entry.stop.id,
    fix: null,
    source: null,
    ...content,
  };
}
