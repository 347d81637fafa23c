import type { MapAdapters } from '@/shared/device';

import { mapFiles } from './map-files';
import { MapWebView } from './MapWebView';

export const mapAdapters: MapAdapters = { MapWebView, mapFiles };
