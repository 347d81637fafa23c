import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { FormScrollView } from './FormScrollView';
import { Header } from './Header';
import { Screen } from './Screen';

type MessageScreenProps = EmptyStateProps & { headerTitle: string; onBack: () => void };

/** Replaces a screen whose content is missing or locked. The default `action` goes back. */
export function MessageScreen({ headerTitle, onBack, ...props }: MessageScreenProps): ReactNode {
  return (
    <Screen>
      <Header title={headerTitle} onBack={onBack} />
      <FormScrollView className="py-4">
        <EmptyState action={{ label: 'Go back', onPress: onBack }} {...props} />
      </FormScrollView>
    </Screen>
  );
}
