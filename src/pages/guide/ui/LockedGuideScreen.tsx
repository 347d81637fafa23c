import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SHADOWS } from '@/shared/theme';
import {
  ActionBar,
  Badge,
  Button,
  CoverArt,
  Header,
  Screen,
  Text,
  TitleBlock,
  type IconName,
} from '@/shared/ui';

import { IconTile } from './IconTile';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'map-marker-path',
    title: 'A whole trip from one sentence',
    detail: 'Verified camps, tracks and fuel, in driving order. Change anything by asking.',
  },
  {
    icon: 'microphone-outline',
    title: 'Talk instead of typing',
    detail: 'Plan and search by voice, and hear the replies.',
  },
  {
    icon: 'creation-outline',
    title: 'Discover quiet places',
    detail: 'Remote camps and swims beyond the usual stops.',
  },
];

type LockedGuideScreenProps = { onUnlock: () => void; onBack: () => void };

export function LockedGuideScreen({ onUnlock, onBack }: LockedGuideScreenProps): ReactNode {
  const coverHeight = useSafeAreaFrame().height / 3;
  return (
    <Screen>
      <Header
        title="Guide"
        onBack={onBack}
        trailing={<Badge size="large" tone="accent" icon="lock-outline" label="Premium" />}
      />
      <ScrollView className="flex-1" contentContainerClassName="gap-5 px-4 pb-5 pt-1">
        <View>
          <CoverArt
            landscape="high-country"
            category="track"
            className="rounded-card"
            style={{ height: coverHeight }}
          />
          <View
            className="-mt-7 mr-3 max-w-[80%] self-end rounded-card rounded-br-md border border-floatingBorder bg-surface px-3.5 py-2.5"
            style={SHADOWS.floating}
          >
            <Text>“Three days over Barrington Tops, with some dirt and a swim.”</Text>
          </View>
        </View>
        <Text role="heading" variant="display">
          Plan a trip just by asking
        </Text>
        {BENEFITS.map(({ icon, title, detail }) => (
          <View key={title} className="flex-row gap-3">
            <IconTile icon={icon} />
            <TitleBlock title={title} subtitle={detail} />
          </View>
        ))}
      </ScrollView>
      <ActionBar>
        <Button label="Unlock with Premium" className="flex-1" onPress={onUnlock} />
      </ActionBar>
    </Screen>
  );
}
