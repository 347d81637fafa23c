import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useTheme } from '@/shared/ui';

const PHOTO_HEIGHT = 180;

function Photo({ source, label }: { source: ImageSource; label: string }): ReactNode {
  const backgroundColor = useTheme().colors.surfaceVariant;
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
      style={{
        width: PHOTO_HEIGHT * aspectRatio,
        height: PHOTO_HEIGHT,
        borderRadius: 10,
        backgroundColor,
      }}
    />
  );
}

/** A scrolling row of uncropped photos. Renders nothing when `sources` is empty. */
export function PhotoStrip({ sources }: { sources: ImageSource[] }): ReactNode {
  if (sources.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2">
      {sources.map((source, index) => (
        <Photo key={source.uri} source={source} label={`Photo ${index + 1} of ${sources.length}`} />
      ))}
    </ScrollView>
  );
}
