export { ItineraryRow } from './ui/ItineraryRow';
