import type { MapAdapters } from '@/shared/device';

import { browserMapFiles } from './browser-map-files';
import { MapFrame } from './MapFrame';

export const browserMapAdapters: MapAdapters = { MapWebView: MapFrame, mapFiles: browserMapFiles };
