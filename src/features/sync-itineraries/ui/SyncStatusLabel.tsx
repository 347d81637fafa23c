import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useItinerary, useOfflineReadiness, type OfflineReadiness } from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import type { ColorName } from '@/shared/theme';
import { Icon, Text, type IconName } from '@/shared/ui';

import { useSyncStatus, type SyncStatus } from '../model/sync-status';

const APPEARANCES: Record<SyncStatus, { label: string; icon: IconName; color: ColorName }> = {
  writeFailed: { label: 'Not saved on this phone', icon: 'alert-circle-outline', color: 'error' },
  conflict: { label: 'Two versions', icon: 'call-split', color: 'warning' },
  draft: { label: 'Draft', icon: 'cellphone', color: 'textSecondary' },
  needsSignIn: { label: 'Sign in to sync', icon: 'cloud-off-outline', color: 'warning' },
  needsSubscription: { label: 'Sync paused', icon: 'cloud-lock-outline', color: 'warning' },
  rejected: { label: 'Couldn’t sync', icon: 'cloud-alert-outline', color: 'error' },
  queued: { label: 'Waiting to sync', icon: 'cloud-clock-outline', color: 'textSecondary' },
  syncing: { label: 'Syncing', icon: 'cloud-sync-outline', color: 'textSecondary' },
  uploaded: { label: 'Backed up', icon: 'cloud-check-outline', color: 'textSecondary' },
  upToDate: { label: 'Up to date', icon: 'cloud-check-outline', color: 'secondary' },
};

const READINESS_LABELS: Record<OfflineReadiness, string> = {
  ready: 'Ready offline',
  preparing: 'Saving route',
  needsConnection: 'Route needs signal',
};

type SyncStatusTextProps = { status: SyncStatus; readiness: OfflineReadiness };

export function SyncStatusText({ status, readiness }: SyncStatusTextProps): ReactNode {
  const { label, icon, color } = APPEARANCES[status];
  const shownColor = readiness === 'needsConnection' && color !== 'error' ? 'warning' : color;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} color={shownColor} />
      <Text variant="caption" color={shownColor} className="shrink">
        {joinDetails(label, status !== 'writeFailed' && READINESS_LABELS[readiness])}
      </Text>
    </View>
  );
}

/** Says whether an itinerary is up to date, and whether it is ready for use with no signal. */
export function SyncStatusLabel({ itineraryId }: { itineraryId: string }): ReactNode {
  const status = useSyncStatus(itineraryId);
  const readiness = useOfflineReadiness(useItinerary(itineraryId));
  return <SyncStatusText status={status} readiness={readiness} />;
}
