import type { ExportAdapters } from '@/shared/device';

export const browserExportAdapters: ExportAdapters = {};
