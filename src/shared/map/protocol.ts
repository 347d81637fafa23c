import type { Coordinates } from '@/shared/api';
import type { ColorScheme } from '@/shared/theme';

import type { MapBounds, MapOverlay, MapPadding, MapViewport } from './overlay';

export const OVERVIEW_ARCHIVE_ID = 'overview';

/** Everything that the page draws from. */
export type PageState = Required<MapOverlay> & {
  colorScheme: ColorScheme;
  padding: MapPadding;
  isInteractive: boolean;
  isMotionReduced: boolean;
  detailedArchiveId: string | null;
  /** The page follows `bounds` until the user moves the map, and again once `key` changes. */
  focus: { bounds: MapBounds; key: string };
};

/** The first `setState` after `ready` holds every field, and later ones the changed fields. */
export type MessageToPage =
  | { type: 'setState'; changes: Partial<PageState> }
  | { type: 'showBounds'; bounds: MapBounds }
  | { type: 'bytesRead'; requestId: number; base64: string }
  | { type: 'readFailed'; requestId: number };

export type ReadRequest = { requestId: number; archiveId: string; offset: number; length: number };

export type MessageFromPage =
  | { type: 'ready' | 'painted' | 'failed' }
  | ({ type: 'readBytes' } & ReadRequest)
  | { type: 'pinPress'; pinId: string }
  | { type: 'press' | 'longPress'; position: Coordinates }
  | { type: 'viewportChange'; viewport: MapViewport };
