import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlaceRead } from '@/shared/api';
import { IconButton, ListRow, type IconName } from '@/shared/ui';

type EndpointRowProps = {
  title: string;
  icon: IconName;
  place: PlaceRead | null;
  onPress: () => void;
  onClear: () => void;
};

export function EndpointRow({ title, icon, place, onPress, onClear }: EndpointRowProps): ReactNode {
  if (!place) return <ListRow icon={icon} title={title} value="Anywhere" onPress={onPress} />;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={icon}
          title={title}
          subtitle={place.name}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="close-circle"
        label={`Clear ${title.toLowerCase()}`}
        size={36}
        color="textSecondary"
        className="-ml-3 mr-2"
        onPress={onClear}
      />
    </View>
  );
}
