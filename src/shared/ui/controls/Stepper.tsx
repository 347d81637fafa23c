import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

export type StepperProps = {
  /** Completes the button labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue,
  onChange,
}: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        variant="outline"
        size={36}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <View aria-live="polite">
        <Text variant="card" className="min-w-16 text-center">
          {formatValue(value)}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        variant="outline"
        size={36}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
