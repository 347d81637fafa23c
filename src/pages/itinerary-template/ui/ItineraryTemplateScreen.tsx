import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { buildMapOverlay, type Timeline } from '@/entities/itinerary';
import { formatCount } from '@/shared/lib';
import { ActionBar, Badge, Button, FontScaleLimit, IconButton, Notice, Text } from '@/shared/ui';
import { MapSheet } from '@/widgets/map-sheet';
import { ItineraryOutline, RouteSummaryBar } from '@/widgets/route-overview';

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
  const overlay = useMemo(() => buildMapOverlay(timeline), [timeline]);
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
        <View className="gap-2.5 px-4 pb-1.5">
          <View className="flex-row items-center gap-3">
            <FontScaleLimit>
              <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
                {timeline.itinerary.title}
              </Text>
              <Badge label={formatCount(timeline.days.length, 'day')} tone="accent" />
            </FontScaleLimit>
          </View>
          <RouteSummaryBar totals={timeline.totals} isRouting={timeline.isRouting} />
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
        header={<Text className="pt-1.5">{summary}</Text>}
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
