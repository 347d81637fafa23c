export { ShareItineraryPage } from './ui/ShareItineraryPage';
