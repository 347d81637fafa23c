import { useState, type ComponentProps, type ReactNode } from 'react';

import { REPORT_TARGET_NOUNS, useCommunityAction } from '@/entities/community';
import { useSession, useSignInGuard } from '@/entities/session';
import { blockUser, type Author } from '@/shared/api';
import { IconButton, MenuSheet } from '@/shared/ui';

import { ReportSheet, type ReportTarget } from './ReportSheet';

type MenuItem = ComponentProps<typeof MenuSheet>['items'][number];

type ContentMenuProps = {
  title: string;
  target: ReportTarget;
  author?: Author | null;
  /** Replace the report and block actions when the viewer is `author`. */
  ownItems?: MenuItem[];
  isFloating?: boolean;
  onBlocked?: () => void;
};

/** A button that opens an item's actions: report it, and report or block its author. */
export function ContentMenu({
  title,
  target,
  author,
  ownItems,
  isFloating = false,
  onBlocked,
}: ContentMenuProps): ReactNode {
  const { user } = useSession();
  const guardSignIn = useSignInGuard();
  const runAction = useCommunityAction();
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  async function confirmBlock({ id, displayName }: Author): Promise<void> {
    const isBlocked = await runAction({
      confirmation: {
        title: `Block ${displayName}?`,
        message:
          'You won’t see their posts, and they can’t rate or comment on your trips. You can unblock them in Settings.',
        confirmLabel: 'Block',
      },
      request: () => blockUser(id),
      successMessage: `${displayName} is blocked`,
    });
    if (isBlocked) onBlocked?.();
  }

  function listItems(): MenuItem[] {
    const reportItem: MenuItem = {
      icon: 'flag-outline',
      title: `Report this ${REPORT_TARGET_NOUNS[target.targetType]}`,
      onPress: () => guardSignIn(() => setReportTarget(target)),
    };
    if (!author) return [reportItem];
    if (author.id === user?.id) return ownItems ?? [reportItem];
    return [
      reportItem,
      {
        icon: 'account-alert-outline',
        title: `Report ${author.displayName}`,
        onPress: () =>
          guardSignIn(() => setReportTarget({ targetType: 'user', targetId: author.id })),
      },
      {
        icon: 'account-cancel-outline',
        title: `Block ${author.displayName}`,
        isDestructive: true,
        onPress: () => guardSignIn(() => void confirmBlock(author)),
      },
    ];
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${title}`}
        variant={isFloating ? 'floating' : 'plain'}
        color={isFloating ? 'text' : 'textSecondary'}
        size={isFloating ? 40 : 36}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title={title}
        items={listItems()}
        onClose={() => setIsOpen(false)}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
