import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { TemplateCard } from '@/entities/itinerary-template';
import type { ApiError, ItineraryTemplateSummary } from '@/shared/api';
import { EmptyState, ErrorState, Header, Screen, Skeleton, useBottomInset } from '@/shared/ui';

type ItineraryTemplatesScreenProps = {
  /** Undefined until loaded. */
  templates: ItineraryTemplateSummary[] | undefined;
  error: ApiError | null;
  onRetry: () => void;
  onOpen: (templateId: string) => void;
  onBack: () => void;
};

type ListPlaceholderProps = { isLoaded: boolean; error: ApiError | null; onRetry: () => void };

function ListPlaceholder({ isLoaded, error, onRetry }: ListPlaceholderProps): ReactNode {
  if (error) {
    return (
      <ErrorState
        error={error}
        onRetry={onRetry}
        offlineMessage="Ready-made trips need a signal. Your saved trips still work out here."
      />
    );
  }
  if (isLoaded) {
    return (
      <EmptyState
        cover={{ landscape: 'golden-plains', category: 'track' }}
        title="No ready-made trips yet"
        message="Choose Plan a trip on Home, and Saltbush lays one out for you."
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-6">
      <Skeleton className="h-60 rounded-[20px]" />
      <Skeleton className="h-60 rounded-[20px]" />
    </View>
  );
}

export function ItineraryTemplatesScreen({
  templates,
  error,
  onRetry,
  onOpen,
  onBack,
}: ItineraryTemplatesScreenProps): ReactNode {
  const paddingBottom = useBottomInset(16);
  return (
    <Screen>
      <Header title="Ready-made trips" onBack={onBack} />
      <FlatList
        data={templates}
        initialNumToRender={3}
        renderItem={({ item }) => (
          <TemplateCard template={item} size="large" onPress={() => onOpen(item.id)} />
        )}
        ListEmptyComponent={
          <ListPlaceholder isLoaded={templates !== undefined} error={error} onRetry={onRetry} />
        }
        contentContainerStyle={{ gap: 24, paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
      />
    </Screen>
  );
}
