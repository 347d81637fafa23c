import { useState, type ReactNode } from 'react';

import {
  REPORT_REASON_LABELS,
  REPORT_TARGET_NOUNS,
  useCommunityInvalidation,
} from '@/entities/community';
import { apiSchemas, createReport, type ReportReason, type ReportTargetType } from '@/shared/api';
import { TextFormSheet } from '@/shared/forms';
import { ListGroup, ListRow, showToast, type IconName } from '@/shared/ui';

export type ReportTarget =
  | { targetType: Exclude<ReportTargetType, 'guideReply'>; targetId: string }
  | { targetType: 'guideReply'; text: string };

const REASONS_BY_TARGET_TYPE: Record<ReportTargetType, ReportReason[]> = {
  comment: ['offensive', 'spam', 'inaccurate', 'privacy', 'other'],
  review: ['offensive', 'spam', 'inaccurate', 'privacy', 'other'],
  itinerary: ['inaccurate', 'restricted', 'offensive', 'spam', 'other'],
  place: ['inaccurate', 'restricted', 'offensive', 'other'],
  user: ['offensive', 'spam', 'privacy', 'other'],
  guideReply: ['inaccurate', 'offensive', 'other'],
};

const REASON_ICONS: Record<ReportReason, IconName> = {
  offensive: 'emoticon-angry-outline',
  spam: 'bullhorn-outline',
  inaccurate: 'alert-outline',
  restricted: 'gate',
  privacy: 'card-account-details-outline',
  other: 'help-circle-outline',
};

type ReportSheetProps = {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  onClose: () => void;
};

/** Asks a signed-in user for a reason, and sends the report. */
export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const invalidateCommunity = useCommunityInvalidation();
  const [reason, setReason] = useState<ReportReason>();
  const targetType = target?.targetType ?? 'comment';

  function closeSheet(): void {
    setReason(undefined);
    onClose();
  }

  async function sendReport(details: string): Promise<void> {
    if (!target) return;
    const { isTargetHidden } = await createReport({ ...target, reason, details });
    if (isTargetHidden) invalidateCommunity();
    showToast({ message: 'Thanks. A moderator will take a look.', icon: 'flag-outline' });
  }

  return (
    <TextFormSheet
      isOpen={target !== null}
      title={`Report this ${REPORT_TARGET_NOUNS[targetType]}`}
      subtitle="Choose a reason. Only moderators see it."
      field={{
        label: 'Anything to add? (optional)',
        characterLimit: apiSchemas.createReportBodyDetailsMax,
      }}
      submitLabel="Send report"
      canSubmit={reason !== undefined}
      onSubmit={sendReport}
      onClose={closeSheet}
    >
      <ListGroup>
        {REASONS_BY_TARGET_TYPE[targetType].map((value) => (
          <ListRow
            key={value}
            icon={REASON_ICONS[value]}
            title={REPORT_REASON_LABELS[value]}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ListGroup>
    </TextFormSheet>
  );
}
