import { queryOptions } from '@tanstack/react-query';

import { useAccountStore } from '@/store/accountStore';

import { getCredentials } from './api/credentials';
import {
  getAccount,
  getUsage,
  updateAccount,
  type Account,
  type AccountChanges,
} from './api/generated';
import { queryClient } from './queryClient';

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: async ({ signal }) => storeAccount((await getAccount({ signal })).data),
  meta: { persist: false },
});

export const usageQuery = queryOptions({
  queryKey: ['usage'],
  queryFn: async () => (await getUsage()).data,
});

/** Ignores the account of a user who signed out while the request was in flight. */
export function storeAccount(account: Account): Account {
  if (account.id === getCredentials()?.userId) useAccountStore.setState({ account });
  return account;
}

export async function saveAccountChanges(changes: AccountChanges): Promise<void> {
  storeAccount((await updateAccount({ body: changes })).data);
  // Progress, goals, usage and the checklist all depend on the account.
  void queryClient.invalidateQueries();
}
