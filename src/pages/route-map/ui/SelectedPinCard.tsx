import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCoordinates } from '@/shared/lib';
import { IconButton, Text, Thumbnail, Touchable } from '@/shared/ui';

import type { PinDescription } from '../lib/describe-pin';

type SelectedPinCardProps = {
  pin: PinDescription;
  onOpenPlace: (placeId: string) => void;
  onClose: () => void;
};

export function SelectedPinCard({
  pin: { place, detail },
  onOpenPlace,
  onClose,
}: SelectedPinCardProps): ReactNode {
  const { placeId } = place;
  return (
    <View className="flex-row items-start gap-2">
      <Touchable
        disabled={placeId === null}
        className="flex-1 flex-row items-center gap-3"
        onPress={() => placeId && onOpenPlace(placeId)}
      >
        <Thumbnail landscape={place.landscape} category={place.category} size={88} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
          <Text variant="section" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="label" weight="semibold" color={placeId ? 'accent' : 'textSecondary'}>
            {placeId ? 'About this place' : formatCoordinates(place)}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label="Close" variant="tonal" size={34} onPress={onClose} />
    </View>
  );
}
