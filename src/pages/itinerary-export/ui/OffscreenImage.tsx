import { useRef, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import { IMAGE_WIDTH_PX } from '../lib/image-layout';
import type { CaptureRequest } from '../model/use-image-capture';
import { ItineraryImage, type ItineraryImageProps } from './ItineraryImage';

type OffscreenImageProps = CaptureRequest & Pick<ItineraryImageProps, 'cover' | 'images'>;

/** Mounts an image for capture, at one pixel width on every display. The screen must cover it. */
export function OffscreenImage({ onReady, ...imageProps }: OffscreenImageProps): ReactNode {
  const viewRef = useRef<View>(null);
  const width = IMAGE_WIDTH_PX / PixelRatio.get();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <View
        key={imageProps.imageIndex}
        ref={viewRef}
        testID={`offscreen-image-${imageProps.imageIndex}`}
        collapsable={false}
        style={{ width }}
        onLayout={() => viewRef.current && onReady(viewRef.current)}
      >
        <ItineraryImage {...imageProps} width={width} />
      </View>
    </View>
  );
}
