import { toApiError } from '@/services/api/apiError';
import {
  completeSession,
  dismissRefresher,
  startSession,
  submitAnswers,
  type AnswerSubmission,
  type SessionStartRequest,
} from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { filterWrites, type WriteHandler } from '@/services/writeQueue/writeHandler';
import { enqueueWrite } from '@/services/writeQueue/writeQueue';
import { removeLocalSession } from '@/store/sessionStore';
import { useWriteQueueStore, type QueuedWrite } from '@/store/writeQueueStore';
import { SESSION_KIND_LABELS } from '@/utils/practice/sessionRules';

import {
  createSummaryQuery,
  progressQuery,
  refreshAfterAnswer,
  refreshAfterSessionChange,
} from './practiceQueries';

interface AnswerPayload {
  sessionId: string;
  answer: AnswerSubmission;
}

interface CompletionPayload {
  sessionId: string;
  /** The answers of an exam. Other sessions send each answer by itself. */
  answers: AnswerSubmission[];
  elapsedSeconds: number | null;
}

export const offlineStartHandler: WriteHandler<SessionStartRequest> = {
  kind: 'session.start',
  async send(request) {
    try {
      await startSession({ body: request });
    } catch (error) {
      // A 402 means that the cached quota, which allowed this start, is stale.
      if (toApiError(error).status === 402) refreshAfterSessionChange();
      throw error;
    }
    if (isLastWrite(request.id)) refreshAfterSessionChange();
  },
  describe: ({ payload }) => ({ title: `${SESSION_KIND_LABELS[payload.kind]} started offline` }),
  revert: ({ id }) => removeLocalSession(id),
};

export const answerHandler: WriteHandler<AnswerPayload> = {
  kind: 'session.answer',
  async send({ sessionId, answer }) {
    await submitAnswers({ path: { session_id: sessionId }, body: { answers: [answer] } });
    if (isLastWrite(sessionId)) refreshAfterAnswer();
  },
  describe: () => ({ title: 'Answers from a practice session' }),
  revert: ({ sessionId }) => removeLocalSession(sessionId),
};

export const completionHandler: WriteHandler<CompletionPayload> = {
  kind: 'session.complete',
  async send({ sessionId, ...body }) {
    const { data: summary } = await completeSession({ path: { session_id: sessionId }, body });
    queryClient.setQueryData(createSummaryQuery(sessionId).queryKey, summary);
    refreshAfterSessionChange();
  },
  describe: ({ error }) => ({
    title: 'Results of a finished session',
    reason:
      error?.code === 'session_completed'
        ? 'It was already submitted on another device.'
        : undefined,
  }),
  revert: ({ sessionId }) => removeLocalSession(sessionId),
};

export const refresherDismissalHandler: WriteHandler<null> = {
  kind: 'refresher.dismiss',
  async send() {
    await dismissRefresher();
    const { queryKey } = progressQuery;
    queryClient.setQueryData(queryKey, (progress) => progress && { ...progress, refresher: null });
    void queryClient.invalidateQueries({ queryKey });
  },
  describe: () => ({ title: 'Dismissed refresher' }),
};

export function dismissRefresherOffer(): void {
  enqueueWrite(refresherDismissalHandler, 'refresher', null);
}

export function countWaitingAnswers(writes: QueuedWrite[]): number {
  const examAnswers = filterWrites(writes, completionHandler).flatMap(
    ({ payload }) => payload.answers,
  );
  return filterWrites(writes, answerHandler).length + examAnswers.length;
}

/** The write being sent is still in the queue. A backlog refreshes the queries once, at its end. */
function isLastWrite(sessionId: string): boolean {
  const { writes } = useWriteQueueStore.getState();
  return writes.filter(({ entityId }) => entityId === sessionId).length <= 1;
}
