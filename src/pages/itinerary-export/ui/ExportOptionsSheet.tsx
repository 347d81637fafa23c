import type { ReactNode } from 'react';

import { ListGroup, Sheet, SwitchRow } from '@/shared/ui';

import type { ContentOptions } from '../model/export-model';

type ExportOptionsSheetProps = {
  isOpen: boolean;
  options: ContentOptions;
  onChange: (options: ContentOptions) => void;
  onClose: () => void;
};

export function ExportOptionsSheet({
  isOpen,
  options,
  onChange,
  onClose,
}: ExportOptionsSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title="What to include" onClose={onClose}>
      <ListGroup>
        <SwitchRow
          icon="note-text-outline"
          title="Notes"
          subtitle="Your trip, day and stop notes"
          isOn={options.includesNotes}
          onChange={(includesNotes) => onChange({ ...options, includesNotes })}
        />
        <SwitchRow
          icon="shield-account-outline"
          title="Trip intentions"
          subtitle="A page to leave with a contact"
          isOn={options.includesIntentions}
          onChange={(includesIntentions) => onChange({ ...options, includesIntentions })}
        />
      </ListGroup>
    </Sheet>
  );
}
