import type { ReactNode } from 'react';

import { apiSchemas, type CaseRead } from '@/shared/api';
import { TextFormSheet } from '@/shared/forms';

import { ACTION_TEXTS, REMOVAL_EFFECTS, type RemovalAction } from '../config/decision-texts';
import { getCaseNoun } from '../lib/get-case-noun';

export type Removal = { item: CaseRead; action: RemovalAction };

type RemovalSheetProps = {
  /** Null closes the sheet. */
  removal: Removal | null;
  onConfirm: (item: CaseRead, action: RemovalAction, note: string) => Promise<void>;
  onClose: () => void;
};

export function RemovalSheet({ removal, onConfirm, onClose }: RemovalSheetProps): ReactNode {
  const label = removal
    ? `${ACTION_TEXTS[removal.action].verb} this ${getCaseNoun(removal.item)}`
    : '';
  return (
    <TextFormSheet
      isOpen={removal !== null}
      title={`${label}?`}
      subtitle={removal ? REMOVAL_EFFECTS[removal.item.targetType][removal.action] : undefined}
      field={{
        label: removal?.item.place?.author
          ? 'Note to the contributor (optional)'
          : 'Note for the record (optional)',
        characterLimit: apiSchemas.decideModerationCaseBodyNoteMax,
      }}
      submitLabel={label}
      isDestructive={removal?.action === 'reject'}
      onSubmit={async (note) => removal && onConfirm(removal.item, removal.action, note)}
      onClose={onClose}
    />
  );
}
