export { ItineraryOutline } from './ui/ItineraryOutline';
