import type { AppConfig } from '@/shared/config';
import type { AccountAdapters } from '@/shared/device';

import { tokenStorage } from './token-storage';

export function createAccountAdapters(_config: AppConfig): AccountAdapters {
  return { tokenStorage };
}
