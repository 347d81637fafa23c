import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState, LoadErrorNotice, SkeletonRows } from '@/shared/ui';

import type { PagedList } from '../api/use-paged-list';

type PagedFlatListProps<Item> = {
  list: PagedList<Item>;
  pluralNoun: string;
  header?: ReactNode;
  emptyState: ReactElement;
  /** Shown until the first page has loaded. */
  skeleton?: ReactElement;
  /** Default: the bottom safe area and a margin. */
  bottomInset?: number;
  renderItem: (item: Item) => ReactElement;
};

/** A screen's list, with pull to refresh, infinite scrolling and its loading and failed states. */
export function PagedFlatList<Item extends { id: string }>({
  list,
  pluralNoun,
  header,
  emptyState,
  skeleton = <SkeletonRows />,
  bottomInset,
  renderItem,
}: PagedFlatListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { items, error, refetchItems } = list;

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await refetchItems();
    setIsRefreshing(false);
  }

  function renderFooter(): ReactElement | null {
    if (list.isLoadingNextPage) return <SkeletonRows count={1} />;
    if (!error || !list.isNextPageError) return null;
    return (
      <LoadErrorNotice
        error={error}
        pluralNoun={`more ${pluralNoun}`}
        onRetry={list.loadNextPage}
      />
    );
  }

  const placeholder = error ? <ErrorState error={error} onRetry={refetchItems} /> : skeleton;
  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={4}
      windowSize={5}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      onEndReached={error ? undefined : list.loadNextPage}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          {items && error && !list.isNextPageError && (
            <LoadErrorNotice error={error} pluralNoun={pluralNoun} onRetry={refetchItems} />
          )}
        </View>
      }
      ListEmptyComponent={items ? emptyState : placeholder}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={{
        gap: 10,
        paddingHorizontal: 16,
        paddingBottom: bottomInset ?? insets.bottom + 16,
      }}
    />
  );
}
