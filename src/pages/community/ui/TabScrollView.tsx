import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useTabBarInset } from '@/shared/ui';

export function TabScrollView({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView contentContainerStyle={{ gap: 14, paddingHorizontal: 16, paddingBottom }}>
      {children}
    </ScrollView>
  );
}
