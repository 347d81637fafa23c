import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MAX_BAR_FONT_SCALE } from '../theme/FontScaleLimit';

type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-button bg-surfaceVariant p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            className={`min-h-[38px] flex-1 flex-row items-center justify-center gap-1.5 rounded-thumbnail border px-1 ${isSelected ? 'border-outline bg-background' : 'border-transparent'}`}
          >
            {option.icon && <Icon name={option.icon} size={17} color={color} />}
            <Text
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
