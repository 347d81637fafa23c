export { AddToItinerarySheet } from './ui/AddToItinerarySheet';
export { usePlaceDayLabels } from './model/use-place-day-labels';
