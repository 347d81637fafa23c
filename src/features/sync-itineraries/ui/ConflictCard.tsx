import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countStops, type Itinerary } from '@/entities/itinerary';
import { formatCount, joinDetails } from '@/shared/lib';
import { Button, Icon, Text } from '@/shared/ui';

type ConflictCardProps = {
  /** The losing version. */
  itinerary: Itinerary;
  isOriginalDeleted: boolean;
  onKeep: () => void;
  onDiscard: () => void;
};

export function ConflictCard({
  itinerary,
  isOriginalDeleted,
  onKeep,
  onDiscard,
}: ConflictCardProps): ReactNode {
  const summary = joinDetails(
    dayjs(itinerary.updatedAt).format('D MMM, h:mm a'),
    formatCount(itinerary.days.length, 'day'),
    formatCount(countStops(itinerary), 'stop'),
  );
  return (
    <View role="alert" className="gap-3 rounded-button bg-warningContainer p-3">
      <View className="flex-row gap-2.5">
        <Icon name="call-split" color="warning" />
        <View className="flex-1 gap-0.5">
          <Text variant="label" weight="semibold" color="warning">
            “{itinerary.title}” was changed on two phones
          </Text>
          <Text variant="label" color="warning">
            {isOriginalDeleted ? 'It has since been deleted.' : 'We’re using the later change.'} You
            can keep the other version.
          </Text>
          <Text variant="caption" weight="medium" color="warning">
            {summary}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label="Discard" variant="outline" size="small" onPress={onDiscard} />
        <Button label="Keep as a copy" size="small" onPress={onKeep} />
      </View>
    </View>
  );
}
