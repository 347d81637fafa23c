export { ItineraryListPage } from './ui/ItineraryListPage';
