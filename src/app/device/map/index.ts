import type { MapAdapters } from '@/shared/device';

export const mapAdapters: MapAdapters = {};
