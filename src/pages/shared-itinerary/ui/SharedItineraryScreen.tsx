import { useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AuthorLine, formatTimeAgo, RatingCard, StarInput } from '@/entities/community';
import { buildMapOverlay, formatSurface, formatTotals, type Timeline } from '@/entities/itinerary';
import { RatingSummary } from '@/entities/place';
import { ContentMenu } from '@/features/report-content';
import type { SharedItineraryRead } from '@/shared/api';
import { formatCount, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import {
  ActionBar,
  Button,
  FontScaleLimit,
  IconButton,
  Notice,
  SegmentedControl,
  Text,
  TitleBlock,
} from '@/shared/ui';
import { MapSheet, type MapSheetHandle } from '@/widgets/map-sheet';
import { ItineraryOutline } from '@/widgets/route-overview';

const SECTION_OPTIONS = [
  { value: 'days', label: 'Day by day' },
  { value: 'comments', label: 'Reviews' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

type SharedItineraryScreenProps = {
  share: SharedItineraryRead;
  timeline: Timeline;
  comments: ReactNode;
  onRate: (stars: number) => void;
  onCopy: () => void;
  onUpdate: (itineraryId: string) => void;
  onUnshare: () => void;
  onPlacePress: (placeId: string) => void;
  onBack: () => void;
};

function Introduction({ share }: { share: SharedItineraryRead }): ReactNode {
  return (
    <View className="gap-2.5 pt-3">
      {share.status === 'hidden' && (
        <Notice icon="eye-off-outline" message="A moderator has hidden this trip from others." />
      )}
      <AuthorLine
        author={share.author}
        caption={`Shared ${formatTimeAgo(share.createdAt)}`}
        trailing={<RatingSummary ratingAvg={share.ratingAvg} ratingCount={share.ratingCount} />}
      />
      {share.summary !== '' && <Text>{share.summary}</Text>}
      {share.itinerary.notes !== '' && (
        <Notice tone="neutral" icon="note-text-outline" message={share.itinerary.notes} />
      )}
    </View>
  );
}

function Footer({ share, onCopy, onUpdate, onUnshare }: SharedItineraryScreenProps): ReactNode {
  const { ownItineraryId } = share;
  return (
    <ActionBar>
      {ownItineraryId ? (
        <>
          <Button label="Stop sharing" variant="outline" className="grow" onPress={onUnshare} />
          <Button label="Update" className="grow" onPress={() => onUpdate(ownItineraryId)} />
        </>
      ) : (
        <Button label="Copy to my trips" icon="content-copy" className="grow" onPress={onCopy} />
      )}
    </ActionBar>
  );
}

export function SharedItineraryScreen(props: SharedItineraryScreenProps): ReactNode {
  const { share, timeline, onBack } = props;
  const units = useUnits();
  const sheetRef = useRef<MapSheetHandle>(null);
  const [section, setSection] = useState<Section>('days');
  const overlay = useMemo(() => buildMapOverlay(timeline), [timeline]);
  const routeDetails = timeline.isRouting
    ? ['Working out the route…']
    : [formatTotals(timeline.totals, units), formatSurface(timeline.totals, units)];

  function showSection(value: Section): void {
    setSection(value);
    if (value === 'comments') sheetRef.current?.snapTo('expanded');
  }

  const sectionControl = (
    <SegmentedControl
      label="Show"
      options={SECTION_OPTIONS}
      value={section}
      onChange={showSection}
    />
  );
  return (
    <MapSheet
      ref={sheetRef}
      map={{ overlay }}
      header={
        <View pointerEvents="box-none" className="flex-row justify-between px-4">
          <IconButton icon="chevron-left" label="Back" variant="floating" onPress={onBack} />
          {!share.ownItineraryId && (
            <ContentMenu
              isFloating
              title={share.title}
              target={{ targetType: 'itinerary', targetId: share.id }}
              author={share.author}
              onBlocked={onBack}
            />
          )}
        </View>
      }
      sheetHeader={
        <View className="flex-row px-4 pb-2">
          <FontScaleLimit>
            <TitleBlock
              role="heading"
              variant="title"
              numberOfLines={2}
              title={share.title}
              subtitle={joinDetails(formatCount(share.dayCount, 'day'), ...routeDetails)}
            />
          </FontScaleLimit>
        </View>
      }
      footer={<Footer {...props} />}
    >
      {section === 'days' ? (
        <ItineraryOutline
          timeline={timeline}
          header={
            <>
              {sectionControl}
              <Introduction share={share} />
            </>
          }
          onPlacePress={props.onPlacePress}
        />
      ) : (
        <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
          {sectionControl}
          <RatingCard item={share} noun="rating">
            {!share.ownItineraryId && (
              <>
                <Text weight="semibold">{share.ownStars ? 'Your rating' : 'Rate this trip'}</Text>
                <StarInput stars={share.ownStars} onChange={props.onRate} />
              </>
            )}
          </RatingCard>
          {props.comments}
        </ScrollView>
      )}
    </MapSheet>
  );
}
