export { ModerationQueuePage } from './ui/ModerationQueuePage';
