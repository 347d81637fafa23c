export { CommunityHighlights } from './ui/CommunityHighlights';
