import type { AppConfig } from '@/shared/config';
import type { Device } from '@/shared/device';

import { createAccountAdapters } from './account';
import { exportAdapters } from './export';
import { mapAdapters } from './map';
import { photoPickerAdapters } from './photo-picker';
import { storageAdapters } from './storage';
import { voiceAdapters } from './voice';

export function createDevice(config: AppConfig): Device {
  return {
    ...createAccountAdapters(config),
    ...exportAdapters,
    ...mapAdapters,
    ...photoPickerAdapters,
    ...storageAdapters,
    ...voiceAdapters,
  };
}
