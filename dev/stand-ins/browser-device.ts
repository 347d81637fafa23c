import type { Device } from '@/shared/device';

import { browserAccountAdapters } from './account';
import { browserExportAdapters } from './export';
import { browserMapAdapters } from './map';
import { browserPhotoPickerAdapters } from './photo-picker';
import { browserStorageAdapters } from './storage';
import { browserVoiceAdapters } from './voice';

export const device: Device = {
  ...browserAccountAdapters,
  ...browserExportAdapters,
  ...browserMapAdapters,
  ...browserPhotoPickerAdapters,
  ...browserStorageAdapters,
  ...browserVoiceAdapters,
};
