import type { MapAdapters } from '@/shared/device';

export const browserMapAdapters: MapAdapters = {};
