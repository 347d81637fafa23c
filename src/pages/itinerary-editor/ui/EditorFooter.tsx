import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/shared/ui';

import { useIsDragging } from '../model/drag-store';

type EditorFooterProps = { onExport: () => void; onAddStop: () => void };

export function EditorFooter({ onExport, onAddStop }: EditorFooterProps): ReactNode {
  if (useIsDragging()) return null;
  return (
    <ActionBar>
      <Button
        label="Export"
        icon="tray-arrow-up"
        variant="outline"
        className="min-w-[37%]"
        onPress={onExport}
      />
      <Button label="Add stop" icon="plus" className="flex-1" onPress={onAddStop} />
    </ActionBar>
  );
}
