import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('@assets/generated/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
