import { useQuery } from '@tanstack/react-query';

import { usageQuery } from '@/services/accountService';
import { pluralize } from '@/utils/pluralize';

const RESET_POLL_INTERVAL_MS = 60_000;

interface MessageQuota {
  /** Such as "17 messages left today". */
  summary?: string;
  /** Defined while the daily limit is reached. */
  limitResetAt?: string;
}

export function useMessageQuota(): MessageQuota {
  const { data: usage } = useQuery({
    ...usageQuery,
    refetchInterval: ({ state }) =>
      state.data?.assistantMessages.remainingCount === 0 && RESET_POLL_INTERVAL_MS,
  });
  const quota = usage?.assistantMessages;
  if (!quota || quota.remainingCount === null) return {};
  if (quota.remainingCount === 0) {
    return { summary: 'No messages left today', limitResetAt: quota.resetAt };
  }
  return { summary: `${pluralize(quota.remainingCount, 'message')} left today` };
}
