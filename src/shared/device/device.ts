import { createContext, use } from 'react';

import type { AccountAdapters } from './account-adapters';
import type { ExportAdapters } from './export-adapters';
import type { MapAdapters } from './map-adapters';
import type { PhotoPickerAdapters } from './photo-picker-adapters';
import type { StorageAdapters } from './storage-adapters';
import type { VoiceAdapters } from './voice-adapters';

/** The platform capabilities that an entry point hands to `<App>`. */
export type Device = AccountAdapters &
  ExportAdapters &
  MapAdapters &
  PhotoPickerAdapters &
  StorageAdapters &
  VoiceAdapters;

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice was called outside DeviceContext');
  return device;
}
