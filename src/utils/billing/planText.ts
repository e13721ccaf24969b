import type { Account, ActiveSubscription } from '@/services/api/generated';
import { formatTimestamp } from '@/utils/dates';

import { hasActivePremium, PLAN_LABELS, STORE_NAMES } from './plans';

export function describePlan(
  account: Account,
  subscription: ActiveSubscription | null | undefined,
): { title: string; detail: string } {
  const { planExpiresAt, timezone } = account;
  const endDate = planExpiresAt && formatTimestamp(planExpiresAt, 'monthDayYear', timezone);

  if (!hasActivePremium(account)) {
    const detail = endDate
      ? `Premium ended ${endDate}. Your progress and projects are kept.`
      : 'Premium adds unlimited practice, practice tests and coach reports.';
    return { title: 'Free plan', detail };
  }
  if (!endDate) return { title: 'Premium', detail: 'Active, with no end date.' };
  if (!subscription) return { title: 'Premium', detail: `Active through ${endDate}.` };

  const { planId, isTrial, store } = subscription;
  const period = `${isTrial ? 'Free trial' : 'Paid'} through ${endDate}`;
  return {
    title: `Premium ${PLAN_LABELS[planId].name}`,
    detail: `${period}. Renews unless canceled in ${STORE_NAMES[store]}.`,
  };
}
