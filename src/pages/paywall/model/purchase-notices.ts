import { ApiError } from '@/shared/api';
import type { IconName, Tone } from '@/shared/ui';

export type PurchaseNotice = { title: string; message: string; tone: Tone; icon: IconName };

export const PURCHASE_NOTICES = {
  pending: {
    title: 'Waiting for approval',
    message: 'Your plan starts as soon as the store approves the payment.',
    tone: 'warning',
    icon: 'clock-outline',
  },
  unconfirmed: {
    title: 'Your purchase went through',
    message:
      'We couldn’t switch your plan on yet, and will keep trying. You won’t be charged twice.',
    tone: 'warning',
    icon: 'clock-outline',
  },
  cancelled: {
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
    tone: 'neutral',
    icon: 'information-outline',
  },
  deferred: {
    title: 'Plan change booked',
    message: 'Your new plan starts at your next renewal.',
    tone: 'success',
    icon: 'check-circle-outline',
  },
  restored: {
    title: 'Purchases restored',
    message: 'Your plan is up to date.',
    tone: 'success',
    icon: 'check-circle-outline',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This phone’s store account has no active Saltbush subscription.',
    tone: 'neutral',
    icon: 'information-outline',
  },
  unverified: {
    title: 'We can’t check your plan',
    message:
      'It’s been over 3 days since we could. If you’re still subscribed, it comes back with your signal.',
    tone: 'warning',
    icon: 'cloud-off-outline',
  },
} satisfies Record<string, PurchaseNotice>;

export function buildFailureNotice(error: Error): PurchaseNotice {
  return {
    title: 'That didn’t go through',
    message:
      error instanceof ApiError
        ? error.message
        : 'The store couldn’t finish. Check your signal and payment details, then try again.',
    tone: 'error',
    icon: 'alert-circle-outline',
  };
}
