import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { openStoreSubscriptions, useCachedEntitlement } from '@/entities/entitlement';
import { useSession } from '@/entities/session';
import { toApiError } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { confirmAction, showToast } from '@/shared/ui';

import { eraseAccount } from '../model/erase-account';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export function DeleteAccountPage(): ReactNode {
  const navigation = useNavigation();
  const { tokenStorage } = useDevice();
  const { user } = useSession();
  const cachedTier = useCachedEntitlement()?.tier ?? 'free';
  const deletion = useMutation({
    mutationFn: (userId: string) => eraseAccount(userId, tokenStorage),
    onSuccess() {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Onboarding' }] });
      showToast({ message: 'Your account has been deleted' });
    },
  });

  async function confirmDeletion(): Promise<void> {
    if (!user) return navigation.navigate('SignIn');
    const isConfirmed = await confirmAction({
      title: 'Delete your account for good?',
      message: `Everything in ${user.email ?? user.displayName} will be gone, and we can’t bring it back.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(user.id);
  }

  return (
    <DeleteAccountScreen
      hasSubscription={cachedTier !== 'free'}
      isDeleting={deletion.isPending}
      errorMessage={deletion.error && toApiError(deletion.error).message}
      onManageSubscription={openStoreSubscriptions}
      onDelete={confirmDeletion}
      onBack={navigation.goBack}
    />
  );
}
