import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, Text } from '@/shared/ui';

/** The outline of a cover page, under a bar that `fraction` (0 to 1) fills. */
export function PreviewProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="m-4 gap-4 rounded bg-surface p-4"
    >
      <View className="gap-2">
        <Text weight="semibold">{label}</Text>
        <View className="h-1.5 overflow-hidden rounded-full bg-border">
          <View
            className="h-full min-w-3 rounded-full bg-accent"
            style={{ width: `${percent}%` }}
          />
        </View>
      </View>
      <Skeleton className="h-44 rounded-thumbnail" />
      <Skeleton className="h-5 w-4/5 rounded-full" />
      <Skeleton className="h-3 w-2/5 rounded-full" />
      <Skeleton className="h-40 rounded-thumbnail" />
    </View>
  );
}
