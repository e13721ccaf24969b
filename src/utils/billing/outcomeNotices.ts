import type { Tone } from '@/styles';
import type { BillingOutcome } from '@/types/billing';

export interface BillingNotice {
  tone: Tone;
  title: string;
  message: string;
}

export const OUTCOME_NOTICES: Record<BillingOutcome, BillingNotice> = {
  purchased: {
    tone: 'success',
    title: 'Premium is active',
    message: 'Your subscription is up to date.',
  },
  pending: {
    tone: 'primary',
    title: 'Waiting for approval',
    message: 'Premium starts as soon as the store confirms the payment. You can keep studying.',
  },
  cancelled: {
    tone: 'neutral',
    title: 'Purchase canceled',
    message: 'You weren’t charged, and your plan hasn’t changed.',
  },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Your plan hasn’t changed. Check your payment method in the store and try again.',
  },
  timeout: {
    tone: 'warning',
    title: 'The store didn’t answer in time',
    message: 'Your plan hasn’t changed. If you were charged, tap Restore. Otherwise, try again.',
  },
  unverified: {
    tone: 'warning',
    title: 'Your purchase isn’t confirmed yet',
    message: 'There’s no need to buy again. We’ll keep trying each time you open Longeron.',
  },
  rejected: {
    tone: 'danger',
    title: 'We couldn’t verify that purchase',
    message: 'Your plan hasn’t changed. If you were charged, ask the store for a refund.',
  },
  alreadyClaimed: {
    tone: 'warning',
    title: 'That subscription is on another account',
    message: 'Sign in to the Longeron account that bought it.',
  },
  trialAlreadyUsed: {
    tone: 'warning',
    title: 'You’ve already had the free trial',
    message: 'Premium starts with your first payment, unless you cancel in the store before then.',
  },
  noSubscription: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active Longeron subscription.',
  },
  storeUnavailable: {
    tone: 'warning',
    title: 'The store can’t be reached',
    message: 'Check that you’re online and signed in to the store, then try again.',
  },
};
