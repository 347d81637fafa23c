import type { ReactNode } from 'react';

import {
  chooseCoverArt,
  countStops,
  formatRouteDistance,
  useRouteTotals,
} from '@/entities/itinerary';
import { formatCount, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';

import type { FeaturedItinerary } from '../model/featured-itinerary';
import { HeroCard } from './HeroCard';

export function FeaturedItineraryCard({
  itinerary,
  badge,
  timing,
  onPress,
}: FeaturedItinerary & { onPress: () => void }): ReactNode {
  const units = useUnits();
  const totals = useRouteTotals(itinerary);
  const subtitle = joinDetails(
    timing,
    formatCount(countStops(itinerary), 'stop'),
    !totals.isRouting && totals.distanceKm > 0 && formatRouteDistance(totals, units),
  );
  return (
    <HeroCard
      cover={chooseCoverArt(itinerary)}
      title={itinerary.title}
      subtitle={subtitle}
      badge={badge}
      onPress={onPress}
    />
  );
}
