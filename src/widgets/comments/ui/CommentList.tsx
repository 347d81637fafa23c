import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorLine, formatTimeAgo, PagedSection, type PagedList } from '@/entities/community';
import { ContentMenu } from '@/features/report-content';
import type { CommentRead } from '@/shared/api';
import { Icon, SectionHeader, Text, Touchable } from '@/shared/ui';

type CommentListProps = {
  comments: PagedList<CommentRead>;
  onCompose: () => void;
  onDelete: (commentId: string) => void;
};

export function CommentList({ comments, onCompose, onDelete }: CommentListProps): ReactNode {
  function renderComment({ id, author, text, createdAt }: CommentRead): ReactNode {
    const menu = (
      <ContentMenu
        title={`${author.displayName}’s comment`}
        target={{ targetType: 'comment', targetId: id }}
        author={author}
        ownItems={[
          {
            icon: 'trash-can-outline',
            title: 'Delete comment',
            isDestructive: true,
            onPress: () => onDelete(id),
          },
        ]}
      />
    );
    return (
      <View className="gap-1 py-1">
        <AuthorLine author={author} caption={formatTimeAgo(createdAt)} trailing={menu} />
        <Text className="pl-[46px]">{text}</Text>
      </View>
    );
  }

  return (
    <View className="gap-3 pt-3">
      <SectionHeader title="Comments" />
      <Touchable
        aria-label="Add a comment"
        onPress={() => onCompose()}
        className="min-h-11 flex-row items-center gap-2.5 rounded-full border border-outline bg-surface px-4"
      >
        <Icon name="comment-outline" size={18} color="textSecondary" />
        <Text color="textSecondary">Add a comment</Text>
      </Touchable>
      <PagedSection
        list={comments}
        pluralNoun="comments"
        renderItem={renderComment}
        emptyState={
          <Text color="textSecondary">
            No comments yet. Ask a question, or say how the road was.
          </Text>
        }
      />
    </View>
  );
}
