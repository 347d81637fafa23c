export { ItineraryPlannerPage } from './ui/ItineraryPlannerPage';
