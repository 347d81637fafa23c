import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/ui';

export function IconTile({ icon }: { icon: IconName }): ReactNode {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-accentContainer">
      <Icon name={icon} size={21} color="accent" />
    </View>
  );
}
