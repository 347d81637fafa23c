import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Itinerary } from '@/entities/itinerary';
import { chooseStateCover, StateChips } from '@/entities/place';
import type { State } from '@/shared/api';
import {
  AppIcon,
  Badge,
  Button,
  FontScaleLimit,
  IconButton,
  Screen,
  SectionHeader,
  Text,
  useTabBarInset,
} from '@/shared/ui';
import { ItineraryRow } from '@/widgets/itinerary-row';

import { chooseFeaturedItinerary } from '../model/featured-itinerary';
import { FeaturedItineraryCard } from './FeaturedItineraryCard';
import { HeroCard } from './HeroCard';
import { SearchBar } from './SearchBar';
import { TemplateStrip, type TemplateStripProps } from './TemplateStrip';

const MAX_ITINERARY_ROW_COUNT = 3;

export type HomeScreenProps = PropsWithChildren<{
  itineraries: Itinerary[];
  today: string;
  states: State[];
  isOffline: boolean;
  templateStrip: TemplateStripProps;
  onStatesChange: (states: State[]) => void;
  onSearch: () => void;
  onAskGuide: () => void;
  onPlan: () => void;
  onOpenSettings: () => void;
  onOpenItinerary: (itineraryId: string) => void;
  onSeeAllItineraries: () => void;
}>;

function formatPlanLabel(states: State[]): string {
  if (states.length === 0) return 'Plan a trip';
  return states.length > 2
    ? `Plan a trip across ${states.length} states`
    : `Plan a trip in ${states.join(' and ')}`;
}

export function HomeScreen({
  itineraries,
  today,
  states,
  isOffline,
  templateStrip,
  children,
  ...handlers
}: HomeScreenProps): ReactNode {
  const paddingBottom = useTabBarInset();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const featured = chooseFeaturedItinerary(itineraries, today);
  const otherItineraries = itineraries.filter((itinerary) => itinerary !== featured?.itinerary);
  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ gap: 20, paddingBottom }}
      >
        <View className="gap-3 px-4 pt-1.5">
          <FontScaleLimit>
            <View className="flex-row items-center gap-2.5">
              <AppIcon size={32} />
              <Text role="heading" variant="display" allowFontScaling={false} className="flex-1">
                Saltbush
              </Text>
              {isOffline && (
                <Badge label="Offline" icon="cloud-off-outline" tone="warning" size="large" />
              )}
              <IconButton
                icon="account-outline"
                label="Settings"
                variant="tonal"
                onPress={handlers.onOpenSettings}
              />
            </View>
            <SearchBar onSearch={handlers.onSearch} onAskGuide={handlers.onAskGuide} />
          </FontScaleLimit>
          <StateChips states={states} onChange={handlers.onStatesChange} />
          {featured ? (
            <>
              <Button
                label={formatPlanLabel(states)}
                icon="map-marker-path"
                variant={states.length > 0 ? 'primary' : 'tonal'}
                size="medium"
                onPress={handlers.onPlan}
              />
              <FeaturedItineraryCard
                {...featured}
                onPress={() => handlers.onOpenItinerary(featured.itinerary.id)}
              />
            </>
          ) : (
            <HeroCard
              cover={chooseStateCover(states)}
              title={formatPlanLabel(states)}
              subtitle="Real camps, tracks and fuel, day by day"
              onPress={handlers.onPlan}
            />
          )}
        </View>
        <TemplateStrip {...templateStrip} />
        {children}
        {otherItineraries.length > 0 && (
          <View className="gap-2.5 px-4">
            <SectionHeader
              title="Your trips"
              action={{ label: 'See all', onPress: handlers.onSeeAllItineraries }}
            />
            {otherItineraries.slice(0, MAX_ITINERARY_ROW_COUNT).map((itinerary) => (
              <ItineraryRow
                key={itinerary.id}
                itinerary={itinerary}
                onPress={() => handlers.onOpenItinerary(itinerary.id)}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}
