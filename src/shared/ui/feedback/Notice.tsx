import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../theme/tones';
import { useTheme } from '../theme/use-theme';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** An inline message on a tinted background. */
export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'information-outline',
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row items-center gap-2.5 rounded-button px-3 py-2.5"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} color={foreground} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="label" color={foreground}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="outline" size="small" className="max-w-[45%]" />}
    </View>
  );
}
