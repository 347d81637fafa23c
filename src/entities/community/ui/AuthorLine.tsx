import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Landscape, type Author, type Category } from '@/shared/api';
import { FontScaleLimit, Text, Thumbnail } from '@/shared/ui';

const LANDSCAPES = Object.values(Landscape);
const AVATAR_CATEGORIES: Category[] = ['campsite', 'track', 'lookout', 'swimming'];

/** Round cover art, chosen by `userId` so that a user looks the same everywhere. */
function Avatar({ userId }: { userId: string }): ReactNode {
  const hash = parseInt(userId.slice(-6), 16);
  return (
    <View className="overflow-hidden rounded-full">
      <Thumbnail
        landscape={LANDSCAPES[hash % LANDSCAPES.length] ?? 'red-centre'}
        category={AVATAR_CATEGORIES[hash % AVATAR_CATEGORIES.length] ?? 'track'}
        size={36}
      />
    </View>
  );
}

type AuthorLineProps = { author: Author; caption?: string; trailing?: ReactNode };

export function AuthorLine({ author, caption, trailing }: AuthorLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar userId={author.id} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {author.displayName}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <FontScaleLimit>{trailing}</FontScaleLimit>
    </View>
  );
}
