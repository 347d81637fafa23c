import type { ReactNode } from 'react';

import {
  formatTotals,
  suggestFuelStop,
  type TimelineStop,
  type WarningFix,
} from '@/entities/itinerary';
import type { LegFuelStop } from '@/shared/api';
import { formatDistance, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Button, IconButton, ListGroup, ListRow, Notice, Sheet } from '@/shared/ui';
import { SurfaceBreakdown, WarningStrip } from '@/widgets/route-overview';

import type { StopSheetProps } from '../sheet-props';

type FuelStopRowProps = {
  fuelStop: LegFuelStop;
  legEnd: TimelineStop;
  onAdd: (fix: WarningFix) => void;
};

function FuelStopRow({ fuelStop, legEnd, onAdd }: FuelStopRowProps): ReactNode {
  const units = useUnits();
  const { name, fromStart, hasDiesel } = fuelStop;
  const fix = suggestFuelStop(fuelStop, legEnd);
  return (
    <ListRow
      icon="gas-station-outline"
      title={name}
      subtitle={joinDetails(
        fromStart.distanceKm < 1
          ? 'At the start'
          : `After ${formatDistance(fromStart.distanceKm, units)}`,
        hasDiesel !== null && (hasDiesel ? 'Diesel' : 'No diesel'),
      )}
      trailing={
        fix && (
          <IconButton
            icon="plus"
            label={`Add ${name}`}
            variant="outline"
            size={36}
            onPress={() => onAdd(fix)}
          />
        )
      }
    />
  );
}

export function LegSheet({ isOpen, timeline, timelineStop, actions }: StopSheetProps): ReactNode {
  const units = useUnits();
  const { stop, leg, number, warnings } = timelineStop;
  if (!leg) return null;
  const origin = timeline.stops[number - 2]?.stop;
  const legWarnings = warnings.filter(({ target }) => target === 'leg');
  const isAwaitingRoute = leg.isApproximate && !warnings.some(({ kind }) => kind === 'noRoute');
  const fuelStops = leg.fuelStops.filter(
    ({ placeId }) => placeId !== origin?.placeId && placeId !== stop.placeId,
  );

  function applyFix(fix: WarningFix): void {
    actions.closeSheet();
    actions.applyFix(fix);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={formatTotals(leg, units)}
      subtitle={origin ? `${origin.name} to ${stop.name}` : stop.name}
      onClose={actions.closeSheet}
    >
      <SurfaceBreakdown totals={leg} />
      {isAwaitingRoute && (
        <Notice
          tone="neutral"
          message="This is a straight line, and the road will be longer. We’ll work out the drive as soon as we can reach Saltbush."
        />
      )}
      {legWarnings.map((warning) => (
        <WarningStrip
          key={warning.id}
          warning={warning}
          className="rounded-button"
          onFix={applyFix}
        />
      ))}
      {leg.roadNames.length > 0 && (
        <ListGroup>
          <ListRow
            icon="road-variant"
            title="Main roads"
            subtitle={leg.roadNames.join(', then ')}
          />
        </ListGroup>
      )}
      <Button
        label="Add a stop along the way"
        icon="plus"
        variant="tonal"
        onPress={() => actions.openSheet({ kind: 'addStopBefore', stopId: stop.id })}
      />
      {fuelStops.length > 0 && (
        <ListGroup title="Fuel on this drive">
          {fuelStops.map((fuelStop, index) => (
            <FuelStopRow key={index} fuelStop={fuelStop} legEnd={timelineStop} onAdd={applyFix} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
