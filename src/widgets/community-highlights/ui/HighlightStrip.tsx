import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { RatingSummary } from '@/entities/place';
import {
  Card,
  LoadErrorNotice,
  Notice,
  SkeletonRows,
  Text,
  Thumbnail,
  TitleBlock,
  useHasLargeText,
} from '@/shared/ui';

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
  const hasLargeText = useHasLargeText();
  return (
    <Card
      onPress={onPress}
      className="flex-row items-center gap-3 p-2 pr-3"
      style={{ width: hasLargeText ? 316 : 280 }}
    >
      <Thumbnail landscape={landscape} category={category} photoUrl={photoUrl} />
      <TitleBlock title={highlight.title} subtitle={highlight.details} numberOfLines={2}>
        <View className={`flex-row items-center gap-x-2 ${hasLargeText ? 'flex-wrap' : ''}`}>
          <RatingSummary ratingAvg={ratingAvg} ratingCount={ratingCount} />
          <Text variant="label" color="textSecondary" numberOfLines={1} className="shrink">
            {highlight.author?.displayName}
          </Text>
        </View>
      </TitleBlock>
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
