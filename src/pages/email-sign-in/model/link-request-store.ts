import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';

export const LINK_LIFETIME_MIN = 15;

const linkRequestSchema = z.object({ email: z.string().nullable(), sentAtMs: z.number() });

type LinkRequest = z.infer<typeof linkRequestSchema>;

/**
 * The last link that this device asked for. A code is redeemed together with this address, so that
 * somebody else's link cannot sign the device in to their account.
 */
export const useLinkRequest = createPersistedStore<LinkRequest>({
  name: 'sign-in-link',
  version: 1,
  schema: linkRequestSchema,
  initialState: { email: null, sentAtMs: 0 },
});

/** Returns the address that an unexpired link was sent to, if there is one. */
export function getAwaitedEmail(): string | null {
  const { email, sentAtMs } = useLinkRequest.getState();
  return Date.now() - sentAtMs < LINK_LIFETIME_MIN * 60_000 ? email : null;
}
