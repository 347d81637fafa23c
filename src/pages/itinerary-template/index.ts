export { ItineraryTemplatePage } from './ui/ItineraryTemplatePage';
