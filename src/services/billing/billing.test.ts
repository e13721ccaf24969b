import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import { createDeviceBilling } from '@/services/device/deviceBilling';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import {
  createStoreClientMock,
  FREE_ENTITLEMENT,
  PREMIUM_ENTITLEMENT,
  UNFINISHED_PURCHASE,
} from '@/testing/testBilling';
import { buildAccount, signInTestUser } from '@/testing/testUser';

import { createBilling } from './billing';

function setUpBilling(routes = {}) {
  installFakeApi({
    'GET /billing/entitlement': () => ({ body: FREE_ENTITLEMENT }),
    'POST /billing/verify': () => ({ body: PREMIUM_ENTITLEMENT }),
    ...routes,
  });
  const storeClient = createStoreClientMock();
  return { storeClient, billing: createBilling(storeClient) };
}

function buildEntitlementRoute(changes) {
  return { 'GET /billing/entitlement': () => ({ body: { ...FREE_ENTITLEMENT, ...changes } }) };
}

beforeEach(() => signInTestUser());

test('finishes a purchase that the server has verified', async () => {
  const { billing, storeClient } = setUpBilling();

  expect(await billing.purchase('premium_monthly')).toBe('purchased');
  expect(storeClient.finishPurchase).toHaveBeenCalledWith(UNFINISHED_PURCHASE.id);
});

test.each([
  ['unverified', 'network_error'],
  ['unverified', buildErrorResponse(503, 'store_unavailable')],
  ['rejected', buildErrorResponse(422, 'invalid_receipt')],
  ['alreadyClaimed', buildErrorResponse(409, 'purchase_already_claimed')],
  ['trialAlreadyUsed', buildErrorResponse(409, 'trial_already_used')],
])('leaves a purchase unfinished with the outcome %s', async (expectedOutcome, response) => {
  const { billing, storeClient } = setUpBilling({ 'POST /billing/verify': () => response });

  expect(await billing.purchase('premium_monthly')).toBe(expectedOutcome);
  expect(storeClient.finishPurchase).not.toHaveBeenCalled();
});

test('a rejected receipt does not block the next one', async () => {
  const { billing, storeClient } = setUpBilling({
    'POST /billing/verify': ({ body }) =>
      body.receipt === 'invalid'
        ? buildErrorResponse(422, 'invalid_receipt')
        : { body: PREMIUM_ENTITLEMENT },
  });
  const invalidPurchase = { id: '0', receipt: 'invalid', isFinished: false };
  storeClient.getPurchases.mockResolvedValue([invalidPurchase, UNFINISHED_PURCHASE]);

  expect(await billing.syncPurchases()).toBe('purchased');
});

test('does not open the store when the server is unreachable', async () => {
  const { billing, storeClient } = setUpBilling({
    'GET /billing/entitlement': () => 'network_error',
  });

  await expect(billing.purchase('premium_monthly')).rejects.toThrow('Network Error');
  expect(storeClient.purchase).not.toHaveBeenCalled();
});

test('does not open the store for a user who subscribed on another device', async () => {
  const { billing, storeClient } = setUpBilling(buildEntitlementRoute(PREMIUM_ENTITLEMENT));

  expect(await billing.purchase('premium_monthly')).toBe('purchased');
  expect(storeClient.purchase).not.toHaveBeenCalled();
});

test('buys without the trial when the account is not eligible', async () => {
  const { billing, storeClient } = setUpBilling(buildEntitlementRoute({ trialEligible: false }));

  await billing.purchase('premium_monthly');

  expect(storeClient.purchase).toHaveBeenCalledWith('premium_monthly', buildAccount().id, false);
});

test('has no offers when the server cannot verify this store', async () => {
  const { billing } = setUpBilling(buildEntitlementRoute({ availableStores: ['google'] }));

  expect(await billing.getOffers()).toEqual([]);
});

test('times out when the store does not return its offers', async () => {
  const { billing, storeClient } = setUpBilling();
  storeClient.getOffers.mockReturnValue(new Promise(() => undefined));

  const rejection = expect(billing.getOffers()).rejects.toThrow('timeout');
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  await rejection;
});

test('reports the store as unavailable when the native module is absent', async () => {
  expect(await createDeviceBilling().restore()).toBe('storeUnavailable');
});
