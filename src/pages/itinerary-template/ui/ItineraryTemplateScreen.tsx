import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { buildMapOverlay, formatSurface, formatTotals, type Timeline } from '@/entities/itinerary';
import { formatCount, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { ActionBar, Button, IconButton, Notice, Text } from '@/shared/ui';
import { ItineraryOutline } from '@/widgets/itinerary-outline';
import { MapSheet } from '@/widgets/map-sheet';

type ItineraryTemplateScreenProps = {
  timeline: Timeline;
  summary: string;
  notes: string[];
  onUse: () => void;
  onPlacePress: (placeId: string) => void;
  onBack: () => void;
};

export function ItineraryTemplateScreen({
  timeline,
  summary,
  notes,
  onUse,
  onPlacePress,
  onBack,
}: ItineraryTemplateScreenProps): ReactNode {
  const units = useUnits();
  const overlay = useMemo(() => buildMapOverlay(timeline), [timeline]);
  const routeDetails = timeline.isRouting
    ? ['Working out the route…']
    : [formatTotals(timeline.totals, units), formatSurface(timeline.totals, units)];
  return (
    <MapSheet
      map={{ overlay }}
      header={
        <IconButton
          icon="chevron-left"
          label="Back"
          variant="floating"
          className="ml-4"
          onPress={onBack}
        />
      }
      sheetHeader={
        <View className="px-4 pb-2">
          <Text role="heading" variant="title" numberOfLines={2}>
            {timeline.itinerary.title}
          </Text>
          <Text variant="label" color="textSecondary">
            {joinDetails(formatCount(timeline.days.length, 'day'), ...routeDetails)}
          </Text>
        </View>
      }
      footer={
        <ActionBar>
          <Button label="Use this trip" icon="map-plus" className="flex-1" onPress={onUse} />
        </ActionBar>
      }
    >
      <ItineraryOutline
        timeline={timeline}
        onPlacePress={onPlacePress}
        header={<Text>{summary}</Text>}
        footer={
          <View className="gap-2 pt-2">
            {notes.map((note) => (
              <Notice key={note} tone="neutral" message={note} />
            ))}
          </View>
        }
      />
    </MapSheet>
  );
}
