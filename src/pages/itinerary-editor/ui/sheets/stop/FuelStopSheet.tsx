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
  const distance = formatDistance(remainingKm, units);
  const addItem = fix && {
    icon: 'plus' as const,
    title: `Add to Day ${legEnd.dayIndex + 1}`,
    onPress: () => actions.applyFix(fix),
  };
  return (
    <MenuSheet
      isOpen={isOpen}
      title={fuelStop.name}
      subtitle={
        fix
          ? `Fuel ${distance} before ${legEnd.stop.name}`
          : `You pass this fuel ${distance} before the end of ${legEnd.stop.name}`
      }
      items={[
        ...(addItem ? [addItem] : []),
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
