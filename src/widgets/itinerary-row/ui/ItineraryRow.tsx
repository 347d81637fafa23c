import type { ReactNode } from 'react';

import {
  chooseCoverArt,
  countStops,
  formatDateRange,
  formatRouteDistance,
  useRouteTotals,
  type Itinerary,
} from '@/entities/itinerary';
import { SyncStatusLabel } from '@/features/sync-itineraries';
import { formatCount, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Card, Icon, RowThumbnail, TitleBlock, Touchable } from '@/shared/ui';

type ItineraryRowProps = {
  itinerary: Itinerary;
  onPress: () => void;
  /** A separate control that replaces the chevron. */
  trailing?: ReactNode;
};

export function ItineraryRow({ itinerary, onPress, trailing }: ItineraryRowProps): ReactNode {
  const units = useUnits();
  const totals = useRouteTotals(itinerary);
  const details = joinDetails(
    formatDateRange(itinerary) ?? formatCount(itinerary.days.length, 'day'),
    countStops(itinerary) === 0
      ? 'No stops yet'
      : !totals.isRouting && formatRouteDistance(totals, units),
  );
  return (
    <Card className="flex-row items-center pr-1">
      <Touchable onPress={() => onPress()} className="flex-1 flex-row items-center gap-3 p-2.5">
        <RowThumbnail {...chooseCoverArt(itinerary)} />
        <TitleBlock title={itinerary.title} subtitle={details} numberOfLines={2}>
          <SyncStatusLabel itineraryId={itinerary.id} />
        </TitleBlock>
        {!trailing && <Icon name="chevron-right" color="textSecondary" />}
      </Touchable>
      {trailing}
    </Card>
  );
}
