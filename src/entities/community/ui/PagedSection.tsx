import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, LoadErrorNotice, SkeletonRows } from '@/shared/ui';

import type { PagedList } from '../api/use-paged-list';

type PagedSectionProps<Item> = {
  list: PagedList<Item>;
  pluralNoun: string;
  emptyState: ReactNode;
  renderItem: (item: Item) => ReactNode;
};

/** A list inside a scrolling screen, which grows by a page at each press of its button. */
export function PagedSection<Item extends { id: string }>({
  list,
  pluralNoun,
  emptyState,
  renderItem,
}: PagedSectionProps<Item>): ReactNode {
  const { items, error } = list;
  return (
    <View className="gap-2.5">
      {items?.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {error ? (
        <LoadErrorNotice error={error} pluralNoun={pluralNoun} onRetry={list.refetchItems} />
      ) : (
        <>
          {!items && <SkeletonRows count={1} />}
          {items?.length === 0 && emptyState}
          {list.hasNextPage && (
            <Button
              label={`More ${pluralNoun}`}
              variant="outline"
              size="medium"
              isLoading={list.isLoadingNextPage}
              onPress={list.loadNextPage}
            />
          )}
        </>
      )}
    </View>
  );
}
