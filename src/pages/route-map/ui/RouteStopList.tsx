import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Stop, Timeline } from '@/entities/itinerary';
import { EmptyState } from '@/shared/ui';
import { SurfaceBreakdown } from '@/widgets/route-overview';

import { RouteStopRow } from './RouteStopRow';

type RouteStopListProps = Pick<Timeline, 'stops' | 'totals'> & {
  hasDayHeadings: boolean;
  onStopPress: (stop: Stop) => void;
};

export function RouteStopList({
  stops,
  totals,
  hasDayHeadings,
  onStopPress,
}: RouteStopListProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={stops}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item }) => (
        <RouteStopRow
          timelineStop={item}
          hasDayHeading={hasDayHeadings && item.stop.order === 0}
          onPress={() => onStopPress(item.stop)}
        />
      )}
      ListHeaderComponent={<SurfaceBreakdown totals={totals} />}
      ListEmptyComponent={
        <EmptyState title="No stops yet" message="Go back and add one to see the route." />
      }
      contentContainerStyle={{ padding: 16, paddingTop: 4, paddingBottom: insets.bottom + 16 }}
    />
  );
}
