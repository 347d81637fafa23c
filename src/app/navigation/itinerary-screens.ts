import { ItineraryEditorPage } from '@/pages/itinerary-editor';
import { ItineraryExportPage } from '@/pages/itinerary-export';
import { ItineraryPlannerPage } from '@/pages/itinerary-planner';
import { ItineraryTemplatePage } from '@/pages/itinerary-template';
import { ItineraryTemplatesPage } from '@/pages/itinerary-templates';
import { RouteMapPage } from '@/pages/route-map';

export const itineraryScreens = {
  ItineraryEditor: { screen: ItineraryEditorPage, linking: 'trips/:itineraryId' },
  RouteMap: {
    screen: RouteMapPage,
    linking: { path: 'trips/:itineraryId/map', parse: { dayIndex: Number } },
  },
  ItineraryExport: { screen: ItineraryExportPage, linking: 'trips/:itineraryId/export' },
  ItineraryPlanner: { screen: ItineraryPlannerPage },
  ItineraryTemplates: { screen: ItineraryTemplatesPage, linking: 'ready-made' },
  ItineraryTemplate: { screen: ItineraryTemplatePage, linking: 'ready-made/:templateId' },
} as const;
