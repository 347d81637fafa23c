import type { ReactNode } from 'react';

export function AccountSection(_props: { onClose: () => void }): ReactNode {
  return null;
}
