import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Cover } from '@/shared/artwork';
import { Badge, Card, Text, Thumbnail, useHasLargeText } from '@/shared/ui';

const FANNED_COVERS: (Cover & { className: string })[] = [
  { landscape: 'tropical-north', category: 'swimming', className: '-rotate-12' },
  { landscape: 'red-centre', category: 'campsite', className: 'z-10 -mx-8 -mt-2' },
  { landscape: 'high-country', category: 'lookout', className: 'rotate-12' },
];

export function LockedHighlights({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card
      onPress={onUnlock}
      className={`mx-4 gap-4 py-3 pl-4 pr-3 ${hasLargeText ? 'pt-5' : 'flex-row items-center'}`}
    >
      <View className="flex-row items-center">
        {FANNED_COVERS.map(({ className, ...cover }) => (
          <View key={cover.category} className={`rounded-button bg-surface p-0.5 ${className}`}>
            <Thumbnail {...cover} size={52} />
          </View>
        ))}
      </View>
      <View className="shrink items-start gap-1.5">
        <Text weight="semibold">Trips and off-grid spots from other travellers</Text>
        <Badge label="Unlock with Premium" icon="lock-outline" tone="accent" />
      </View>
    </Card>
  );
}
