import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Timeline } from '@/entities/itinerary';
import { SyncNotices } from '@/features/sync-itineraries';
import { formatCount } from '@/shared/lib';
import { Notice } from '@/shared/ui';

type ListNoticesProps = { timeline: Timeline; planNotes: string; isOffline: boolean };

export function ListNotices({ timeline, planNotes, isOffline }: ListNoticesProps): ReactNode {
  const { itinerary, unroutedLegCount, isRouting } = timeline;
  const unroutedLegs = formatCount(
    unroutedLegCount,
    'drive is a straight line',
    'drives are straight lines',
  );
  return (
    <View className="px-4">
      <SyncNotices itineraryId={itinerary.id} className="pt-2.5" />
      {unroutedLegCount > 0 && !isRouting && (
        <View className="pt-2.5">
          <Notice
            tone="neutral"
            icon="cloud-off-outline"
            message={`${unroutedLegs} until ${isOffline ? 'you have a signal' : 'Saltbush can be reached'}. The road will be longer.`}
          />
        </View>
      )}
      {planNotes !== '' && (
        <View className="pt-2.5">
          <Notice tone="neutral" message={planNotes} />
        </View>
      )}
    </View>
  );
}
