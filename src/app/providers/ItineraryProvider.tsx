import type { PropsWithChildren, ReactNode } from 'react';

export function ItineraryProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
