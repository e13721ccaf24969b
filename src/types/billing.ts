import type { Entitlement, PlanId, Store } from '@/services/api/generated';

export interface Offer {
  planId: PlanId;
  /** The price of one billing period, as the store formats it. */
  formattedPrice: string;
  price: number;
  currencyCode: string;
  /** The ISO 8601 duration of the free trial, such as `P1W`. Set only when eligible. */
  trialPeriod?: string | null;
}

/** After `timeout`, it is unknown whether the store charged the user. */
export type StorePurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'timeout';

export type BillingOutcome =
  | StorePurchaseStatus
  /** The store has a purchase, and the server could not be reached to verify it. */
  | 'unverified'
  /** The server refused the receipt. */
  | 'rejected'
  | 'alreadyClaimed'
  | 'trialAlreadyUsed'
  | 'noSubscription'
  | 'storeUnavailable';

export interface Billing {
  /** Returns no offers when the store is unavailable. */
  getOffers(): Promise<Offer[]>;
  /** Only the outcome `purchased` changes the plan. */
  purchase(planId: PlanId): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  getEntitlement(): Promise<Entitlement>;
  /** Sends renewals, refunds and interrupted purchases to the server. */
  syncPurchases(): Promise<BillingOutcome>;
  /** Reports purchases that change outside `purchase`. Returns the unsubscribe function. */
  subscribeToPurchases(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}

export interface StorePurchase {
  id: string;
  receipt: string;
  /** Finished in StoreKit's terms, acknowledged in Google Play's. */
  isFinished: boolean;
}

/** The interface of the native module in modules/store-billing. */
export interface StoreClient {
  readonly store: Store;
  getOffers(planIds: PlanId[]): Promise<Offer[]>;
  /** Presents the store's payment sheet. The store writes `accountId` into the receipt. */
  purchase(planId: PlanId, accountId: string, withTrial: boolean): Promise<StorePurchaseStatus>;
  /** Returns the latest purchase of each plan, and every unfinished one. */
  getPurchases(planIds: PlanId[]): Promise<StorePurchase[]>;
  /** Reloads the purchases from the store, which may ask the user to sign in. */
  refreshPurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  addListener(event: 'onPurchasesChanged', listener: () => void): { remove(): void };
}
