import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { checkEntitlement, TIER_LABELS, useTier } from '@/entities/entitlement';
import { resumeAfterSignIn, startSession, useSession } from '@/entities/session';
import { Tier, type SessionRead } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { navigationRef } from '@/shared/navigation';
import { Chip, ListGroup, ListRow, SegmentedControl, showToast } from '@/shared/ui';

import { postDevRequest } from '../stand-ins/account/dev-api';
import { completeOrder, resetFakeStore, useFakeStore } from '../stand-ins/account/fake-store';
import { MailboxGroup } from './Mailbox';

const ACCOUNT_NAMES = ['free', 'basic', 'premium', 'premium2', 'premium3', 'moderator'];
const TIER_OPTIONS = Object.values(Tier).map((tier) => ({ value: tier, label: TIER_LABELS[tier] }));
const OUTCOME_OPTIONS = [
  { value: 'purchased', label: 'Paid' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'failed', label: 'Fail' },
] as const;

export function AccountSection({ onClose }: { onClose: () => void }): ReactNode {
  const { billing, tokenStorage } = useDevice();
  const { user } = useSession();
  const tier = useTier();
  const { outcome, pendingOrder } = useFakeStore();
  const { mutate: applyChange } = useMutation({
    mutationFn: (change: () => Promise<unknown>) => change().then(() => checkEntitlement(billing)),
    onSuccess: onClose,
    onError: (error) => showToast({ message: error.message, isError: true }),
  });

  async function signInAs(account: string): Promise<void> {
    const session = await postDevRequest<SessionRead>('/sessions', { account });
    resetFakeStore({ hasUsedTrial: account !== 'free' });
    await startSession(tokenStorage, session);
    await checkEntitlement(billing);
    if (navigationRef.isReady()) resumeAfterSignIn();
  }

  async function setTier(newTier: Tier): Promise<void> {
    if (!user) await signInAs(newTier);
    await postDevRequest('/store/tier', { tier: newTier });
    resetFakeStore({ hasUsedTrial: newTier !== 'free' });
  }

  async function expireTrial(): Promise<void> {
    await postDevRequest('/store/trial-expiry');
    resetFakeStore({ hasUsedTrial: true });
  }

  return (
    <>
      <ListGroup title="Test account">
        <View role="radiogroup" aria-label="Test account" className="flex-row flex-wrap gap-2 p-3">
          {ACCOUNT_NAMES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              aria-label={`Sign in as ${name}`}
              isSelected={user?.email === `${name}@saltbush.test`}
              onPress={() => applyChange(() => signInAs(name))}
            />
          ))}
        </View>
      </ListGroup>
      <ListGroup title="Tier">
        <View className="p-3">
          <SegmentedControl
            label="Tier"
            options={TIER_OPTIONS}
            value={tier}
            onChange={(newTier) => applyChange(() => setTier(newTier))}
          />
        </View>
        <ListRow
          icon="timer-off-outline"
          title="Expire the trial"
          trailing={null}
          isDisabled={tier === 'free'}
          onPress={() => applyChange(expireTrial)}
        />
      </ListGroup>
      <ListGroup title="Purchase outcome">
        <View className="p-3">
          <SegmentedControl
            label="Purchase outcome"
            options={OUTCOME_OPTIONS}
            value={outcome}
            onChange={(value) => useFakeStore.setState({ outcome: value })}
          />
        </View>
        {pendingOrder && (
          <ListRow
            icon="check-circle-outline"
            title="Approve the pending purchase"
            trailing={null}
            onPress={() => applyChange(() => completeOrder(pendingOrder))}
          />
        )}
      </ListGroup>
      <MailboxGroup onClose={onClose} />
    </>
  );
}
