import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';

import { useItineraries } from '@/entities/itinerary';
import { useIsOffline, useListItineraryTemplates, type State } from '@/shared/api';
import { useCurrentTime } from '@/shared/lib';
import { CommunityHighlights } from '@/widgets/community-highlights';

import { HomeScreen } from './HomeScreen';

export function HomePage(): ReactNode {
  const navigation = useNavigation();
  const itineraries = useItineraries();
  const isOffline = useIsOffline();
  const nowMs = useCurrentTime();
  const [states, setStates] = useState<State[]>([]);
  const { data, error, refetch } = useListItineraryTemplates();
  const templates = data && [
    ...data.items.filter(({ state }) => states.includes(state)),
    ...data.items.filter(({ state }) => !states.includes(state)),
  ];

  return (
    <HomeScreen
      itineraries={itineraries}
      today={dayjs(nowMs).format('YYYY-MM-DD')}
      states={states}
      isOffline={isOffline}
      templateStrip={{
        templates,
        error,
        onRetry: refetch,
        onOpen: (templateId) => navigation.navigate('ItineraryTemplate', { templateId }),
        onSeeAll: () => navigation.navigate('ItineraryTemplates'),
      }}
      onStatesChange={setStates}
      onSearch={() =>
        navigation.navigate('Tabs', { screen: 'Explore', params: { states, focusSearch: true } })
      }
      onAskGuide={() => navigation.navigate('Tabs', { screen: 'Guide' })}
      onPlan={() => navigation.navigate('ItineraryPlanner', { states })}
      onOpenSettings={() => navigation.navigate('Settings')}
      onOpenItinerary={(itineraryId) => navigation.navigate('ItineraryEditor', { itineraryId })}
      onSeeAllItineraries={() => navigation.navigate('Tabs', { screen: 'ItineraryList' })}
    >
      <CommunityHighlights states={states} />
    </HomeScreen>
  );
}
