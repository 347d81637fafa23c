import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, Header, Screen } from '@/shared/ui';

export function NothingToExportScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <Screen>
      <Header title="Export trip" onBack={onBack} />
      <ScrollView contentContainerClassName="grow justify-center pb-24">
        <EmptyState
          cover={{ landscape: 'golden-plains', category: 'other' }}
          title="Nothing to export yet"
          message="Add a stop to this trip, and it’s ready for the glovebox."
          action={{ label: 'Go back', onPress: onBack }}
        />
      </ScrollView>
    </Screen>
  );
}
