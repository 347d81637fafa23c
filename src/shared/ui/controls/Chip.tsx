import type { ReactNode } from 'react';

import { SHADOWS } from '@/shared/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'onPress' | 'style'> & {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox, or the radio or tab that `role` names. */
  isSelected?: boolean;
  icon?: IconName;
  iconTint?: string;
  trailingIcon?: IconName;
  /** Adds a shadow, for a chip above a map. */
  isFloating?: boolean;
  isCompact?: boolean;
};

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconTint,
  trailingIcon,
  isFloating = false,
  isCompact = false,
  role = isSelected === undefined ? 'button' : 'checkbox',
  className = '',
  ...props
}: ChipProps): ReactNode {
  const color = isSelected ? 'onAccent' : 'text';
  const unselectedClassName = isFloating
    ? 'border-floatingBorder bg-background'
    : 'border-outline bg-surface';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      hitSlop={4}
      onPress={() => onPress()}
      className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border ${isCompact ? 'px-1' : 'px-3.5'} ${isSelected ? 'border-accent bg-accent' : unselectedClassName} ${className}`}
      style={isFloating && SHADOWS.floating}
      {...props}
    >
      {icon && (
        <Icon name={icon} size={17} color={color} tint={isSelected ? undefined : iconTint} />
      )}
      <Text variant="label" weight="semibold" color={color} className="shrink" numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}
