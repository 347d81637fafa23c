import type { ReactNode } from 'react';

import { AuthorLine, formatTimeAgo, PhotoStrip } from '@/entities/community';
import { buildPhotoUrl } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import { Card } from '@/shared/ui';

import { useSubmission } from '../api/use-submission';

/** The author and photos of a submitted place. Renders nothing for any other place. */
export function SubmissionCredit({ place }: { place: PlaceRead }): ReactNode {
  const submission = useSubmission(place);
  if (!submission?.author) return null;
  return (
    <Card className="gap-3 p-3.5">
      <AuthorLine
        author={submission.author}
        caption={`Added this spot · ${formatTimeAgo(submission.createdAt)}`}
      />
      <PhotoStrip sources={submission.photoIds.map((id) => ({ uri: buildPhotoUrl(id, 'full') }))} />
    </Card>
  );
}
