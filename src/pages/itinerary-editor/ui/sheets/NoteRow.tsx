import type { ReactNode } from 'react';

import { ListRow } from '@/shared/ui';

export function NoteRow({ note, onPress }: { note: string; onPress: () => void }): ReactNode {
  return (
    <ListRow
      icon="note-text-outline"
      title={note ? 'Note' : 'Add a note'}
      subtitle={note}
      onPress={onPress}
    />
  );
}
