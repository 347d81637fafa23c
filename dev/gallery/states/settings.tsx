import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { OfflineMapSettings } from '@/features/download-offline-map';
import { DeleteAccountScreen } from '@/pages/delete-account/ui/DeleteAccountScreen';
import { DataCreditsPage, PrivacyPage, TermsPage } from '@/pages/legal';
import { confirmSignOut } from '@/pages/settings/model/confirm-sign-out';
import { DisplayNameSheet } from '@/pages/settings/ui/DisplayNameSheet';
import { SettingsScreen } from '@/pages/settings/ui/SettingsScreen';
import type { Entitlement, UserRead } from '@/shared/api';
import { usePreferences } from '@/shared/preferences';
import { useDialogStore } from '@/shared/ui/overlays/dialog';

import { ignoreEvent, OFFLINE_ERROR, type GalleryStates } from '../gallery-state';

const USER: UserRead = {
  id: 'user',
  email: 'traveller@saltbush.test',
  displayName: 'Traveller 4821',
  isModerator: false,
};
const LONG_NAMED_USER: UserRead = {
  id: 'moderator',
  email: 'the.whole.family.and.the.camper.trailer@saltbush.test',
  displayName: 'The Long Way Round With a Camper Trailer',
  isModerator: true,
};
const TRIAL_END = '2027-05-11T02:00:00Z';
const TRIAL: Entitlement = { tier: 'premium', trialEndsAt: TRIAL_END, expiresAt: TRIAL_END };

const props: ComponentProps<typeof SettingsScreen> = {
  user: USER,
  isSessionExpired: false,
  tier: 'premium',
  entitlement: TRIAL,
  preferences: usePreferences.getInitialState(),
  offlineMapRows: <OfflineMapSettings />,
  appVersion: '1.0.0',
  onPreferencesChange: ignoreEvent,
  onEditName: ignoreEvent,
  onShowPlans: ignoreEvent,
  onManageSubscription: ignoreEvent,
  onContactSupport: ignoreEvent,
  onSignOut: ignoreEvent,
  onNavigate: ignoreEvent,
  onBack: ignoreEvent,
};

const anonymousProps = { ...props, user: null, tier: 'free', entitlement: null } as const;

const deletionProps: ComponentProps<typeof DeleteAccountScreen> = {
  hasSubscription: true,
  isDeleting: false,
  errorMessage: null,
  onManageSubscription: ignoreEvent,
  onDelete: ignoreEvent,
  onBack: ignoreEvent,
};

function OfflineSignOut(): ReactNode {
  useEffect(() => {
    void confirmSignOut(2, true);
    return () => useDialogStore.setState({ dialogs: [] });
  }, []);
  return <SettingsScreen {...props} />;
}

export const states: GalleryStates = {
  trial: () => <SettingsScreen {...props} />,
  anonymous: () => <SettingsScreen {...anonymousProps} />,
  'session-expired': () => <SettingsScreen {...anonymousProps} isSessionExpired />,
  lapsed: () => <SettingsScreen {...props} tier="free" entitlement={{ ...TRIAL, tier: 'free' }} />,
  offline: () => <SettingsScreen {...props} tier="free" />,
  'long-names': () => <SettingsScreen {...props} user={LONG_NAMED_USER} />,
  'sign-out-offline': OfflineSignOut,
  'display-name': () => (
    <DisplayNameSheet
      isOpen
      displayName={USER.displayName}
      onSave={() => Promise.reject(OFFLINE_ERROR)}
      onClose={ignoreEvent}
    />
  ),
  'delete-account': () => <DeleteAccountScreen {...deletionProps} />,
  'delete-account-loading': () => (
    <DeleteAccountScreen {...deletionProps} hasSubscription={false} isDeleting />
  ),
  'delete-account-offline': () => (
    <DeleteAccountScreen {...deletionProps} errorMessage={OFFLINE_ERROR.message} />
  ),
  terms: TermsPage,
  privacy: PrivacyPage,
  'data-credits': DataCreditsPage,
};
