import { ItineraryEditorPage } from '@/pages/itinerary-editor';
import { RouteMapPage } from '@/pages/route-map';

export const editorScreens = {
  ItineraryEditor: { screen: ItineraryEditorPage, linking: 'trips/:itineraryId' },
  RouteMap: {
    screen: RouteMapPage,
    linking: { path: 'trips/:itineraryId/map', parse: { dayIndex: Number } },
  },
} as const;
