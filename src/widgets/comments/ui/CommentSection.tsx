import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { sendWithTerms, useCommunityAction, usePagedList } from '@/entities/community';
import { useSession, useSignInGuard } from '@/entities/session';
import {
  apiSchemas,
  createComment,
  deleteComment,
  getListCommentsQueryKey,
  listComments,
  type CommentTargetType,
} from '@/shared/api';
import { TextFormSheet } from '@/shared/forms';
import { useLiveTopic } from '@/shared/live';

import { CommentList } from './CommentList';

type CommentSectionProps = { targetType: CommentTargetType; targetId: string };

/** The live comments of a place or shared itinerary. */
export function CommentSection(target: CommentSectionProps): ReactNode {
  const { user } = useSession();
  const guardSignIn = useSignInGuard();
  const runAction = useCommunityAction();
  // Set while the sheet is open. A resend after a timeout reuses it, and so posts no duplicate.
  const [requestId, setRequestId] = useState<string>();
  const comments = usePagedList(getListCommentsQueryKey(target), (cursor, signal) =>
    listComments({ ...target, cursor }, signal),
  );
  useLiveTopic(`comments:${target.targetId}`, comments.refetchItems);

  async function sendComment(text: string): Promise<void> {
    await sendWithTerms(() => createComment({ ...target, text, requestId }));
    void comments.refetchItems();
  }

  function confirmDeletion(commentId: string): void {
    void runAction({
      confirmation: {
        title: 'Delete your comment?',
        message: 'This can’t be undone.',
        confirmLabel: 'Delete',
      },
      request: () => deleteComment(commentId),
      successMessage: 'Comment deleted',
    });
  }

  return (
    <>
      <CommentList
        comments={comments}
        onCompose={() => guardSignIn(() => setRequestId(randomUUID()))}
        onDelete={confirmDeletion}
      />
      <TextFormSheet
        isOpen={requestId !== undefined}
        title="Add a comment"
        subtitle={user ? `Posting as ${user.displayName}` : undefined}
        field={{
          label: 'Your comment',
          placeholder: 'Road conditions, tips or a question',
          characterLimit: apiSchemas.createCommentBodyTextMax,
          autoFocus: true,
        }}
        isTextRequired
        submitLabel="Post comment"
        onSubmit={sendComment}
        onClose={() => setRequestId(undefined)}
      />
    </>
  );
}
