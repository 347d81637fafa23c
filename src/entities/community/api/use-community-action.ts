import { useQueryClient } from '@tanstack/react-query';

import { toApiError } from '@/shared/api';
import { confirmAction, showToast } from '@/shared/ui';

const COMMUNITY_PATH = /^\/(me\/)?(blocks|comments|moderation|place|reviews|shared-itineraries)/;

type CommunityAction = {
  /** A destructive action's question. */
  confirmation?: { title: string; message: string; confirmLabel: string };
  request: () => Promise<unknown>;
  successMessage: string;
};

/** Returns a function that refetches every query that a post, block or decision can change. */
export function useCommunityInvalidation(): () => void {
  const queryClient = useQueryClient();
  return () =>
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => COMMUNITY_PATH.test(String(queryKey[0])),
    });
}

/** Returns a function that runs an action, shows its outcome, and resolves to whether it succeeded. */
export function useCommunityAction(): (action: CommunityAction) => Promise<boolean> {
  const invalidateCommunity = useCommunityInvalidation();
  return async ({ confirmation, request, successMessage }) => {
    if (confirmation && !(await confirmAction({ ...confirmation, isDestructive: true }))) {
      return false;
    }
    try {
      await request();
      showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ message: toApiError(error).message, isError: true });
      return false;
    } finally {
      invalidateCommunity();
    }
  };
}
