import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTotals, type TimelineLeg } from '@/entities/itinerary';
import { useUnits } from '@/shared/preferences';
import { Icon, Skeleton, Text } from '@/shared/ui';

import { describeLegSurface } from '../lib/summarise-surface';
import { listSurfaceShares } from '../model/surfaces';
import { SurfaceBar } from './SurfaceBar';

/** A leg's distance, drive time and surfaces. The surfaces wrap as a whole when space is short. */
export function LegSummary({ leg }: { leg: TimelineLeg }): ReactNode {
  const units = useUnits();
  const shares = listSurfaceShares(leg);
  return (
    <View className="min-h-[34px] flex-row items-center gap-1.5 py-1.5 pl-2">
      <Icon name={leg.ferryKm > 0 ? 'ferry' : 'car-estate'} size={17} color="textSecondary" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1.5">
        <Text variant="caption" weight="medium">
          {formatTotals(leg, units)}
        </Text>
        {leg.status === 'pending' ? (
          <Skeleton className="h-2 w-[92px] rounded-full" />
        ) : (
          <View className="shrink flex-row items-center gap-1.5">
            <Text variant="caption" color="textSecondary" className="shrink">
              {describeLegSurface(leg, units)}
            </Text>
            {shares.length > 0 && <SurfaceBar shares={shares} className="w-9" />}
          </View>
        )}
      </View>
    </View>
  );
}
