import { ItineraryExportPage } from '@/pages/itinerary-export';

export const exportScreens = {
  ItineraryExport: { screen: ItineraryExportPage, linking: 'trips/:itineraryId/export' },
} as const;
