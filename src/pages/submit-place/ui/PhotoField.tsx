import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PickedPhoto } from '@/shared/device';
import { Icon, IconButton, Text, Touchable } from '@/shared/ui';

import { MAX_PHOTO_COUNT } from '../model/submission-form';

const TILE_STYLE = { width: 76, height: 76, borderRadius: 12 };

type PhotoFieldProps = {
  photos: PickedPhoto[];
  onAdd: () => void;
  onChange: (photos: PickedPhoto[]) => void;
};

export function PhotoField({ photos, onAdd, onChange }: PhotoFieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label" weight="semibold">
        Photos (optional)
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <View key={`${index}:${photo.uri}`}>
            <Image aria-hidden source={photo.uri} style={TILE_STYLE} />
            <IconButton
              icon="close"
              label={`Remove photo ${index + 1}`}
              variant="floating"
              size={28}
              className="absolute right-1 top-1"
              onPress={() => onChange(photos.filter((other) => other !== photo))}
            />
          </View>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <Touchable
            aria-label="Add photos"
            onPress={() => onAdd()}
            className="items-center justify-center border border-dashed border-accent bg-accentContainer"
            style={TILE_STYLE}
          >
            <Icon name="image-plus" size={26} color="accent" />
          </Touchable>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {`Up to ${MAX_PHOTO_COUNT}. The first is the cover. We remove location and camera data.`}
      </Text>
    </View>
  );
}
