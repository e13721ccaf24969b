import { useQuery } from '@tanstack/react-query';

import { offlinePracticeQuery, progressQuery } from '@/services/practice/practiceQueries';
import { bankSyncQuery, questionBankQuery } from '@/services/practice/questionBank';
import { missedQuestionsQuery, savedQuestionsQuery } from '@/services/practice/questionLists';

/** Fetches what offline practice needs at start-up, on reconnect and on return to the app. */
export function usePracticeSync(): void {
  useQuery({ ...progressQuery, notifyOnChangeProps: [] });
  useQuery({ ...questionBankQuery, notifyOnChangeProps: [] });
  useQuery({ ...bankSyncQuery, notifyOnChangeProps: [] });
  useQuery({ ...offlinePracticeQuery, notifyOnChangeProps: [] });
  useQuery({ ...missedQuestionsQuery, notifyOnChangeProps: [] });
  useQuery({ ...savedQuestionsQuery, notifyOnChangeProps: [] });
}
