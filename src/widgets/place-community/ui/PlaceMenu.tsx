import type { ReactNode } from 'react';

import { ContentMenu } from '@/features/report-content';
import type { PlaceRead } from '@/shared/api';

import { useSubmission } from '../api/use-submission';

export function PlaceMenu({ place }: { place: PlaceRead }): ReactNode {
  const submission = useSubmission(place);
  return (
    <ContentMenu
      isFloating
      title={place.name}
      target={{ targetType: 'place', targetId: place.id }}
      author={submission?.author}
    />
  );
}
