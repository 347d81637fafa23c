import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';

import {
  openPaywall,
  openStoreSubscriptions,
  useCachedEntitlement,
  useTier,
} from '@/entities/entitlement';
import { useUnsyncedCount } from '@/entities/itinerary';
import { signOut, updateSessionUser, useSession } from '@/entities/session';
import { OfflineMapSettings } from '@/features/download-offline-map';
import { updateAccount, useIsOffline } from '@/shared/api';
import { useAppConfig } from '@/shared/config';
import { useDevice } from '@/shared/device';
import { usePreferences } from '@/shared/preferences';
import { openLink, showToast } from '@/shared/ui';

import { confirmSignOut } from '../model/confirm-sign-out';
import { DisplayNameSheet } from './DisplayNameSheet';
import { SettingsScreen } from './SettingsScreen';

export function SettingsPage(): ReactNode {
  const navigation = useNavigation();
  const { supportEmail } = useAppConfig();
  const { tokenStorage } = useDevice();
  const { user, ownerId } = useSession();
  const tier = useTier();
  const entitlement = useCachedEntitlement();
  const preferences = usePreferences();
  const unsyncedCount = useUnsyncedCount();
  const isOffline = useIsOffline();
  const [isEditingName, setIsEditingName] = useState(false);

  async function requestSignOut(): Promise<void> {
    if (!(await confirmSignOut(unsyncedCount, isOffline))) return;
    await signOut(tokenStorage);
    showToast({ message: 'You’re signed out' });
  }

  function contactSupport(): void {
    openLink(`mailto:${supportEmail}`, `No mail app found. Write to ${supportEmail}.`);
  }

  return (
    <>
      <SettingsScreen
        user={user}
        isSessionExpired={!user && ownerId !== null}
        tier={tier}
        entitlement={entitlement}
        preferences={preferences}
        offlineMapRows={<OfflineMapSettings />}
        appVersion={Constants.expoConfig?.version ?? ''}
        onPreferencesChange={usePreferences.setState}
        onEditName={() => setIsEditingName(true)}
        onShowPlans={openPaywall}
        onManageSubscription={openStoreSubscriptions}
        onContactSupport={contactSupport}
        onSignOut={requestSignOut}
        onNavigate={(routeName) => navigation.navigate(routeName)}
        onBack={navigation.goBack}
      />
      {user && (
        <DisplayNameSheet
          isOpen={isEditingName}
          displayName={user.displayName}
          onSave={(displayName) => updateAccount({ displayName }).then(updateSessionUser)}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
