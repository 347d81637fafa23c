import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Cover } from '@/shared/artwork';

import { CoverArt } from '../artwork/CoverArt';
import { Button, type ButtonVariant } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** Below this window height, at a font scale of 1, full-size artwork pushes the action off screen. */
const MIN_HEIGHT_FOR_LARGE_COVER = 700;
const MAX_MESSAGE_WIDTH = 300;

export type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  /** Round artwork, for a state that fills a screen. Without it, `icon` is shown. */
  cover?: Cover;
  icon?: IconName;
  action?: { label: string; icon?: IconName; variant?: ButtonVariant; onPress: () => void };
}>;

export function EmptyState({
  title,
  message,
  cover,
  icon = 'map-search-outline',
  action,
  children,
}: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const coverSize = height / fontScale < MIN_HEIGHT_FOR_LARGE_COVER ? 128 : 192;
  return (
    <View className={`items-center px-6 ${cover ? 'gap-4 py-6' : 'gap-2.5 py-3'}`}>
      {cover ? (
        <CoverArt
          {...cover}
          crop="thumbnail"
          className="rounded-full"
          style={{ width: coverSize, height: coverSize }}
        />
      ) : (
        <View className="h-12 w-12 items-center justify-center rounded-full bg-surfaceVariant">
          <Icon name={icon} size={26} color="textSecondary" />
        </View>
      )}
      <View className="w-full gap-1.5" style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}>
        <Text role="heading" variant={cover ? 'title' : 'section'} className="text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button variant="outline" size="medium" className="min-w-40" {...action} />}
      {children}
    </View>
  );
}
