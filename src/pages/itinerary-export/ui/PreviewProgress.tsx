import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, Skeleton, Text } from '@/shared/ui';

/** The outline of a cover page, under a bar that `fraction` (0 to 1) fills. */
export function PreviewProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  return (
    <View className="m-4 gap-4 rounded bg-surface p-4">
      <View className="gap-2">
        <Text aria-hidden weight="semibold">
          {label}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Skeleton className="h-44 rounded-thumbnail" />
      <Skeleton className="h-5 w-4/5 rounded-full" />
      <Skeleton className="h-3 w-2/5 rounded-full" />
      <Skeleton className="h-40 rounded-thumbnail" />
    </View>
  );
}
