import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sendRequest } from '@/shared/api/http-client';
import { Text } from '@/shared/ui';

const RIBBON_HEIGHT = 14;

export function SampleRoadsRibbon(): ReactNode {
  const insets = useSafeAreaInsets();
  const { data } = useQuery({
    queryKey: ['/dev/status'],
    queryFn: () => sendRequest<{ usesSampleRoads: boolean }>({ url: '/dev/status' }),
  });
  if (!data?.usesSampleRoads) return null;
  return (
    <View
      className="absolute self-center rounded-full bg-warningContainer px-2"
      style={{ top: Math.max(0, insets.top - RIBBON_HEIGHT + 2), pointerEvents: 'none' }}
    >
      <Text variant="badge" color="warning" allowFontScaling={false}>
        Sample roads
      </Text>
    </View>
  );
}
