import { toApiError } from '@/services/api/apiError';
import { verifyReceipt } from '@/services/api/generated';
import type { BillingOutcome, StoreClient, StorePurchase } from '@/types/billing';
import { PLAN_IDS } from '@/utils/billing/plans';

import { storeEntitlement } from './billingQueries';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, BillingOutcome>> = {
  invalid_receipt: 'rejected',
  purchase_already_claimed: 'alreadyClaimed',
  purchase_pending: 'pending',
  store_not_configured: 'storeUnavailable',
  trial_already_used: 'trialAlreadyUsed',
};

/**
 * Sends each of the store's purchases to the server. The store keeps a purchase until it is
 * finished, so the app needs no queue of its own for an interrupted verification.
 */
export async function syncPurchases(storeClient: StoreClient): Promise<BillingOutcome> {
  const purchases = await storeClient.getPurchases(PLAN_IDS).catch(() => null);
  if (!purchases) return 'storeUnavailable';

  const outcomes: BillingOutcome[] = [];
  for (const purchase of purchases) outcomes.push(await verifyPurchase(storeClient, purchase));
  if (outcomes.includes('purchased')) return 'purchased';
  return outcomes.find((outcome) => outcome !== 'noSubscription') ?? 'noSubscription';
}

async function verifyPurchase(
  storeClient: StoreClient,
  { id, receipt, isFinished }: StorePurchase,
): Promise<BillingOutcome> {
  try {
    const body = { store: storeClient.store, receipt };
    const { data: entitlement } = await verifyReceipt({ body });
    await storeEntitlement(entitlement);
    // After a failure the purchase stays unfinished, and the next sync finishes it.
    if (!isFinished) await storeClient.finishPurchase(id).catch(console.warn);
    return entitlement.subscription ? 'purchased' : 'noSubscription';
  } catch (error) {
    return OUTCOMES_BY_ERROR_CODE[toApiError(error).code] ?? 'unverified';
  }
}
