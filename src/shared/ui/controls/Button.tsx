import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '@/shared/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { MAX_BAR_FONT_SCALE } from '../theme/FontScaleLimit';
import { useTheme } from '../theme/use-theme';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  outline: { className: 'border border-outline bg-surface', color: 'text' },
  tonal: { className: 'bg-accentContainer', color: 'accent' },
  inverse: { className: 'bg-text', color: 'background' },
  destructive: { className: 'bg-error', color: 'background' },
  text: { className: '', color: 'accent' },
  disabled: { className: 'bg-border', color: 'textSecondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  large: { className: 'min-h-[52px] rounded-button px-3', textVariant: 'button', iconSize: 20 },
  medium: { className: 'min-h-11 rounded-button px-4', textVariant: 'card', iconSize: 19 },
  small: { className: 'min-h-9 rounded-full px-3.5', textVariant: 'label', iconSize: 16 },
} as const;

export type ButtonVariant = Exclude<keyof typeof VARIANTS, 'disabled'>;

type ButtonProps = Omit<TouchableProps, 'children' | 'disabled' | 'onPress'> & {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={size === 'small' ? 4 : 0}
      onPress={() => onPress()}
      className={`items-center justify-center py-1.5 ${variantClassName} ${sizeClassName} ${className}`}
      {...props}
    >
      <View
        className="max-w-full flex-row items-center gap-1.5"
        style={{ opacity: isLoading ? 0 : 1 }}
      >
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text
          variant={textVariant}
          weight="semibold"
          color={color}
          // Large buttons share a row, in which their labels must not wrap.
          maxFontSizeMultiplier={size === 'large' ? MAX_BAR_FONT_SCALE : undefined}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator className="absolute" color={colors[color]} />}
    </Touchable>
  );
}
