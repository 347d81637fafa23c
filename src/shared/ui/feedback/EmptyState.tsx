import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Cover } from '@/shared/artwork';

import { CoverArt } from '../artwork/CoverArt';
import { Button, type ButtonVariant } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type EmptyStateProps = PropsWithChildren<{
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
  return (
    <View className={`items-center px-6 ${cover ? 'gap-4 py-6' : 'gap-2.5 py-3'}`}>
      {cover ? (
        <CoverArt {...cover} crop="thumbnail" className="h-48 w-48 rounded-full" />
      ) : (
        <View className="h-12 w-12 items-center justify-center rounded-full bg-surfaceVariant">
          <Icon name={icon} size={26} color="textSecondary" />
        </View>
      )}
      <View className="max-w-full gap-1.5">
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
