import type { Account } from '@/services/api/generated';

import { createUserStore } from './createUserStore';

export const useAccountStore = createUserStore<{ account: Account | null }>({
  name: 'account',
  version: 1,
  initialState: { account: null },
});
