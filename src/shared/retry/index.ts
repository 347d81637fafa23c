export { RetryTimer } from './retry-timer';
