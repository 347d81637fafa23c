import { buildEntitlement, createBillingMock, signInAs } from '@test/accounts';
import { act, renderHook } from '@testing-library/react-native';

import { resetPersistedStores } from '@test/persisted-stores';

import { checkEntitlement, saveEntitlement, startEntitlementChecks } from './entitlement-checks';
import { getTier, useTier } from './entitlement-store';

const HOUR_MS = 3_600_000;

let stopChecks = () => {};

async function launch(billing, subscribeToPurchaseUpdates = (_listener) => () => {}) {
  stopChecks = startEntitlementChecks({ billing, subscribeToPurchaseUpdates });
  await advanceHours(0);
}

function advanceHours(hours) {
  return act(() => jest.advanceTimersByTimeAsync(hours * HOUR_MS));
}

function createOfflineBilling() {
  const billing = createBillingMock('free');
  billing.currentEntitlement.mockRejectedValue(new Error('offline'));
  return billing;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  stopChecks();
  await act(resetPersistedStores);
  jest.useRealTimers();
});

it('rechecks on launch, however fresh the cache is', async () => {
  await signInAs('premium');

  await launch(createBillingMock('free'));

  expect(getTier()).toBe('free');
});

it('rechecks every 6 hours', async () => {
  await signInAs('basic');
  const billing = createBillingMock('basic');
  await launch(billing);

  await advanceHours(13);

  expect(billing.currentEntitlement).toHaveBeenCalledTimes(3);
});

it('rechecks as soon as the trial ends', async () => {
  await signInAs('premium');
  const billing = createBillingMock('free');
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  billing.currentEntitlement.mockResolvedValueOnce(buildEntitlement('premium', { expiresAt }));
  await launch(billing);

  await advanceHours(1.1);

  expect(getTier()).toBe('free');
});

it('rechecks when the store reports an update', async () => {
  await signInAs('free');
  const billing = createBillingMock('free');
  const subscribe = jest.fn((_listener) => () => {});
  await launch(billing, subscribe);

  subscribe.mock.calls[0][0]();

  expect(billing.currentEntitlement).toHaveBeenCalledTimes(2);
});

it.each([
  [71.9, 'premium'],
  [72.1, 'free'],
])('after %d hours of failed checks the tier is %s', async (hours, expectedTier) => {
  await signInAs('premium');
  await launch(createOfflineBilling());
  const { result } = renderHook(useTier);

  await advanceHours(hours);

  expect(result.current).toBe(expectedTier);
});

it('restores the tier within a minute of the server becoming reachable', async () => {
  await signInAs('premium');
  const billing = createOfflineBilling();
  await launch(billing);
  await advanceHours(73);

  billing.currentEntitlement.mockResolvedValue(buildEntitlement('premium'));
  await advanceHours(1 / 60);

  expect(getTier()).toBe('premium');
});

it('does not extend the cache when the clock is set back', async () => {
  await signInAs('premium');

  jest.setSystemTime(Date.now() - 100 * HOUR_MS);

  expect(getTier()).toBe('free');
});

it('ignores a check that started before a purchase', async () => {
  const user = await signInAs('free');
  const slowCheck = checkEntitlement(createBillingMock('free'));

  saveEntitlement(user.id, buildEntitlement('basic'));
  await slowCheck;

  expect(getTier()).toBe('basic');
});

it('ignores a late result for the previous account', async () => {
  const previousUser = await signInAs('premium', { id: 'previous' });
  await signInAs('basic');

  saveEntitlement(previousUser.id, buildEntitlement('premium'));

  expect(getTier()).toBe('basic');
});
