import type { ExportAdapters } from '@/shared/device';

export const exportAdapters: ExportAdapters = {};
