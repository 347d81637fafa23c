import type { ReactNode } from 'react';

import { MIN_TOUCH_TARGET, SHADOWS, type ColorName } from '@/shared/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

const VARIANTS = {
  plain: { className: '', color: 'text' },
  tonal: { className: 'bg-surfaceVariant', color: 'text' },
  outline: { className: 'border border-outline bg-surface', color: 'text' },
  floating: { className: 'border border-floatingBorder bg-background', color: 'text' },
  primary: { className: 'bg-accent', color: 'onAccent' },
  success: { className: 'bg-secondaryContainer', color: 'secondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

type IconButtonProps = Omit<TouchableProps, 'children' | 'disabled' | 'onPress' | 'style'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** The visible diameter. The touch target is extended to the minimum. */
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 40,
  color,
  isDisabled = false,
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${VARIANTS[variant].className} ${isDisabled ? 'opacity-40' : ''} ${className}`}
      style={[{ width: size, height: size }, variant === 'floating' && SHADOWS.floating]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={color ?? VARIANTS[variant].color} />
    </Touchable>
  );
}
