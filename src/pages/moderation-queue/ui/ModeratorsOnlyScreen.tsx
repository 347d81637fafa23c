import type { ReactNode } from 'react';

import { MessageScreen } from '@/shared/ui';

export function ModeratorsOnlyScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <MessageScreen
      headerTitle="Moderation queue"
      cover={{ landscape: 'golden-plains', category: 'lookout' }}
      title="For moderators only"
      message="Sign in as a moderator to see the queue."
      onBack={onBack}
    />
  );
}
