import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '@/entities/place';
import type { RecommendedPlace } from '@/shared/api';
import { Badge, Button, Card, Icon, Text, Thumbnail, Touchable } from '@/shared/ui';

type RecommendationCardProps = RecommendedPlace & {
  dayLabel: string | undefined;
  onOpen: () => void;
  onAdd: () => void;
};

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
        <Thumbnail landscape={place.landscape} category={place.category} />
        <View className="flex-1 gap-0.5">
          <Text variant="card" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {reason}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-1.5 pb-1.5 pl-2.5">
        {place.origin === 'ai' && <Badge label="Discovered" icon="creation" tone="accent" />}
        {dayLabel === undefined ? (
          <Badge label={CATEGORY_LABELS[place.category]} />
        ) : (
          <Badge label={dayLabel} tone="success" />
        )}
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
