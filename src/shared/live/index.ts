export { subscribeToTopic, useLiveTopic } from './live-topics';
