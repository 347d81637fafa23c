import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { useTheme } from '../theme/use-theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; size?: 'small' | 'large' };

export function Badge({ label, tone = 'neutral', icon, size = 'small' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isLarge = size === 'large';
  return (
    <View
      className={`flex-row items-center gap-1 ${isLarge ? 'rounded-full px-2.5 py-1.5' : 'rounded-lg px-2 py-[3px]'}`}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={isLarge ? 16 : 13} color={foreground} />}
      <Text
        variant={isLarge ? 'caption' : 'badge'}
        weight="semibold"
        color={foreground}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
