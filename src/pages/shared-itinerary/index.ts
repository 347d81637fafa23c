export { SharedItineraryPage } from './ui/SharedItineraryPage';
