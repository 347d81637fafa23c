export { PlaceMenu } from './ui/PlaceMenu';
export { ReviewSection } from './ui/ReviewSection';
export { SubmissionCredit } from './ui/SubmissionCredit';
