import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Header, MenuSheet, Screen, SegmentedControl } from '@/shared/ui';

import type { CommunitySection } from '../model/feed-filters';

const SECTION_OPTIONS = [
  { value: 'itineraries', label: 'Trips' },
  { value: 'places', label: 'Spots' },
  { value: 'own', label: 'Yours' },
] as const;

type CommunityScreenProps = PropsWithChildren<{
  section: CommunitySection;
  onSectionChange: (section: CommunitySection) => void;
  onShareItinerary: () => void;
  onSubmitPlace: () => void;
}>;

export function CommunityScreen({
  section,
  children,
  ...handlers
}: CommunityScreenProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Screen>
      <Header
        title="Community"
        trailing={
          <Button label="Share" icon="plus" size="small" onPress={() => setIsMenuOpen(true)} />
        }
      />
      <View className="px-4 pb-3">
        <SegmentedControl
          label="Show"
          options={SECTION_OPTIONS}
          value={section}
          onChange={handlers.onSectionChange}
        />
      </View>
      {children}
      <MenuSheet
        isOpen={isMenuOpen}
        title="Share with the community"
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            icon: 'map-marker-path',
            title: 'Share a trip',
            subtitle: 'You see what becomes public first',
            onPress: handlers.onShareItinerary,
          },
          {
            icon: 'map-marker-plus-outline',
            title: 'Submit a spot',
            subtitle: 'A camp, track or swim we’re missing',
            onPress: handlers.onSubmitPlace,
          },
        ]}
      />
    </Screen>
  );
}
