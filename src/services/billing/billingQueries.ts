import { queryOptions } from '@tanstack/react-query';

import { accountQuery, storeAccount } from '@/services/accountService';
import type { Entitlement } from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { useAccountStore } from '@/store/accountStore';
import type { Billing } from '@/types/billing';

const ENTITLEMENT_QUERY_KEY = ['entitlement'];

export function createEntitlementQuery(billing: Billing) {
  return queryOptions({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => billing.getEntitlement(),
    staleTime: 0,
  });
}

export function createOffersQuery(billing: Billing) {
  return queryOptions({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    // Prices and trial eligibility must be the store's current ones.
    meta: { persist: false },
    retry: false,
  });
}

/** Applies a changed plan to the account at once, and reloads everything that depends on it. */
export async function storeEntitlement(entitlement: Entitlement): Promise<void> {
  queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
  const { plan, expiresAt } = entitlement;
  const { account } = useAccountStore.getState();
  if (!account || (account.plan === plan && account.planExpiresAt === expiresAt)) return;
  // A response that is in flight may still have the previous plan.
  await queryClient.cancelQueries({ queryKey: accountQuery.queryKey });
  storeAccount({ ...account, plan, planExpiresAt: expiresAt });
  void queryClient.invalidateQueries();
}
