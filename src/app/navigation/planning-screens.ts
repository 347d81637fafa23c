import { ItineraryPlannerPage } from '@/pages/itinerary-planner';
import { ItineraryTemplatePage } from '@/pages/itinerary-template';
import { ItineraryTemplatesPage } from '@/pages/itinerary-templates';

export const planningScreens = {
  ItineraryPlanner: { screen: ItineraryPlannerPage },
  ItineraryTemplates: { screen: ItineraryTemplatesPage, linking: 'ready-made' },
  ItineraryTemplate: { screen: ItineraryTemplatePage, linking: 'ready-made/:templateId' },
} as const;
