import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/shared/theme';
import { CoverArt, Text } from '@/shared/ui';

// The artwork is the same in both colour schemes, and so is the text on it.
const TEXT_STYLE = { color: COLORS.light.onAccent };
const WORDMARK_STYLE = { ...TEXT_STYLE, fontSize: 50, lineHeight: 58, letterSpacing: -2 };
// On a shorter screen the tagline would overlap the clouds.
const TAGLINE_MIN_SCREEN_HEIGHT = 740;

export function BrandHero(): ReactNode {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  return (
    <View className="grow" style={{ paddingTop: insets.top }}>
      <CoverArt
        landscape="red-centre"
        category="track"
        crop="onboarding"
        className="absolute inset-x-0 -bottom-7 top-0"
      />
      <View className="grow items-center justify-center">
        <Text variant="display" allowFontScaling={false} style={WORDMARK_STYLE}>
          Saltbush
        </Text>
        {frame.height >= TAGLINE_MIN_SCREEN_HEIGHT && (
          <Text variant="button" weight="medium" style={TEXT_STYLE}>
            Offgrid Trip Planner
          </Text>
        )}
      </View>
      {/* Keeps the wordmark above the sun and the vehicle. */}
      <View className="aspect-[10/7] w-full" />
    </View>
  );
}
