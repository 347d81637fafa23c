import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';

import { startEntitlementChecks, useTier } from '@/entities/entitlement';
import {
  getSession,
  restoreSession,
  startTokenRevocation,
  updateSessionUser,
  useSession,
} from '@/entities/session';
import { subscribeToApiErrors, useGetAccount } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { navigationRef } from '@/shared/navigation';

import { handleRefusedRequest } from './handle-refused-request';
import { runWhenNavigationReady } from './run-when-navigation-ready';

const ACCOUNT_STALE_TIME_MS = 3_600_000;

function openOnboardingOnFirstLaunch(): void {
  const isDeepLink = navigationRef.getRootState()?.index !== 0;
  if (!getSession().hasSeenOnboarding && !isDeepLink) navigationRef.navigate('Onboarding');
}

/** Replies depend on the viewer: another user must not see them, and another tier refetches them. */
function useViewerQueryReset(): void {
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;
  const tier = useTier();
  const previousViewer = useRef({ userId, tier });

  useEffect(() => {
    const previous = previousViewer.current;
    previousViewer.current = { userId, tier };
    if (previous.userId && previous.userId !== userId) void queryClient.resetQueries();
    else if (previous.userId !== userId || previous.tier !== tier)
      void queryClient.invalidateQueries();
  }, [queryClient, userId, tier]);
}

function useAccountRefresh(): void {
  const isSignedIn = useSession().user !== null;
  const { data: user } = useGetAccount({
    query: { enabled: isSignedIn, staleTime: ACCOUNT_STALE_TIME_MS },
  });
  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);
}

function RestoredSession({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  useEffect(
    () => subscribeToApiErrors((error, request) => handleRefusedRequest(device, error, request)),
    [device],
  );
  useEffect(() => startEntitlementChecks(device), [device]);
  useEffect(() => startTokenRevocation(device.tokenStorage), [device]);
  useEffect(() => runWhenNavigationReady(openOnboardingOnFirstLaunch), []);
  useAccountRefresh();
  useViewerQueryReset();
  return children;
}

/** Renders `children` once the session token is loaded, so that their first requests carry it. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { tokenStorage } = useDevice();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreSession(tokenStorage).then(() => setIsRestored(true));
  }, [tokenStorage]);
  return isRestored && <RestoredSession>{children}</RestoredSession>;
}
