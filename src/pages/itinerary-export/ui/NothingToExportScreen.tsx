import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, Header, Screen } from '@/shared/ui';

const REASONS = {
  noStops: {
    title: 'Nothing to export yet',
    message: 'Add a stop to this trip, and it’s ready for the glovebox.',
    actionLabel: 'Back to the trip',
  },
  notFound: {
    title: 'This trip isn’t here',
    message: 'It may have been deleted on another phone.',
    actionLabel: 'Go back',
  },
};

type NothingToExportScreenProps = { reason: keyof typeof REASONS; onBack: () => void };

export function NothingToExportScreen({ reason, onBack }: NothingToExportScreenProps): ReactNode {
  const { title, message, actionLabel } = REASONS[reason];
  return (
    <Screen>
      <Header title="Export trip" onBack={onBack} />
      <ScrollView contentContainerClassName="grow justify-center pb-24">
        <EmptyState
          cover={{ landscape: 'golden-plains', category: 'other' }}
          title={title}
          message={message}
          action={{ label: actionLabel, onPress: onBack }}
        />
      </ScrollView>
    </Screen>
  );
}
