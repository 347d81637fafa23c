import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { openPaywall, useHasCapability } from '@/entities/entitlement';
import { useSession } from '@/entities/session';
import { useSeaConditions, useWeather } from '@/entities/weather';
import { AddToItinerarySheet } from '@/features/add-to-itinerary';
import { useCurrentTime } from '@/shared/lib';
import { CommentSection } from '@/widgets/comments';
import { PlaceMenu, ReviewSection, SubmissionCredit } from '@/widgets/place-community';

import { savePlaceNote, usePlaceNote } from '../model/place-notes';
import { usePlace } from '../model/use-place';
import { PendingPlaceScreen } from './PendingPlaceScreen';
import { PlaceDetailScreen, type PlaceDetailScreenProps } from './PlaceDetailScreen';

type LoadedPlaceProps = Pick<
  PlaceDetailScreenProps,
  'place' | 'details' | 'nearestFuel' | 'error' | 'onRetry'
>;

function LoadedPlace(props: LoadedPlaceProps): ReactNode {
  const { place, details } = props;
  const navigation = useNavigation();
  const hasSeaConditions = useHasCapability('seaConditions');
  const weather = useWeather(place);
  const sea = useSeaConditions(place, hasSeaConditions && details?.isCoastal === true);
  const noteKey = { placeId: place.id, ownerId: useSession().ownerId };
  const note = usePlaceNote(noteKey);
  const nowMs = useCurrentTime();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <PlaceDetailScreen
        {...props}
        nowMs={nowMs}
        weather={weather}
        sea={sea}
        isSeaLocked={!hasSeaConditions}
        note={note}
        menu={details && <PlaceMenu place={details} />}
        onSaveNote={(text) => savePlaceNote(noteKey, text)}
        onUnlockSea={() => openPaywall('seaConditions')}
        onOpenPlace={(placeId) =>
          navigation.dispatch(StackActions.push('PlaceDetail', { placeId }))
        }
        onPlan={() => navigation.navigate('ItineraryPlanner', { placeId: place.id })}
        onAdd={() => setIsAdding(true)}
        onBack={navigation.goBack}
      >
        {details && (
          <>
            <SubmissionCredit place={details} />
            <ReviewSection place={details} />
            <CommentSection targetType="place" targetId={details.id} />
          </>
        )}
      </PlaceDetailScreen>
      <AddToItinerarySheet
        place={(isAdding && details) || null}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

export function PlaceDetailPage({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  const navigation = useNavigation();
  const { summary, refetchPlace, ...placeState } = usePlace(route.params.placeId);
  if (!summary) {
    return (
      <PendingPlaceScreen
        error={placeState.error}
        onRetry={refetchPlace}
        onBack={navigation.goBack}
      />
    );
  }
  return <LoadedPlace key={summary.id} place={summary} onRetry={refetchPlace} {...placeState} />;
}
