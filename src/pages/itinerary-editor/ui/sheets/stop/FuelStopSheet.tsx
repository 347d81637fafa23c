import type { ReactNode } from 'react';

import { suggestFuelStop } from '@/entities/itinerary';
import { formatDistance } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { MenuSheet } from '@/shared/ui';
import { findFuelStop } from '@/widgets/route-overview';

import type { ItinerarySheetProps } from '../sheet-props';

type FuelStopSheetProps = ItinerarySheetProps & { placeId: string; dayIndex: number | null };

/** The actions of a fuel pin on the map. */
export function FuelStopSheet({
  isOpen,
  timeline,
  placeId,
  dayIndex,
  actions,
}: FuelStopSheetProps): ReactNode {
  const units = useUnits();
  const found = findFuelStop(timeline, placeId, dayIndex);
  if (!found) return null;
  const { fuelStop, legEnd, remainingKm } = found;
  const fix = suggestFuelStop(fuelStop, legEnd);
  return (
    <MenuSheet
      isOpen={isOpen}
      title={fuelStop.name}
      subtitle={`Fuel ${formatDistance(remainingKm, units)} before ${legEnd.stop.name}`}
      items={[
        {
          icon: 'plus',
          title: fix
            ? `Add to Day ${legEnd.dayIndex + 1}`
            : 'You pass this while driving the track',
          isDisabled: !fix,
          onPress: () => fix && actions.applyFix(fix),
        },
        {
          icon: 'information-outline',
          title: 'About this place',
          onPress: () => actions.openPlace(placeId),
        },
      ]}
      onClose={actions.closeSheet}
    />
  );
}
