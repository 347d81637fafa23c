import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRefetchOnFocus } from '@/entities/community';
import { openPaywall, useHasCapability } from '@/entities/entitlement';
import { useListPlaceSubmissions, useListSharedItineraries, type State } from '@/shared/api';
import { SectionHeader } from '@/shared/ui';

import { buildHighlights, type Highlight } from '../model/highlights';
import { HighlightStrip } from './HighlightStrip';
import { LockedHighlights } from './LockedHighlights';

type HighlightsProps = { states: State[] };

function UnlockedHighlights({ states }: HighlightsProps): ReactNode {
  const navigation = useNavigation();
  const params = { sort: 'topRated', state: states, limit: 4 } as const;
  const shares = useListSharedItineraries(params);
  const places = useListPlaceSubmissions(params);
  useRefetchOnFocus(shares);
  useRefetchOnFocus(places);

  function openHighlight({ id, kind }: Highlight): void {
    if (kind === 'place') navigation.navigate('PlaceDetail', { placeId: id });
    else navigation.navigate('SharedItinerary', { sharedItineraryId: id });
  }

  return (
    <HighlightStrip
      highlights={
        shares.data && places.data && buildHighlights(shares.data.items, places.data.items)
      }
      error={shares.error ?? places.error}
      onRetry={() => Promise.all([shares.refetch(), places.refetch()])}
      onOpen={openHighlight}
    />
  );
}

/** The best-rated shared itineraries and submitted places in `states`, or a Premium teaser. */
export function CommunityHighlights({ states }: HighlightsProps): ReactNode {
  const navigation = useNavigation();
  const hasCommunity = useHasCapability('community');
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('Tabs', { screen: 'Community' }),
  };
  return (
    <View className="gap-2.5">
      <SectionHeader
        title="From the community"
        action={hasCommunity ? seeAllAction : undefined}
        className="px-4"
      />
      {hasCommunity ? (
        <UnlockedHighlights states={states} />
      ) : (
        <LockedHighlights onUnlock={() => openPaywall('community')} />
      )}
    </View>
  );
}
