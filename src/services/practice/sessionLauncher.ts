import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { toApiError } from '@/services/api/apiError';
import { getSession, startSession, type SessionDetail } from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { enqueueWrite, flushWriteQueue } from '@/services/writeQueue/writeQueue';
import {
  createLocalSession,
  findLocalSession,
  saveLocalSession,
  useSessionStore,
} from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import type { MergedProgress, OpenSession, SessionOptions } from '@/types/practice';
import { selectOfflineQuestions, supportsOfflineStart } from '@/utils/practice/offlineSelection';
import { isExam, STANDARD_SESSION_LENGTH } from '@/utils/practice/sessionRules';

import { offlinePracticeQuery, refreshAfterSessionChange } from './practiceQueries';
import { loadBankWithQuestions, loadQuestionBank } from './questionBank';
import { completeSessionIfAnswered, findAnswer } from './sessionActions';
import { offlineStartHandler } from './sessionWrites';

// The latest start whose outcome on the server is unknown. Retrying it reuses its id.
let unconfirmedStart: { optionsKey: string; sessionId: string } | null = null;

/**
 * Starts a session on the server, or on the phone when the server is unreachable. Returns its id,
 * or null when no question is eligible. The caller checks the cached allowance.
 */
export async function launchSession(
  options: SessionOptions,
  progress: MergedProgress | undefined,
): Promise<string | null> {
  const sessionId = takeUnconfirmedId(options) ?? randomUUID();
  const canStartOffline = progress !== undefined && supportsOfflineStart(options);
  // The bank loads first, so that a failed download uses no quota. The queue is sent first, so
  // that the server selects questions with the latest answers.
  await Promise.all([loadQuestionBank(), flushWriteQueue()]);
  if (canStartOffline && !isServerReachable()) return startOffline(sessionId, options, progress);

  try {
    await storeServerSession((await startSession({ body: { ...options, id: sessionId } })).data);
    return sessionId;
  } catch (error) {
    const { status, code } = toApiError(error);
    if (code === 'no_eligible_questions') return null;
    if (status !== null && status < 500) throw error;
    // If only the reply was lost, the same id keeps the server from counting the start twice.
    if (canStartOffline) return await startOffline(sessionId, options, progress);
    unconfirmedStart = { optionsKey: JSON.stringify(options), sessionId };
    throw error;
  } finally {
    refreshAfterSessionChange();
  }
}

/** Downloads `session` if it was started or continued on another device. Returns its id. */
export async function prepareResume(session: OpenSession): Promise<string> {
  const localSession = findLocalSession(session.id);
  const downloadSession = async () =>
    storeServerSession((await getSession({ path: { session_id: session.id } })).data);

  if (!localSession) {
    await downloadSession();
  } else if (!isExam(session.kind) && session.answerCount > localSession.answers.length) {
    // The local copy is still usable: the server keeps the first answer to each question.
    await downloadSession().catch(() => undefined);
  }
  return session.id;
}

function takeUnconfirmedId(options: SessionOptions): string | null {
  const start = unconfirmedStart;
  unconfirmedStart = null;
  if (start?.optionsKey !== JSON.stringify(options)) return null;
  return findLocalSession(start.sessionId) ? null : start.sessionId;
}

/** False on a network without internet access too, where queued writes get no response. */
function isServerReachable(): boolean {
  const { writes } = useWriteQueueStore.getState();
  const errorCodes = writes.map(({ error }) => error?.code);
  const hasFailedWrite = errorCodes.includes('network_error') || errorCodes.includes('timeout');
  return onlineManager.isOnline() && !hasFailedWrite;
}

async function startOffline(
  sessionId: string,
  options: SessionOptions,
  progress: MergedProgress,
): Promise<string | null> {
  const preparedState = queryClient.getQueryState(offlinePracticeQuery.queryKey);
  const now = new Date();
  const questionIds = selectOfflineQuestions(options, {
    bank: await loadQuestionBank(),
    progress,
    prepared: preparedState?.data,
    preparedAt: preparedState?.dataUpdatedAt ?? 0,
    sessions: useSessionStore.getState().sessions,
    now,
  });
  if (questionIds.length === 0) return null;

  const { kind, subtopic = null, goalId = null, focusQuestionIds, length } = options;
  const startedAt = now.toISOString();
  const request = { id: sessionId, kind, subtopic, goalId, startedAt, questionIds };
  const requestedLength = Math.min(
    length ?? STANDARD_SESSION_LENGTH,
    focusQuestionIds?.length ?? Infinity,
  );
  const isShortened = kind !== 'refresher' && questionIds.length < requestedLength;
  enqueueWrite(offlineStartHandler, sessionId, request);
  saveLocalSession(createLocalSession({ ...request, area: null, isShortened }));
  return sessionId;
}

async function storeServerSession(detail: SessionDetail): Promise<void> {
  const bank = await loadBankWithQuestions(detail.questionIds);
  // A question that was unpublished before this phone cached it is skipped.
  const questionIds = detail.questionIds.filter((id) => bank.questions.has(id));
  const session = findLocalSession(detail.id) ?? createLocalSession(detail);
  const sentIds = detail.answers.map(({ questionId }) => questionId);
  const answers = [
    ...detail.answers.map((answer) => ({ ...findAnswer(session, answer.questionId), ...answer })),
    ...session.answers.filter(({ questionId }) => !sentIds.includes(questionId)),
  ];
  const answeredIds = answers.map(({ questionId }) => questionId);
  const firstUnansweredIndex = questionIds.findIndex((id) => !answeredIds.includes(id));

  saveLocalSession({
    ...session,
    questionIds,
    answers,
    currentIndex: Math.max(firstUnansweredIndex, 0),
    completedAt: detail.summary?.completedAt ?? null,
  });
  completeSessionIfAnswered(detail.id);
}
