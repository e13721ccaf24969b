import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';

import type { PlanId } from '@/services/api/generated';

const STORAGE_KEY = 'dev.storeSubscription';
const PERIOD_DAY_COUNTS: Record<PlanId, number> = { premium_monthly: 30, premium_annual: 365 };
export const TRIAL_DAY_COUNT = 7;

/** Its JSON is the receipt that backend/dev/fake_receipt_verifier.py accepts. */
export interface FakeSubscription {
  subscriptionId: string;
  planId: PlanId;
  accountId: string;
  isTrial: boolean;
  purchasedAt: string;
  expiresAt: string;
  reportedAt: string;
  isFinished: boolean;
}

type PeriodOptions = Pick<FakeSubscription, 'subscriptionId' | 'planId' | 'accountId' | 'isTrial'>;

export async function loadSubscription(): Promise<FakeSubscription | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
}

export function saveSubscription(subscription: FakeSubscription): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(subscription));
}

export function startPeriod(options: PeriodOptions, startsAt = new Date()): FakeSubscription {
  const now = new Date().toISOString();
  const dayCount = options.isTrial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[options.planId];
  const expiresAt = addDays(startsAt, dayCount).toISOString();
  return { ...options, purchasedAt: now, expiresAt, reportedAt: now, isFinished: false };
}

export function renewSubscription(subscription: FakeSubscription): FakeSubscription {
  return startPeriod({ ...subscription, isTrial: false }, new Date(subscription.expiresAt));
}

export function endSubscription(subscription: FakeSubscription): FakeSubscription {
  return {
    ...subscription,
    expiresAt: subscription.purchasedAt,
    reportedAt: new Date().toISOString(),
  };
}
