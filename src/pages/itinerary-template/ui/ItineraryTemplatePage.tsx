import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { createItineraryFromPlan, useTimeline } from '@/entities/itinerary';
import { useStartItinerary } from '@/features/start-itinerary';
import { useGetItineraryTemplate } from '@/shared/api';
import { PendingScreen } from '@/shared/ui';

import { ItineraryTemplateScreen } from './ItineraryTemplateScreen';

export function ItineraryTemplatePage({
  route,
}: StaticScreenProps<{ templateId: string }>): ReactNode {
  const navigation = useNavigation();
  const startItinerary = useStartItinerary();
  const { data: template, error, refetch } = useGetItineraryTemplate(route.params.templateId);
  const itinerary = useMemo(
    () =>
      template ? createItineraryFromPlan(template, { notes: template.notes.join('\n') }) : null,
    [template],
  );
  const timeline = useTimeline(itinerary);

  if (!template || !timeline) {
    return (
      <PendingScreen
        title="Ready-made trip"
        error={error}
        offlineMessage="Ready-made trips need a signal."
        onRetry={refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ItineraryTemplateScreen
      timeline={timeline}
      summary={template.summary}
      notes={template.notes}
      onUse={() => startItinerary(timeline.itinerary, { replacesScreen: true })}
      onPlacePress={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
      onBack={navigation.goBack}
    />
  );
}
