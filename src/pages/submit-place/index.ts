export { SubmitPlacePage } from './ui/SubmitPlacePage';
