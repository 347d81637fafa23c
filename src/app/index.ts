export { App } from './entrypoint/App';
export { Navigation } from './navigation/Navigation';
