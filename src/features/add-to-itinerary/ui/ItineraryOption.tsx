import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { chooseCoverArt, countStops, type Itinerary } from '@/entities/itinerary';
import { formatCount, joinDetails } from '@/shared/lib';
import { Text, Thumbnail, Touchable } from '@/shared/ui';

type ItineraryOptionProps = PropsWithChildren<{ itinerary: Itinerary; onPress: () => void }>;

/** A pressable row for an itinerary. `children` trail the title. */
export function ItineraryOption({ itinerary, onPress, children }: ItineraryOptionProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-2.5 pl-2.5 pr-4">
      <Thumbnail {...chooseCoverArt(itinerary)} size={48} />
      <View className="flex-1 gap-0.5">
        <Text variant="card" numberOfLines={2}>
          {itinerary.title}
        </Text>
        <Text variant="label" color="textSecondary">
          {joinDetails(
            formatCount(itinerary.days.length, 'day'),
            formatCount(countStops(itinerary), 'stop'),
          )}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}
