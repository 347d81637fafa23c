import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RouteTotals } from '@/entities/itinerary';
import { formatDistance } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Text } from '@/shared/ui';

import { listSurfaceShares } from '../model/surfaces';
import { SurfaceBar } from './SurfaceBar';

/** A bar of the road surfaces in `totals`, with a legend of their distances. */
export function SurfaceBreakdown({ totals }: { totals: RouteTotals }): ReactNode {
  const units = useUnits();
  const shares = listSurfaceShares(totals);
  if (shares.length === 0) return null;
  const footnotes = [
    totals.trackKm > 0 && `Includes ${formatDistance(totals.trackKm, units)} of 4WD track.`,
    totals.unrecordedKm >= 1 && 'Where the surface isn’t recorded, expect dirt.',
    totals.isApproximate && 'Drives marked approx. aren’t counted.',
  ].filter(Boolean);

  return (
    <View className="gap-2.5">
      <SurfaceBar shares={shares} height={8} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {shares.map((share) => (
          <View key={share.label} className="flex-row items-center gap-1.5">
            <SurfaceBar shares={[share]} className="w-4" />
            <Text variant="label" color="textSecondary">
              {`${share.label} `}
              <Text variant="label" weight="semibold">
                {formatDistance(share.distanceKm, units)}
              </Text>
            </Text>
          </View>
        ))}
      </View>
      {footnotes.length > 0 && (
        <Text variant="label" color="textSecondary">
          {footnotes.join(' ')}
        </Text>
      )}
    </View>
  );
}
