import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { TemplateCard } from '@/entities/itinerary-template';
import type { ApiError, ItineraryTemplateSummary } from '@/shared/api';
import { LoadErrorNotice, SectionHeader, Skeleton } from '@/shared/ui';

export type TemplateStripProps = {
  /** Undefined until loaded. */
  templates: ItineraryTemplateSummary[] | undefined;
  error: ApiError | null;
  onRetry: () => void;
  onOpen: (templateId: string) => void;
  onSeeAll: () => void;
};

function TemplateSkeletons(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-row gap-3">
      {[0, 1, 2].map((index) => (
        <View key={index} className="w-[156px] gap-2">
          <Skeleton className="h-[102px] rounded-[14px]" />
          <Skeleton className="h-3.5 w-4/5 rounded-full" />
          <Skeleton className="h-3 w-3/5 rounded-full" />
        </View>
      ))}
    </View>
  );
}

export function TemplateStrip({
  templates,
  error,
  onRetry,
  onOpen,
  onSeeAll,
}: TemplateStripProps): ReactNode {
  return (
    <View className="gap-2.5">
      <SectionHeader
        title="Ready-made trips"
        action={{ label: 'See all', onPress: onSeeAll }}
        className="px-4"
      />
      {error && !templates ? (
        <View className="px-4">
          <LoadErrorNotice error={error} pluralNoun="ready-made trips" onRetry={onRetry} />
        </View>
      ) : (
        <FlatList
          horizontal
          data={templates}
          initialNumToRender={3}
          renderItem={({ item }) => (
            <TemplateCard template={item} size="small" onPress={() => onOpen(item.id)} />
          )}
          ListEmptyComponent={TemplateSkeletons}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-3 px-4"
        />
      )}
    </View>
  );
}
