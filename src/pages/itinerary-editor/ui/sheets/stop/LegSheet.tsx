import type { ReactNode } from 'react';

import { formatTotals, snapshotFuelStop } from '@/entities/itinerary';
import { formatDistance, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Button, IconButton, ListGroup, ListRow, Notice, Sheet } from '@/shared/ui';
import { SurfaceBreakdown } from '@/widgets/route-overview';

import { WarningStrip } from '../../WarningStrip';
import type { StopSheetProps } from '../sheet-props';

export function LegSheet({
  isOpen,
  timeline,
  timelineDay,
  timelineStop,
  actions,
}: StopSheetProps): ReactNode {
  const units = useUnits();
  const { stop, leg, number, warnings } = timelineStop;
  if (!leg) return null;
  const origin = timeline.stops[number - 2]?.stop;
  const destination = { dayId: timelineDay.day.id, index: stop.order };
  const legWarnings = warnings.filter(({ target }) => target === 'leg');
  const isAwaitingRoute = leg.isApproximate && !warnings.some(({ kind }) => kind === 'noRoute');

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
          onFix={(fix) => {
            actions.closeSheet();
            actions.applyFix(fix);
          }}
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
        onPress={() => actions.openSheet({ kind: 'addStop', destination })}
      />
      {leg.fuelStops.length > 0 && (
        <ListGroup title="Fuel on this drive">
          {leg.fuelStops.map((fuelStop, index) => (
            <ListRow
              key={index}
              icon="gas-station-outline"
              title={fuelStop.name}
              subtitle={joinDetails(
                `After ${formatDistance(fuelStop.fromStart.distanceKm, units)}`,
                fuelStop.hasDiesel !== null && (fuelStop.hasDiesel ? 'Diesel' : 'No diesel'),
              )}
              trailing={
                <IconButton
                  icon="plus"
                  label={`Add ${fuelStop.name}`}
                  variant="outline"
                  size={36}
                  onPress={() => {
                    actions.closeSheet();
                    actions.addStop(snapshotFuelStop(fuelStop), destination);
                  }}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
