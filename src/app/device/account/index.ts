import type { AppConfig } from '@/shared/config';
import type { AccountAdapters } from '@/shared/device';

export function createAccountAdapters(_config: AppConfig): AccountAdapters {
  return {};
}
