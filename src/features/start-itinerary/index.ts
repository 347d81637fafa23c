export { useStartItinerary } from './model/use-start-itinerary';
