import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { TemplateCard } from '@/entities/itinerary-template';
import type { ApiError, ItineraryTemplateSummary } from '@/shared/api';
import { ErrorState, Header, Screen, Skeleton, useBottomInset } from '@/shared/ui';

type ItineraryTemplatesScreenProps = {
  /** Undefined until loaded. */
  templates: ItineraryTemplateSummary[] | undefined;
  error: ApiError | null;
  onRetry: () => void;
  onOpen: (templateId: string) => void;
  onBack: () => void;
};

export function ItineraryTemplatesScreen({
  templates,
  error,
  onRetry,
  onOpen,
  onBack,
}: ItineraryTemplatesScreenProps): ReactNode {
  const paddingBottom = useBottomInset(16);
  const skeletons = (
    <View accessible role="progressbar" aria-label="Loading" className="gap-6">
      <Skeleton className="h-60 rounded-[20px]" />
      <Skeleton className="h-60 rounded-[20px]" />
    </View>
  );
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
          error ? (
            <ErrorState
              error={error}
              onRetry={onRetry}
              offlineMessage="Ready-made trips need a signal. Your saved trips still work out here."
            />
          ) : (
            skeletons
          )
        }
        contentContainerStyle={{ gap: 24, paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
      />
    </Screen>
  );
}
