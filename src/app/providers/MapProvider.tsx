import type { PropsWithChildren, ReactNode } from 'react';

export function MapProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
