import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagedFlatList, type PagedList } from '@/entities/community';
import type { CaseRead } from '@/shared/api';
import { EmptyState, Header, Screen, SegmentedControl } from '@/shared/ui';

import { CaseCard, type CaseHandlers } from './CaseCard';

const STATUS_OPTIONS = [
  { value: false, label: 'Waiting' },
  { value: true, label: 'Decided' },
];

type ModerationQueueScreenProps = CaseHandlers & {
  cases: PagedList<CaseRead>;
  isDecided: boolean;
  approvingId: string | null;
  onIsDecidedChange: (isDecided: boolean) => void;
  onBack: () => void;
};

export function ModerationQueueScreen({
  cases,
  isDecided,
  approvingId,
  onIsDecidedChange,
  onBack,
  ...handlers
}: ModerationQueueScreenProps): ReactNode {
  return (
    <Screen>
      <Header title="Moderation queue" onBack={onBack} />
      <View className="px-4 pb-1">
        <SegmentedControl
          label="Show"
          options={STATUS_OPTIONS}
          value={isDecided}
          onChange={onIsDecidedChange}
        />
      </View>
      <PagedFlatList
        key={String(isDecided)}
        list={cases}
        pluralNoun="reports"
        renderItem={(item) => (
          <CaseCard item={item} isApproving={item.id === approvingId} {...handlers} />
        )}
        emptyState={
          <EmptyState
            cover={{ landscape: 'tropical-north', category: 'swimming' }}
            title={isDecided ? 'No decisions yet' : 'All clear'}
            message={
              isDecided
                ? 'Each decision shows up here, with who made it and when.'
                : 'New spots and reports show up here as they come in.'
            }
          />
        }
      />
    </Screen>
  );
}
