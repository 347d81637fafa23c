import { useRef, type PropsWithChildren, type ReactNode } from 'react';

import { toZonedTime } from '@/entities/itinerary';
import type { SeaSnapshot, SnapshotState, WeatherSnapshot } from '@/entities/weather';
import type { ApiError, NearbyPlace, PlaceRead } from '@/shared/api';
import { buildMapUrl } from '@/shared/lib';
import { ActionBar, Button, IconButton, Notice, openLink, Screen, Text } from '@/shared/ui';

import { needsCrocodileWarning } from '../lib/crocodile-warning';
import { sharePlace } from '../lib/place-actions';
import type { PlaceSummary } from '../model/place-summary';
import { CoverScrollView, type CoverScrollViewHandle } from './CoverScrollView';
import { FactsCard } from './FactsCard';
import { PlaceHeading } from './PlaceHeading';
import { PlaceMap } from './PlaceMap';
import { PlaceNote } from './PlaceNote';
import { SeaCard } from './SeaCard';
import { WeatherCard } from './WeatherCard';

export type PlaceDetailScreenProps = PropsWithChildren<{
  place: PlaceSummary;
  details: PlaceRead | undefined;
  nearestFuel: NearbyPlace | null;
  /** Why the place shown is a stored copy, if it is one. */
  error: ApiError | null;
  nowMs: number;
  weather: SnapshotState<WeatherSnapshot>;
  sea: SnapshotState<SeaSnapshot>;
  isSeaLocked: boolean;
  note: string;
  menu?: ReactNode;
  onSaveNote: (text: string) => void;
  onRetry: () => void;
  onUnlockSea: () => void;
  onOpenPlace: (placeId: string) => void;
  onPlan: () => void;
  onAdd: () => void;
  onBack: () => void;
}>;

function StoredCopyNotice({ error, onRetry }: { error: ApiError; onRetry: () => void }): ReactNode {
  if (error.status === 404) {
    return <Notice message="This place isn’t listed any more. Here’s what your trip kept." />;
  }
  const reason = error.isOffline ? 'You’re out of range' : 'Saltbush didn’t answer';
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={`${reason}, so this is the copy saved on your phone.`}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function PlaceDetailScreen({
  place,
  details,
  error,
  ...props
}: PlaceDetailScreenProps): ReactNode {
  const scrollViewRef = useRef<CoverScrollViewHandle>(null);
  const now = toZonedTime(props.nowMs, place.timeZone);
  return (
    <Screen isFullBleed>
      <CoverScrollView
        ref={scrollViewRef}
        footer={props.children}
        place={details ?? place}
        onBack={props.onBack}
        toolbarActions={
          <>
            <IconButton
              icon="tray-arrow-up"
              label="Share"
              variant="floating"
              onPress={() => sharePlace(place)}
            />
            {props.menu}
          </>
        }
      >
        <PlaceHeading
          place={place}
          details={details}
          onShowReviews={() => scrollViewRef.current?.scrollToFooter()}
        />
        {error && <StoredCopyNotice error={error} onRetry={props.onRetry} />}
        {needsCrocodileWarning(place) && (
          <Notice
            icon="alert-outline"
            title="Crocodile country"
            message="Saltwater crocodiles can be in any water here, even far inland. Swim only where signs say it’s safe."
          />
        )}
        {Boolean(details?.description) && <Text>{details?.description}</Text>}
        <FactsCard
          place={place}
          details={details}
          nearestFuel={props.nearestFuel}
          onOpenPlace={props.onOpenPlace}
        />
        <WeatherCard {...props.weather} now={now} />
        {details?.isCoastal && (
          <SeaCard
            {...props.sea}
            now={now}
            isLocked={props.isSeaLocked}
            onUnlock={props.onUnlockSea}
          />
        )}
        <PlaceMap place={place} />
        {details && (
          <Button label="Plan a trip here" icon="routes" variant="tonal" onPress={props.onPlan} />
        )}
        <PlaceNote note={props.note} onSave={props.onSaveNote} />
      </CoverScrollView>
      <ActionBar>
        <Button
          label="Maps"
          icon="map-marker-outline"
          variant="outline"
          accessibilityHint="Opens this place in Google Maps"
          className={details ? 'min-w-28' : 'flex-1'}
          onPress={() => openLink(buildMapUrl(place))}
        />
        {details && (
          <Button label="Add to itinerary" icon="plus" className="flex-1" onPress={props.onAdd} />
        )}
      </ActionBar>
    </Screen>
  );
}
