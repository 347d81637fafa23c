export { ItineraryTemplatesPage } from './ui/ItineraryTemplatesPage';
