import { createBillingMock, createTokenStorage, signInAs } from '@test/accounts';

import { getTier } from '@/entities/entitlement';
import { getSession } from '@/entities/session';
import { ApiError } from '@/shared/api';
import { navigationRef } from '@/shared/navigation';

import { handleRefusedRequest } from './handle-refused-request';

const UNAUTHORISED = new ApiError('sign_in_required', '', 401);
const BASIC_REQUIRED = new ApiError('basic_required', '', 403);
const USER_ACTION = { method: 'POST', url: '/reviews' };
const SYNC_REQUEST = { method: 'PUT', url: '/itineraries/1' };
const QUERY = { method: 'GET', url: '/spots' };

const device = { tokenStorage: createTokenStorage(), billing: createBillingMock('free') };
const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation();
jest.spyOn(navigationRef, 'isReady').mockReturnValue(true);

beforeEach(async () => {
  navigate.mockClear();
  await signInAs('basic', { id: 'owner' });
  await device.tokenStorage.writeToken('token');
});

it('deletes the token after a 401', async () => {
  await handleRefusedRequest(device, UNAUTHORISED, SYNC_REQUEST);

  expect(await device.tokenStorage.readToken()).toBeNull();
});

it('keeps the owner of the local itineraries after a 401', async () => {
  await handleRefusedRequest(device, UNAUTHORISED, QUERY);

  expect(getSession()).toMatchObject({ user: null, ownerId: 'owner' });
});

it('opens sign-in once for several 401s', async () => {
  await Promise.all(
    [QUERY, QUERY].map((request) => handleRefusedRequest(device, UNAUTHORISED, request)),
  );

  expect(navigate.mock.calls).toEqual([['SignIn']]);
});

it('opens the paywall when an action needs a higher tier', async () => {
  await handleRefusedRequest(device, BASIC_REQUIRED, USER_ACTION);

  expect(navigate).toHaveBeenCalledWith('Paywall', { reason: 'basic' });
});

it('rechecks the entitlement after a 403 for the tier', async () => {
  await handleRefusedRequest(device, BASIC_REQUIRED, SYNC_REQUEST);

  expect(getTier()).toBe('free');
});

it.each([
  ['a 401 from sync', UNAUTHORISED, SYNC_REQUEST],
  ['a 403 from sync', BASIC_REQUIRED, SYNC_REQUEST],
  ['a 403 from a query', BASIC_REQUIRED, QUERY],
  ['a 403 that no tier resolves', new ApiError('moderator_required', '', 403), USER_ACTION],
])('opens no screen after %s', async (_name, error, request) => {
  await handleRefusedRequest(device, error, request);

  expect(navigate).not.toHaveBeenCalled();
});
