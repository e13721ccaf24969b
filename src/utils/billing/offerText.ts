import type { Offer } from '@/types/billing';

import { PLAN_LABELS } from './plans';

const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;
const UNIT_NAMES: Partial<Record<string, string>> = { D: 'day', M: 'month', Y: 'year' };

/** Returns "7-day free trial" for `P1W`. A duration of several units is left to the store sheet. */
function describeTrial(trialPeriod: string): string {
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(trialPeriod) ?? [];
  if (!count || !unit) return 'Free trial';
  if (unit === 'W') return `${Number(count) * DAYS_PER_WEEK}-day free trial`;
  return `${count}-${UNIT_NAMES[unit]} free trial`;
}

export function describeOffer({ planId, price, currencyCode, trialPeriod }: Offer): string {
  if (trialPeriod) return describeTrial(trialPeriod);
  if (planId === 'premium_monthly') return 'Cancel anytime';
  const priceFormat = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: currencyCode,
  });
  return `${priceFormat.format(price / MONTHS_PER_YEAR)} a month`;
}

export function describeRenewal({ planId, formattedPrice, trialPeriod }: Offer): string {
  const rate = `${formattedPrice} a ${PLAN_LABELS[planId].period}`;
  return `${trialPeriod ? 'Then' : 'Renews at'} ${rate} until you cancel in the store.`;
}
