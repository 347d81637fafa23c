import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ZonedTime } from '@/entities/itinerary';
import type { SnapshotState } from '@/entities/weather';
import { Icon, IconButton, openLink, Text, Touchable, type IconName } from '@/shared/ui';

import { formatFetchTime } from '../lib/local-time';

const CREDIT_LINKS = [
  { label: 'Data by Open-Meteo.com', url: 'https://open-meteo.com/' },
  { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];

const FETCH_TIME_PREFIXES = {
  loading: 'Updating · last updated',
  current: 'Updated',
  offline: 'Offline · last updated',
  failed: 'Couldn’t update · last updated',
};

type SnapshotHeadingProps = Omit<SnapshotState<unknown>, 'snapshot'> & {
  title: string;
  fetchedAt: number;
  now: ZonedTime;
};

/** A card's title above the age of its data, with a retry button after a failure. */
export function SnapshotHeading({
  title,
  fetchedAt,
  now,
  status,
  refetchSnapshot,
}: SnapshotHeadingProps): ReactNode {
  const isOutdated = status === 'offline' || status === 'failed';
  return (
    <>
      <View className="flex-1">
        <Text role="heading" variant="card">
          {title}
        </Text>
        <Text variant="caption" color={isOutdated ? 'warning' : 'textSecondary'}>
          {`${FETCH_TIME_PREFIXES[status]} ${formatFetchTime(fetchedAt, now)}`}
        </Text>
      </View>
      {status === 'failed' && (
        <IconButton
          icon="refresh"
          label="Try again"
          variant="outline"
          size={36}
          onPress={refetchSnapshot}
        />
      )}
    </>
  );
}

export function Measurements({
  items,
}: {
  items: { icon: IconName; label: string; value: string }[];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {items.map(({ icon, label, value }) => (
        <View key={label} accessible className="gap-0.5">
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={15} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
          <Text weight="semibold">{value}</Text>
        </View>
      ))}
    </View>
  );
}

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
