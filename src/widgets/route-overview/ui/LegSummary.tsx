import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTotals, type TimelineLeg } from '@/entities/itinerary';
import { formatDistance, type Units } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Icon, Skeleton, Text } from '@/shared/ui';

import { summariseSurface } from '../lib/summarise-surface';
import { listSurfaceShares } from '../model/surfaces';
import { SurfaceBar } from './SurfaceBar';

function describeSurface(leg: TimelineLeg, units: Units): string {
  if (leg.isApproximate) return 'Straight line';
  if (leg.distanceKm === 0) return 'Same spot';
  const surface = summariseSurface(leg, units);
  if (leg.trackKm < 1) return surface;
  const track = `${formatDistance(leg.trackKm, units)} 4WD track`;
  return leg.distanceKm - leg.unsealedKm < 1 ? track : `${surface}\n${track}`;
}

/** One line with a leg's distance, drive time and surfaces. */
export function LegSummary({ leg }: { leg: TimelineLeg }): ReactNode {
  const units = useUnits();
  const shares = listSurfaceShares(leg);
  return (
    <View className="min-h-[34px] flex-row items-center gap-1.5 py-1.5 pl-2">
      <Icon name={leg.ferryKm > 0 ? 'ferry' : 'car-estate'} size={17} color="textSecondary" />
      <Text variant="caption" weight="medium" className="max-w-[55%]">
        {formatTotals(leg, units)}
      </Text>
      {leg.status === 'pending' ? (
        <Skeleton className="ml-auto h-2 w-[92px] rounded-full" />
      ) : (
        <Text variant="caption" color="textSecondary" className="ml-auto shrink text-right">
          {describeSurface(leg, units)}
        </Text>
      )}
      {shares.length > 0 && <SurfaceBar shares={shares} className="min-w-7 max-w-[60px] flex-1" />}
    </View>
  );
}
