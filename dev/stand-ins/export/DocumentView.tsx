import type { ReactNode } from 'react';

import type { DocumentViewProps } from '@/shared/device';

export function DocumentView({ html, label }: DocumentViewProps): ReactNode {
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0 }}
    />
  );
}
