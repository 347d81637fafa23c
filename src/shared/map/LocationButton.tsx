import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Coordinates } from '@/shared/api';
import { SHADOWS } from '@/shared/theme';
import { IconButton, showToast, useTheme } from '@/shared/ui';

import { locateDevice, type LocationFailure } from './locate-device';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Location is off for Saltbush. You can allow it in your phone’s settings.',
  unavailable:
    'We couldn’t find your location. Check that location is on, then try under open sky.',
  outsideAustralia: 'You seem to be outside Australia, which is all this map covers.',
};

type LocationButtonProps = {
  onLocate: (position: Coordinates) => void;
  onFailure: (failure: LocationFailure) => void;
};

export function LocationButton({ onLocate, onFailure }: LocationButtonProps): ReactNode {
  const { colors } = useTheme();
  const [isLocating, setIsLocating] = useState(false);

  async function handlePress(): Promise<void> {
    setIsLocating(true);
    const result = await locateDevice();
    setIsLocating(false);
    if (typeof result !== 'string') return onLocate(result);
    showToast({ message: FAILURE_MESSAGES[result], icon: 'crosshairs-off' });
    onFailure(result);
  }

  if (isLocating) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Finding your location"
        className="size-10 items-center justify-center rounded-full border border-border bg-surface"
        style={SHADOWS.floating}
      >
        <ActivityIndicator color={colors.accent} />
      </View>
    );
  }
  return (
    <IconButton
      icon="crosshairs-gps"
      label="Show my location"
      variant="floating"
      onPress={handlePress}
    />
  );
}
