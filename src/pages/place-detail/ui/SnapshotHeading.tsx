import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ZonedTime } from '@/entities/itinerary';
import type { SnapshotState } from '@/entities/weather';
import { IconButton, Text } from '@/shared/ui';

import { formatFetchTime } from '../lib/local-time';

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
