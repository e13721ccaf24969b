import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { showToast } from '@/store/toastStore';
import type { Offer, StoreClient, StorePurchaseStatus } from '@/types/billing';
import { PLAN_LABELS } from '@/utils/billing/plans';

import {
  endSubscription,
  loadSubscription,
  renewSubscription,
  saveSubscription,
  startPeriod,
  TRIAL_DAY_COUNT,
  type FakeSubscription,
} from './fakeSubscription';
import { showStoreSheet, type StoreChoice } from './storeSheet';

const OFFERS: Offer[] = [
  {
    planId: 'premium_monthly',
    formattedPrice: '$14.99',
    price: 14.99,
    currencyCode: 'USD',
    trialPeriod: `P${TRIAL_DAY_COUNT}D`,
  },
  { planId: 'premium_annual', formattedPrice: '$89.99', price: 89.99, currencyCode: 'USD' },
];

const PURCHASE_CHOICES: StoreChoice<StorePurchaseStatus>[] = [
  { result: 'purchased', title: 'Grant purchase', icon: 'checkmark', iconTone: 'success' },
  { result: 'failed', title: 'Refuse payment', icon: 'card-outline', iconTone: 'danger' },
  {
    result: 'pending',
    title: 'Leave pending',
    subtitle: 'Approved when the app next starts',
    icon: 'hourglass-outline',
  },
  { result: 'timeout', title: 'Time out', icon: 'time-outline', iconTone: 'warning' },
  { result: 'cancelled', title: 'Cancel', icon: 'close', iconTone: 'neutral' },
];

const MANAGEMENT_CHOICES: StoreChoice<(subscription: FakeSubscription) => FakeSubscription>[] = [
  {
    result: renewSubscription,
    title: 'Renew now',
    subtitle: 'Adds a paid period',
    icon: 'refresh',
  },
  {
    result: endSubscription,
    title: 'End now',
    subtitle: 'As after a refund or an expiry',
    icon: 'close',
    iconTone: 'danger',
  },
];

const listeners = new Set<() => void>();
// Not persisted, so a restart approves the pending purchase.
let isPurchasePending = false;

/** A store account with at most one subscription. */
export const fakeStoreClient: StoreClient = {
  store: Platform.OS === 'android' ? 'google' : 'apple',

  getOffers: async () => OFFERS,

  async purchase(planId, accountId, withTrial) {
    const title = `Premium ${PLAN_LABELS[planId].name}`;
    const status = (await showStoreSheet(title, PURCHASE_CHOICES)) ?? 'cancelled';
    if (status === 'purchased' || status === 'pending') {
      isPurchasePending = status === 'pending';
      const isTrial = withTrial && planId === 'premium_monthly';
      await saveSubscription(
        startPeriod({ subscriptionId: randomUUID(), planId, accountId, isTrial }),
      );
    }
    return status;
  },

  async getPurchases() {
    const subscription = await loadSubscription();
    if (!subscription || isPurchasePending) return [];
    const { subscriptionId, isFinished } = subscription;
    return [{ id: subscriptionId, receipt: JSON.stringify(subscription), isFinished }];
  },

  refreshPurchases: async () => undefined,

  async finishPurchase() {
    const subscription = await loadSubscription();
    if (subscription) await saveSubscription({ ...subscription, isFinished: true });
  },

  async openSubscriptionSettings() {
    const subscription = await loadSubscription();
    if (!subscription) return showToast({ message: 'The pretend store has no subscription.' });
    const changeSubscription = await showStoreSheet('Your subscription', MANAGEMENT_CHOICES);
    if (!changeSubscription) return;
    await saveSubscription(changeSubscription(subscription));
    listeners.forEach((listener) => listener());
  },

  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
