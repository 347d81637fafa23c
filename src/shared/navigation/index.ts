export { navigationRef } from './navigation-ref';
