import type { Account } from '@/services/api/generated';
import { useAccountStore } from '@/store/accountStore';

/** Returns the signed-in user's account, which is available offline. */
export function useAccount(): Account {
  const account = useAccountStore((state) => state.account);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
