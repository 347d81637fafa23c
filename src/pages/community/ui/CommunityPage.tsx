import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { openPaywall, useHasCapability } from '@/entities/entitlement';
import { useSession } from '@/entities/session';

import type { CommunitySection, FeedFilters } from '../model/feed-filters';
import { CommunityScreen } from './CommunityScreen';
import { ItineraryPickerSheet } from './ItineraryPickerSheet';
import { LockedCommunityScreen } from './LockedCommunityScreen';
import { NoContributions } from './OwnContributions';
import { ItinerarySection, OwnSection, PlaceSection } from './Sections';
import { TabScrollView } from './TabScrollView';

export function CommunityPage({
  route: { params },
}: StaticScreenProps<{ section?: CommunitySection } | undefined>): ReactNode {
  const navigation = useNavigation();
  const hasCommunity = useHasCapability('community');
  const { user } = useSession();
  const [filters, setFilters] = useState<FeedFilters>({ sort: 'newest', state: [] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [section, setSection] = useState(params?.section ?? 'itineraries');
  // Pressing the tab clears `params`, which must not reset the section.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params?.section && params !== appliedParams) {
    setAppliedParams(params);
    setSection(params.section);
  }

  if (!hasCommunity) {
    return (
      <LockedCommunityScreen onUnlock={() => openPaywall('community')}>
        {user && <OwnSection emptyState={null} />}
      </LockedCommunityScreen>
    );
  }

  const onShareItinerary = (): void => setIsPickerOpen(true);
  const onSubmitPlace = (): void => navigation.navigate('SubmitPlace');
  const feedProps = { filters, onFiltersChange: setFilters };
  return (
    <CommunityScreen
      section={section}
      onSectionChange={setSection}
      onShareItinerary={onShareItinerary}
      onSubmitPlace={onSubmitPlace}
    >
      {section === 'itineraries' && <ItinerarySection {...feedProps} onAdd={onShareItinerary} />}
      {section === 'places' && <PlaceSection {...feedProps} onAdd={onSubmitPlace} />}
      {section === 'own' && (
        <TabScrollView>
          <OwnSection
            emptyState={
              <NoContributions onShareItinerary={onShareItinerary} onSubmitPlace={onSubmitPlace} />
            }
          />
        </TabScrollView>
      )}
      <ItineraryPickerSheet
        isOpen={isPickerOpen}
        onSelect={(itineraryId) => navigation.navigate('ShareItinerary', { itineraryId })}
        onPlan={() => navigation.navigate('ItineraryPlanner', { states: filters.state })}
        onClose={() => setIsPickerOpen(false)}
      />
    </CommunityScreen>
  );
}
