import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS, getPlaceCover } from '@/entities/place';
import type { RecommendedPlace } from '@/shared/api';
import { joinDetails } from '@/shared/lib';
import { Badge, Button, Card, Icon, RowThumbnail, TitleBlock, Touchable } from '@/shared/ui';

type RecommendationCardProps = RecommendedPlace & {
  dayLabel: string | undefined;
  onOpen: () => void;
  onAdd: () => void;
};

function StatusBadge({
  place,
  dayLabel,
}: Pick<RecommendationCardProps, 'place' | 'dayLabel'>): ReactNode {
  if (dayLabel !== undefined) return <Badge label={dayLabel} tone="success" />;
  if (place.origin === 'ai') return <Badge label="Discovered" icon="creation" tone="accent" />;
  return place.verified && <Badge label="Verified" icon="check-decagram-outline" />;
}

export function RecommendationCard({
  place,
  reason,
  dayLabel,
  onOpen,
  onAdd,
}: RecommendationCardProps): ReactNode {
  return (
    <Card role="group" aria-label={place.name}>
      <Touchable onPress={onOpen} className="flex-row items-center gap-3 p-2.5 pb-1.5">
        <RowThumbnail {...getPlaceCover(place, 'thumbnail')} />
        <TitleBlock
          title={place.name}
          subtitle={joinDetails(CATEGORY_LABELS[place.category], reason)}
          numberOfLines={3}
        />
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-1.5 pb-1.5 pl-2.5">
        <StatusBadge place={place} dayLabel={dayLabel} />
        <Button
          label="Add to itinerary"
          icon="plus"
          variant="text"
          size="small"
          className="ml-auto"
          onPress={onAdd}
        />
      </View>
    </Card>
  );
}
