import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '../primitives/Card';
import { useTheme } from '../theme/use-theme';

/** A pulsing placeholder, sized and rounded by `className`. Reduced motion stops the pulse. */
export function Skeleton({ className }: { className: string }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View className={`overflow-hidden ${className}`}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.border }, pulseStyle]} />
    </View>
  );
}

/** Placeholders for `count` rows that have a thumbnail and two lines of text. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-2.5">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2">
          <Skeleton className="h-16 w-16 rounded-thumbnail" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </View>
  );
}
