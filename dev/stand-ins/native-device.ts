import { createDevice } from '@/app/device';
import type { Device } from '@/shared/device';

import { devConfig } from '../config';
import { fakeAccountAdapters } from './account';

export const device: Device = { ...createDevice(devConfig), ...fakeAccountAdapters };
