export { OfflineMapSettings } from './ui/OfflineMapSettings';
