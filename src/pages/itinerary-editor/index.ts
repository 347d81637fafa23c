export { ItineraryEditorPage } from './ui/ItineraryEditorPage';
