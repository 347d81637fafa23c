import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ItineraryTemplateSummary } from '@/shared/api';
import { formatCount, formatDistance, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { CoverArt, Text, TitledCover, Touchable } from '@/shared/ui';

type TemplateCardProps = {
  template: ItineraryTemplateSummary;
  size: 'small' | 'large';
  onPress: () => void;
};

const SMALL_WIDTH = 156;
const MAX_WIDTH_SCALE = 1.5;

export function TemplateCard({ template, size, onPress }: TemplateCardProps): ReactNode {
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const cover = { landscape: template.landscape, category: template.coverCategory };
  const details = joinDetails(
    template.state,
    formatCount(template.dayCount, 'day'),
    formatDistance(template.distanceKm, units),
  );

  if (size === 'large') {
    return (
      <Touchable onPress={onPress} className="gap-2">
        <TitledCover
          cover={cover}
          title={template.title}
          subtitle={details}
          className="rounded-[20px]"
        />
        <Text color="textSecondary" className="px-1">
          {template.summary}
        </Text>
      </Touchable>
    );
  }
  const width = SMALL_WIDTH * Math.min(Math.max(1, fontScale), MAX_WIDTH_SCALE);
  return (
    <Touchable onPress={onPress} style={{ width }}>
      <CoverArt {...cover} className="mb-1.5 h-[102px] rounded-[14px]" />
      <Text weight="semibold" numberOfLines={2}>
        {template.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {details}
      </Text>
    </Touchable>
  );
}
