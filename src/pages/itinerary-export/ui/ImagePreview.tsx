import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { SHADOWS } from '@/shared/theme';

import { IMAGE_WIDTH_PT } from '../lib/image-layout';
import { ItineraryImage, type ItineraryImageProps } from './ItineraryImage';

type ImagePreviewProps = Pick<ItineraryImageProps, 'cover' | 'images'> & { viewWidth: number };

const GUTTER = 16;

export function ImagePreview({ cover, images, viewWidth }: ImagePreviewProps): ReactNode {
  const width = Math.min(IMAGE_WIDTH_PT, viewWidth - 2 * GUTTER);
  return (
    <FlatList
      aria-label="Image preview"
      data={images}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={5}
      contentContainerStyle={{ alignItems: 'center', paddingTop: GUTTER }}
      renderItem={({ index }) => (
        <View className="mb-5 rounded-card" style={SHADOWS.floating}>
          <View className="overflow-hidden rounded-card">
            <ItineraryImage cover={cover} images={images} imageIndex={index} width={width} />
          </View>
        </View>
      )}
    />
  );
}
