import type { ReactNode } from 'react';
import { View } from 'react-native';

import { itineraryStore, useRecordState, type ItineraryRecord } from '@/entities/itinerary';
import { navigationRef } from '@/shared/navigation';
import { Notice, showToast } from '@/shared/ui';

import { useConflictCopies } from '../model/use-conflict-copies';
import { useSyncProblems } from '../model/use-sync-problems';
import { ConflictCard } from './ConflictCard';

function keepCopy(itineraryId: string): void {
  itineraryStore.keepConflictCopy(itineraryId);
  const onPress = (): void => navigationRef.navigate('ItineraryEditor', { itineraryId });
  showToast({ message: 'Kept as a copy', icon: 'check', action: { label: 'View trip', onPress } });
}

function discardCopy(itineraryId: string): void {
  const restoreCopy = itineraryStore.deleteItinerary(itineraryId);
  showToast({ message: 'Version discarded', action: { label: 'Undo', onPress: restoreCopy } });
}

function StoredConflictCard({ record }: { record: ItineraryRecord }): ReactNode {
  const { itinerary, conflictOfId } = record;
  const isOriginalDeleted = useRecordState(
    ({ records }) => records[conflictOfId ?? '']?.isDeleted ?? true,
  );
  return (
    <ConflictCard
      itinerary={itinerary}
      isOriginalDeleted={isOriginalDeleted}
      onKeep={() => keepCopy(itinerary.id)}
      onDiscard={() => discardCopy(itinerary.id)}
    />
  );
}

type SyncNoticesProps = { itineraryId?: string; className?: string };

/** Shows storage and sync problems and conflict copies: all of them, or those of one itinerary. */
export function SyncNotices({ itineraryId, className = '' }: SyncNoticesProps): ReactNode {
  const problems = useSyncProblems(itineraryId);
  const conflictCopies = useConflictCopies(itineraryId);
  if (problems.length === 0 && conflictCopies.length === 0) return null;
  return (
    <View className={`gap-2 ${className}`}>
      {problems.map((problem) => (
        <Notice key={problem.title} {...problem} />
      ))}
      {conflictCopies.map((record) => (
        <StoredConflictCard key={record.itinerary.id} record={record} />
      ))}
    </View>
  );
}
