import { DataCreditsPage, PrivacyPage, TermsPage } from '@/pages/legal';

import type { GalleryStates } from '../gallery-state';

export const states: GalleryStates = {
  terms: TermsPage,
  privacy: PrivacyPage,
  'data-credits': DataCreditsPage,
};
