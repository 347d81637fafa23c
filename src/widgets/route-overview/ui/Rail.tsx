import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type RailProps = PropsWithChildren<{ hasLineAbove: boolean; hasLineBelow: boolean }>;

/** The column left of a stop card: its number, and the line that joins it to the adjacent stops. */
export function Rail({ hasLineAbove, hasLineBelow, children }: RailProps): ReactNode {
  return (
    <View className="w-6 items-center gap-1">
      <View className={`h-[21px] w-0.5 ${hasLineAbove ? 'bg-border' : 'bg-background'}`} />
      {children}
      {hasLineBelow && <View className="w-0.5 flex-1 bg-border" />}
    </View>
  );
}
