import type { Account, PlanId, Store } from '@/services/api/generated';

export const PLAN_IDS: PlanId[] = ['premium_monthly', 'premium_annual'];

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  premium_monthly: { name: 'Monthly', period: 'month' },
  premium_annual: { name: 'Annual', period: 'year' },
};

export const STORE_NAMES: Record<Store, string> = { apple: 'the App Store', google: 'Google Play' };

/** Unlike `account.plan`, this is false when the plan has lapsed since the account was cached. */
export function hasActivePremium({ plan, planExpiresAt }: Account): boolean {
  return plan === 'premium' && (planExpiresAt === null || new Date(planExpiresAt) > new Date());
}
