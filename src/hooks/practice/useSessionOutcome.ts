import { useQuery } from '@tanstack/react-query';

import { createSummaryQuery } from '@/services/practice/practiceQueries';
import { useLocalSession } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { buildOutcome, type SessionOutcome } from '@/utils/practice/sessionOutcome';

import { useQuestionBank } from './useQuestionBank';

/** Returns the server's summary once it has one, and the phone's own until then. */
export function useSessionOutcome(sessionId: string) {
  const { bank, query: bankQuery } = useQuestionBank();
  const session = useLocalSession(sessionId);
  const isSent = useWriteQueueStore(({ writes }) =>
    writes.every(({ entityId }) => entityId !== sessionId),
  );
  const summaryQuery = useQuery({ ...createSummaryQuery(sessionId), enabled: isSent });
  const outcome: SessionOutcome | undefined =
    summaryQuery.data ?? (session && bank && buildOutcome(session, bank));

  return { bank, outcome, query: bank ? summaryQuery : bankQuery };
}
