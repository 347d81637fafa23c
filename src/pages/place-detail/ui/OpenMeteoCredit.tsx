import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openLink, Text, Touchable } from '@/shared/ui';

const CREDIT_LINKS = [
  { label: 'Data by Open-Meteo.com', url: 'https://open-meteo.com/' },
  { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];

export function OpenMeteoCredit(): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {CREDIT_LINKS.map(({ label, url }) => (
        <Touchable
          key={url}
          role="link"
          hitSlop={{ top: 15, bottom: 15 }}
          onPress={() => openLink(url)}
        >
          <Text variant="badge" weight="regular" color="textSecondary" className="underline">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
