import type { ReactNode } from 'react';

export function OfflineMapSettings(): ReactNode {
  return null;
}
