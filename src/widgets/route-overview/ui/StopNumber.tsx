import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui';

type StopNumberProps = { number: number; isPlaceholder?: boolean };

export function StopNumber({ number, isPlaceholder = false }: StopNumberProps): ReactNode {
  return (
    <View
      aria-hidden
      className={`h-6 items-center justify-center rounded-full ${number < 100 ? 'w-6' : 'w-8'} ${isPlaceholder ? 'border-[1.5px] border-dashed border-accent bg-background' : 'bg-accent'}`}
    >
      <Text
        variant={number < 100 ? 'caption' : 'badge'}
        weight="bold"
        color={isPlaceholder ? 'accent' : 'onAccent'}
        maxFontSizeMultiplier={1.1}
      >
        {number}
      </Text>
    </View>
  );
}
