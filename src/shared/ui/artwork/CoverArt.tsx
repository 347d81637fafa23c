import { Image } from 'expo-image';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildCoverSvg, type Cover, type CoverOptions } from '@/shared/artwork';

type CoverArtProps = Cover & {
  crop?: CoverOptions['crop'];
  /** Covers the artwork once it has loaded. */
  photoUrl?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
};

/** Vector cover art that fills the size given by `className` or `style`. Lists use `Thumbnail`. */
export const CoverArt = memo(function CoverArt({
  landscape,
  category,
  crop = 'hero',
  photoUrl,
  className = '',
  style,
}: CoverArtProps): ReactNode {
  const idPrefix = `cover${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden className={`overflow-hidden ${className}`} style={style}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml
          xml={buildCoverSvg({ landscape, category, crop, idPrefix })}
          width="100%"
          height="100%"
        />
      </View>
      {photoUrl !== undefined && <Image source={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
});
