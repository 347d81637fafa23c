import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../theme/tones';
import { useTheme } from '../theme/use-theme';

/** The action wraps below a message that would be narrower than this at a font scale of 1. */
const MIN_MESSAGE_WIDTH = 160;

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
  icon = tone === 'error' ? 'alert-circle-outline' : 'information-outline',
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row flex-wrap items-center justify-end gap-x-2.5 gap-y-1.5 rounded-button px-3 py-2.5"
      style={{ backgroundColor: colors[background] }}
    >
      <View
        className="shrink grow flex-row items-center gap-2.5"
        style={{ flexBasis: MIN_MESSAGE_WIDTH * fontScale }}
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
      </View>
      {action && <Button {...action} variant="outline" size="small" />}
    </View>
  );
}
