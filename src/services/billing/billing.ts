import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import { getCredentials } from '@/services/api/credentials';
import { getEntitlement, type Entitlement, type PlanId } from '@/services/api/generated';
import type { Billing, BillingOutcome, Offer, StoreClient } from '@/types/billing';
import { PLAN_IDS } from '@/utils/billing/plans';

import { storeEntitlement } from './billingQueries';
import { syncPurchases } from './purchaseSync';

export function createBilling(storeClient: StoreClient): Billing {
  return {
    getOffers: () => getOffers(storeClient),
    purchase: (planId) => purchasePlan(storeClient, planId),
    restore: () => restorePurchases(storeClient),
    getEntitlement: fetchEntitlement,
    syncPurchases: () => syncPurchases(storeClient),
    subscribeToPurchases(listener) {
      const subscription = storeClient.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: () => storeClient.openSubscriptionSettings(),
  };
}

export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => 'storeUnavailable',
  restore: async () => 'storeUnavailable',
  getEntitlement: fetchEntitlement,
  syncPurchases: async () => 'storeUnavailable',
  subscribeToPurchases: () => () => undefined,
  openSubscriptionSettings: () => Promise.reject(new Error('native module StoreBilling is absent')),
};

async function fetchEntitlement(): Promise<Entitlement> {
  return (await getEntitlement()).data;
}

async function getOffers(storeClient: StoreClient): Promise<Offer[]> {
  const [offers, { availableStores, trialEligible }] = await Promise.all([
    rejectAfterTimeout(storeClient.getOffers(PLAN_IDS)),
    fetchEntitlement(),
  ]);
  // The user must not pay for a purchase that the server cannot verify.
  if (!availableStores.includes(storeClient.store)) return [];
  return offers
    .map((offer) => (trialEligible ? offer : { ...offer, trialPeriod: null }))
    .sort((first, second) => PLAN_IDS.indexOf(first.planId) - PLAN_IDS.indexOf(second.planId));
}

/** Rejects, before the store can charge the user, when the server cannot be reached. */
async function purchasePlan(storeClient: StoreClient, planId: PlanId): Promise<BillingOutcome> {
  const entitlement = await fetchEntitlement();
  await storeEntitlement(entitlement);
  // The user subscribed on another device while the paywall was open.
  if (entitlement.plan === 'premium') return 'purchased';

  const credentials = getCredentials();
  if (!credentials) throw new Error('purchase requires a signed-in user');
  const status = await storeClient
    .purchase(planId, credentials.userId, entitlement.trialEligible)
    .catch(() => 'failed' as const);
  if (status !== 'purchased') return status;

  const outcome = await syncPurchases(storeClient);
  // The store can list a purchase some time after confirming it.
  return outcome === 'noSubscription' || outcome === 'storeUnavailable' ? 'unverified' : outcome;
}

async function restorePurchases(storeClient: StoreClient): Promise<BillingOutcome> {
  try {
    await storeClient.refreshPurchases();
  } catch {
    return 'storeUnavailable';
  }
  return syncPurchases(storeClient);
}

function rejectAfterTimeout<Result>(storeRequest: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`store request exceeded the timeout of ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    storeRequest.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
