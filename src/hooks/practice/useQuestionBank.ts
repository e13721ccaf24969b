import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { questionBankQuery } from '@/services/practice/questionBank';

/** `query` is for `QueryFallback` while `bank` is undefined. */
export function useQuestionBank() {
  const { data: bank, isError, isFetching, refetch } = useQuery(questionBankQuery);
  const isOnline = useIsOnline();
  // The query also reads storage, so offline it fails instead of pausing.
  return { bank, query: { isError, isFetching, refetch, isPaused: isError && !isOnline } };
}
