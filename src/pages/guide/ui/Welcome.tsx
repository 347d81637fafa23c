import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card, CoverArt, Icon, Text, type IconName } from '@/shared/ui';

import { IconTile } from './IconTile';

const EXAMPLES: { icon: IconName; text: string }[] = [
  { icon: 'image-filter-hdr', text: 'A long weekend over Barrington Tops, with some dirt' },
  { icon: 'caravan', text: 'A week from Adelaide to Coober Pedy, towing a van' },
  { icon: 'creation-outline', text: 'Somewhere quiet in the Flinders' },
  { icon: 'gas-station-outline', text: 'Where can I get diesel near Marree?' },
];

/** The empty conversation, with example requests. */
export function Welcome({ onSend }: { onSend: (text: string) => void }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      className="flex-1"
      contentContainerClassName="gap-4 p-4"
    >
      <CoverArt
        landscape="red-centre"
        category="track"
        className="rounded-card"
        style={{ aspectRatio: 2 }}
      />
      <View className="gap-1">
        <Text role="heading" variant="display">
          Where to next?
        </Text>
        <Text color="textSecondary">
          Tell me where, how long and what you drive. I’ll lay out a trip of real places on real
          roads.
        </Text>
      </View>
      <View className="gap-2">
        {EXAMPLES.map(({ icon, text }) => (
          <Card
            key={text}
            aria-label={text}
            onPress={() => onSend(text)}
            className="flex-row items-center gap-3 px-3 py-2.5"
          >
            <IconTile icon={icon} />
            <Text className="flex-1">{text}</Text>
            <Icon name="arrow-top-right" size={17} color="textSecondary" />
          </Card>
        ))}
      </View>
    </ScrollView>
  );
}
