import type { ReactNode } from 'react';

import { MessageScreen } from '@/shared/ui';

type UnavailableScreenProps = { isLocked: boolean; onUnlock: () => void; onBack: () => void };

export function UnavailableScreen({
  isLocked,
  onUnlock,
  onBack,
}: UnavailableScreenProps): ReactNode {
  return isLocked ? (
    <MessageScreen
      headerTitle="Shared trip"
      cover={{ landscape: 'high-country', category: 'track' }}
      title="Shared trips are part of Premium"
      message="See this trip’s map and days, and copy it to make it your own."
      action={{ label: 'Unlock with Premium', variant: 'primary', onPress: onUnlock }}
      onBack={onBack}
    />
  ) : (
    <MessageScreen
      headerTitle="Shared trip"
      cover={{ landscape: 'red-centre', category: 'other' }}
      title="This trip isn’t shared any more"
      message="If you made a copy, it’s still in Trips."
      onBack={onBack}
    />
  );
}
