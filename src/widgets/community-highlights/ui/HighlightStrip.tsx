import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { LoadErrorNotice } from '@/entities/community';
import { RatingSummary } from '@/entities/place';
import { Card, Notice, SkeletonRows, Text, Thumbnail } from '@/shared/ui';

import type { Highlight } from '../model/highlights';

type HighlightStripProps = {
  /** Undefined until loaded. */
  highlights: Highlight[] | undefined;
  error: Error | null;
  onRetry: () => void;
  onOpen: (highlight: Highlight) => void;
};

function HighlightCard({
  highlight,
  onPress,
}: {
  highlight: Highlight;
  onPress: () => void;
}): ReactNode {
  const { landscape, category, photoUrl, ratingAvg, ratingCount } = highlight;
  return (
    <Card onPress={onPress} className="w-[280px] flex-row items-center gap-3 p-2 pr-3">
      <Thumbnail landscape={landscape} category={category} photoUrl={photoUrl} />
      <View className="flex-1 gap-0.5">
        <Text variant="card" numberOfLines={1}>
          {highlight.title}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {highlight.details}
        </Text>
        <View className="flex-row items-center gap-2">
          <RatingSummary ratingAvg={ratingAvg} ratingCount={ratingCount} />
          <Text variant="label" color="textSecondary" numberOfLines={1} className="flex-1">
            {highlight.author?.displayName}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function StripPlaceholder({ highlights, error, onRetry }: HighlightStripProps): ReactNode {
  if (error) return <LoadErrorNotice error={error} pluralNoun="highlights" onRetry={onRetry} />;
  if (!highlights) return <SkeletonRows count={1} />;
  return (
    <Notice
      tone="neutral"
      icon="account-group-outline"
      message="Nothing has been shared here yet. Yours could be the first trip or spot."
    />
  );
}

export function HighlightStrip(props: HighlightStripProps): ReactNode {
  if (!props.highlights?.length) {
    return (
      <View className="px-4">
        <StripPlaceholder {...props} />
      </View>
    );
  }
  return (
    <FlatList
      horizontal
      data={props.highlights}
      renderItem={({ item }) => (
        <HighlightCard highlight={item} onPress={() => props.onOpen(item)} />
      )}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-3 px-4 pb-1"
    />
  );
}
