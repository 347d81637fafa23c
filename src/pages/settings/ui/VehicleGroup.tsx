import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDistance, KM_PER_MILE, type Units } from '@/shared/lib';
import type { Vehicle } from '@/shared/preferences';
import { ListGroup, StepperRow, Text } from '@/shared/ui';

const RANGE_SCALES = {
  metric: { kmPerUnit: 1, min: 100, max: 3000, step: 50 },
  imperial: { kmPerUnit: KM_PER_MILE, min: 75, max: 1850, step: 25 },
};

type VehicleGroupProps = { vehicle: Vehicle; units: Units; onChange: (vehicle: Vehicle) => void };

export function VehicleGroup({ vehicle, units, onChange }: VehicleGroupProps): ReactNode {
  const { kmPerUnit, ...rangeScale } = RANGE_SCALES[units];

  function changeRange(range: number): void {
    // A range that was set in the other unit lies between two steps.
    const roundedRange = Math.round(range / rangeScale.step) * rangeScale.step;
    onChange({ ...vehicle, fuelRangeKm: roundedRange * kmPerUnit });
  }

  return (
    <View className="gap-2">
      <ListGroup title="Vehicle">
        <StepperRow
          {...rangeScale}
          icon="gas-station-outline"
          title="Fuel range"
          label="fuel range"
          value={Math.round(vehicle.fuelRangeKm / kmPerUnit)}
          formatValue={(range) => formatDistance(range * kmPerUnit, units)}
          onChange={changeRange}
        />
        <StepperRow
          icon="gauge-low"
          title="Reserve"
          label="fuel reserve"
          value={vehicle.fuelReservePercent}
          min={0}
          max={50}
          step={5}
          formatValue={(percent) => `${percent}%`}
          onChange={(fuelReservePercent) => onChange({ ...vehicle, fuelReservePercent })}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" className="px-1">
        Enter your range on bitumen, with full tanks and jerry cans. We allow for dirt, and warn you
        when a stretch with no fuel would use your reserve.
      </Text>
    </View>
  );
}
