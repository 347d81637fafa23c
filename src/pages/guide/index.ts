export { GuidePage } from './ui/GuidePage';
