import { createContext, memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { getCoverPalette, type Cover } from '@/shared/artwork';
import type { ColorName } from '@/shared/theme';
import { AppIcon, CoverArt, Text, ThemeScope } from '@/shared/ui';

import {
  ART_HEIGHT_PT,
  FOOTER_HEIGHT_PT,
  IMAGE_TEXT_STYLES,
  IMAGE_WIDTH_PT,
  QR_CODE_SIZE_PT,
  type ImageRow,
  type ImageText,
} from '../lib/image-layout';
import type { TextStyle } from '../lib/text-layout';
import type { ExportDay, ExportStop } from '../model/export-model';

export type ItineraryImageProps = {
  cover: Cover;
  images: ImageRow[][];
  imageIndex: number;
  width: number;
};

const PADDING_PT = 14;
const FONT_WEIGHTS = { 400: 'regular', 600: 'semibold', 700: 'bold' } as const;

/** The rendered size of one design point. */
const ScaleContext = createContext(1);

function TextLines({ variant, lines, color }: ImageText & { color?: ColorName }): ReactNode {
  const scale = use(ScaleContext);
  const {
    sizePt,
    lineHeightPt,
    weight,
    letterSpacingEm = 0,
  }: TextStyle = IMAGE_TEXT_STYLES[variant];
  const fontSize = sizePt * scale;
  return lines.map((line, index) => (
    <Text
      key={index}
      allowFontScaling={false}
      numberOfLines={1}
      weight={FONT_WEIGHTS[weight]}
      color={color ?? (variant === 'caption' ? 'textSecondary' : 'text')}
      style={{
        fontSize,
        lineHeight: lineHeightPt * scale,
        letterSpacing: letterSpacingEm * fontSize,
      }}
    >
      {line}
    </Text>
  ));
}

function CoverRow({ cover, texts }: { cover: Cover; texts: ImageText[] }): ReactNode {
  const scale = use(ScaleContext);
  return (
    <View
      className="flex-1"
      style={{ backgroundColor: getCoverPalette(cover.landscape).silhouette }}
    >
      <CoverArt
        {...cover}
        style={{ height: (ART_HEIGHT_PT + 4) * scale, marginBottom: -4 * scale }}
      />
      <View style={{ paddingLeft: PADDING_PT * scale }}>
        {texts.map((text, index) => (
          <TextLines key={index} {...text} color="onArtwork" />
        ))}
      </View>
    </View>
  );
}

function DayRow({ day }: { day: ExportDay }): ReactNode {
  const scale = use(ScaleContext);
  const summaryText = day.stops.length > 0 ? day.totals?.distanceText : day.title;
  return (
    <View
      className="flex-1 flex-row items-center"
      style={{ marginHorizontal: PADDING_PT * scale, paddingTop: 4 * scale, gap: 6 * scale }}
    >
      <TextLines variant="day" lines={[day.label]} />
      <View className="flex-1">
        {day.shortDateText && <TextLines variant="caption" lines={[day.shortDateText]} />}
      </View>
      {summaryText && <TextLines variant="caption" lines={[summaryText]} />}
    </View>
  );
}

function StopRow({ stop, texts }: { stop: ExportStop; texts: ImageText[] }): ReactNode {
  const scale = use(ScaleContext);
  return (
    <View
      className="flex-1 flex-row items-center border-border"
      style={{ marginHorizontal: PADDING_PT * scale, borderTopWidth: scale }}
    >
      <View className="items-start" style={{ width: 35 * scale }}>
        <View
          className="items-center justify-center bg-accent"
          style={{
            minWidth: 25 * scale,
            height: 25 * scale,
            paddingHorizontal: 2 * scale,
            borderRadius: 12.5 * scale,
          }}
        >
          <TextLines variant="number" lines={[String(stop.number)]} color="onAccent" />
        </View>
      </View>
      <View className="flex-1">
        {texts.map((text, index) => (
          <TextLines key={index} {...text} />
        ))}
      </View>
      <View accessible role="img" aria-label={`QR code for ${stop.name}`}>
        <QRCode value={stop.mapUrl} size={QR_CODE_SIZE_PT * scale} />
      </View>
    </View>
  );
}

function Footer({ label }: { label: string | null }): ReactNode {
  const scale = use(ScaleContext);
  return (
    <View
      className="flex-row items-center bg-surfaceVariant"
      style={{
        height: FOOTER_HEIGHT_PT * scale,
        paddingHorizontal: PADDING_PT * scale,
        gap: 7 * scale,
      }}
    >
      <AppIcon size={20 * scale} />
      <View className="flex-1">
        <TextLines variant="day" lines={['Saltbush']} />
      </View>
      {label && <TextLines variant="caption" lines={[label]} />}
    </View>
  );
}

/** One exported image. It looks the same at every `width`, text size setting and colour scheme. */
export const ItineraryImage = memo(function ItineraryImage({
  cover,
  images,
  imageIndex,
  width,
}: ItineraryImageProps): ReactNode {
  const scale = width / IMAGE_WIDTH_PT;
  return (
    <ThemeScope colorScheme="light">
      <ScaleContext value={scale}>
        <View className="bg-surface" style={{ width }}>
          {images[imageIndex]?.map(({ heightPt, content }, index) => (
            <View key={index} style={{ height: heightPt * scale }}>
              {content.kind === 'cover' && <CoverRow cover={cover} texts={content.texts} />}
              {content.kind === 'day' && <DayRow day={content.day} />}
              {content.kind === 'stop' && <StopRow stop={content.stop} texts={content.texts} />}
            </View>
          ))}
          <Footer
            label={images.length > 1 ? `Image ${imageIndex + 1} of ${images.length}` : null}
          />
        </View>
      </ScaleContext>
    </ThemeScope>
  );
});
