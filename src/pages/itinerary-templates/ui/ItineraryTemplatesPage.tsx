import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useListItineraryTemplates } from '@/shared/api';

import { ItineraryTemplatesScreen } from './ItineraryTemplatesScreen';

export function ItineraryTemplatesPage(): ReactNode {
  const navigation = useNavigation();
  const { data, error, refetch } = useListItineraryTemplates();
  return (
    <ItineraryTemplatesScreen
      templates={data?.items}
      error={error}
      onRetry={refetch}
      onOpen={(templateId) => navigation.navigate('ItineraryTemplate', { templateId })}
      onBack={navigation.goBack}
    />
  );
}
