export { DataCreditsPage } from './ui/DataCreditsPage';
export { PrivacyPage, TermsPage } from './ui/DocumentPages';
