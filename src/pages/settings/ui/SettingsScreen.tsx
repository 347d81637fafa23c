import type { ReactNode } from 'react';

import { STORE_NAME, TIER_LABELS } from '@/entities/entitlement';
import type { Entitlement, Tier, UserRead } from '@/shared/api';
import type { Preferences } from '@/shared/preferences';
import { FormScrollView, Header, ListGroup, ListRow, Screen, Text } from '@/shared/ui';

import { describeSubscription } from '../model/subscription-status';
import { AccountCard, SignInCard } from './AccountCard';
import { PreferencesGroup } from './PreferencesGroup';
import { VehicleGroup } from './VehicleGroup';

type RouteName =
  | 'SignIn'
  | 'BlockedUsers'
  | 'ModerationQueue'
  | 'DataCredits'
  | 'Terms'
  | 'Privacy'
  | 'DeleteAccount';

type SettingsScreenProps = {
  user: UserRead | null;
  isSessionExpired: boolean;
  tier: Tier;
  entitlement: Entitlement | null;
  preferences: Preferences;
  offlineMapRows: ReactNode;
  appVersion: string;
  onPreferencesChange: (changes: Partial<Preferences>) => void;
  onEditName: () => void;
  onShowPlans: () => void;
  onManageSubscription: () => void;
  onContactSupport: () => void;
  onSignOut: () => void;
  onNavigate: (routeName: RouteName) => void;
  onBack: () => void;
};

export function SettingsScreen(props: SettingsScreenProps): ReactNode {
  const {
    user,
    isSessionExpired,
    tier,
    entitlement,
    preferences,
    onPreferencesChange,
    onNavigate,
  } = props;
  return (
    <Screen>
      <Header title="Settings" onBack={props.onBack} />
      <FormScrollView className="gap-6 px-4 pb-6 pt-2">
        {user ? (
          <AccountCard user={user} onEditName={props.onEditName} />
        ) : (
          <SignInCard isSessionExpired={isSessionExpired} onSignIn={() => onNavigate('SignIn')} />
        )}
        <ListGroup title="Subscription">
          <ListRow
            icon="star-four-points-outline"
            title={isSessionExpired ? 'Your plan' : `${TIER_LABELS[tier]} plan`}
            subtitle={
              isSessionExpired
                ? 'Sign in again to use it.'
                : describeSubscription(tier, entitlement)
            }
          />
          <ListRow icon="format-list-checks" title="See plans" onPress={props.onShowPlans} />
          {Boolean(entitlement?.expiresAt) && (
            <ListRow
              icon="credit-card-outline"
              title="Manage or cancel"
              subtitle={`Opens ${STORE_NAME}`}
              onPress={props.onManageSubscription}
            />
          )}
        </ListGroup>
        <VehicleGroup
          vehicle={preferences.vehicle}
          units={preferences.units}
          onChange={(vehicle) => onPreferencesChange({ vehicle })}
        />
        <ListGroup title="Offline map">{props.offlineMapRows}</ListGroup>
        <PreferencesGroup preferences={preferences} onChange={onPreferencesChange} />
        {user && (
          <ListGroup title="Community">
            <ListRow
              icon="account-cancel-outline"
              title="Blocked travellers"
              onPress={() => onNavigate('BlockedUsers')}
            />
            {user.isModerator && (
              <ListRow
                icon="shield-check-outline"
                title="Moderation queue"
                onPress={() => onNavigate('ModerationQueue')}
              />
            )}
          </ListGroup>
        )}
        <ListGroup title="About">
          <ListRow icon="lifebuoy" title="Contact us" onPress={props.onContactSupport} />
          <ListRow
            icon="database-outline"
            title="Data credits"
            onPress={() => onNavigate('DataCredits')}
          />
          <ListRow
            icon="file-document-outline"
            title="Terms of Use"
            onPress={() => onNavigate('Terms')}
          />
          <ListRow
            icon="lock-outline"
            title="Privacy Policy"
            onPress={() => onNavigate('Privacy')}
          />
        </ListGroup>
        {(user || isSessionExpired) && (
          <ListGroup>
            <ListRow icon="logout" title="Sign out" trailing={null} onPress={props.onSignOut} />
            {user && (
              <ListRow
                icon="trash-can-outline"
                title="Delete account"
                isDestructive
                onPress={() => onNavigate('DeleteAccount')}
              />
            )}
          </ListGroup>
        )}
        <Text variant="caption" color="textSecondary" className="text-center">
          Saltbush {props.appVersion}
        </Text>
      </FormScrollView>
    </Screen>
  );
}
