import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeFuelPlan, formatRouteDistance, type FuelGap } from '@/entities/itinerary';
import { formatDistance, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import type { ColorName } from '@/shared/theme';
import { Button, ListGroup, Notice, Sheet, Text, useTheme, type Tone } from '@/shared/ui';
import { WarningStrip } from '@/widgets/route-overview';

import type { ItinerarySheetProps } from '../sheet-props';

const STATUS_STYLES: Record<FuelGap['status'], { label: string; tone: Tone; color: ColorName }> = {
  withinRange: { label: 'Within range', tone: 'success', color: 'secondary' },
  unknown: { label: 'Not checked', tone: 'neutral', color: 'textSecondary' },
  fuelStopNeeded: { label: 'Needs a fuel stop', tone: 'warning', color: 'warning' },
  noFuel: { label: 'Carry extra', tone: 'error', color: 'error' },
};

const FUEL_WARNING_KINDS = ['fuelStopNeeded', 'noFuel', 'fuelUnknown'];

function FuelGapRow({ gap, usableRangeKm }: { gap: FuelGap; usableRangeKm: number }): ReactNode {
  const units = useUnits();
  const { colors } = useTheme();
  const { label, color } = STATUS_STYLES[gap.status];
  const rangePercent = Math.ceil((100 * gap.equivalentKm) / usableRangeKm);
  return (
    <View accessible className="gap-2 px-4 py-3">
      <View className="flex-row gap-3">
        <Text weight="medium" className="flex-1">{`${gap.from.name} to ${gap.to.name}`}</Text>
        <Text weight="semibold">{formatRouteDistance(gap, units)}</Text>
      </View>
      <View className="h-1.5 rounded-full bg-border">
        <View
          className="h-1.5 rounded-full"
          style={{ width: `${Math.min(100, rangePercent)}%`, backgroundColor: colors[color] }}
        />
      </View>
      <Text variant="caption" color={color}>
        {joinDetails(
          label,
          `${gap.isApproximate ? 'at least ' : ''}${rangePercent}% of your ${formatDistance(usableRangeKm, units)}`,
        )}
      </Text>
    </View>
  );
}

export function FuelPlanSheet({ isOpen, timeline, actions }: ItinerarySheetProps): ReactNode {
  const { fuelPlan, warnings } = timeline;
  const { title, detail } = describeFuelPlan(fuelPlan, useUnits());
  const gaps = fuelPlan.gaps.filter((gap) => gap.distanceKm >= 1);
  return (
    <Sheet isOpen={isOpen} title="Fuel plan" onClose={actions.closeSheet}>
      <Notice
        tone={STATUS_STYLES[fuelPlan.status].tone}
        icon="gas-station-outline"
        title={title}
        message={detail}
      />
      {warnings
        .filter(({ kind }) => FUEL_WARNING_KINDS.includes(kind))
        .map((warning) => (
          <WarningStrip
            key={warning.id}
            warning={warning}
            className="rounded-button"
            onFix={actions.applyFix}
          />
        ))}
      {gaps.length > 0 && (
        <ListGroup title="Between fills">
          {gaps.map((gap) => (
            <FuelGapRow key={gap.endKm} gap={gap} usableRangeKm={fuelPlan.usableRangeKm} />
          ))}
        </ListGroup>
      )}
      <Text variant="label" color="textSecondary" className="px-1">
        This assumes that you fill up at each of these. Remote outlets keep short hours and can run
        out, so ring ahead.
      </Text>
      <Button
        label="Change your vehicle’s range"
        icon="tune-variant"
        variant="outline"
        size="medium"
        onPress={actions.openSettings}
      />
    </Sheet>
  );
}
