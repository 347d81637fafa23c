import type { ReactNode } from 'react';

import { Sheet } from '@/shared/ui';

import { PlaceSearchList, type PlaceSearchListProps } from './PlaceSearchList';

type PlacePickerSheetProps = PlaceSearchListProps & {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
};

export function PlacePickerSheet({
  isOpen,
  title,
  subtitle,
  onClose,
  ...props
}: PlacePickerSheetProps): ReactNode {
  return (
    <Sheet isFullHeight isOpen={isOpen} title={title} subtitle={subtitle} onClose={onClose}>
      <PlaceSearchList {...props} />
    </Sheet>
  );
}
