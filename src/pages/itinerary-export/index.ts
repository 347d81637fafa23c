export { ItineraryExportPage } from './ui/ItineraryExportPage';
