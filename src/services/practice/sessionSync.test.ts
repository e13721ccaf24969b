import { onlineManager } from '@tanstack/react-query';

import { startLogin } from '@/services/authSession';
import { queryClient } from '@/services/queryClient';
import { flushWriteQueue, startWriteQueue } from '@/services/writeQueue/writeQueue';
import { useAuthStore } from '@/store/authStore';
import { findLocalSession, saveLocalSession } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import {
  buildLocalSession,
  buildPracticeRoutes,
  buildProgress,
  buildQuestion,
  buildServerSession,
  SESSION_ID,
  TEST_TIME,
} from '@/testing/practice';
import { buildAuthentication, signInTestUser } from '@/testing/testUser';

import { progressQuery } from './practiceQueries';
import { loadQuestionBank } from './questionBank';
import { saveDraft, submitAnswer } from './sessionActions';
import { launchSession, prepareResume } from './sessionLauncher';
import { PRACTICE_WRITE_HANDLERS } from './practiceWriteHandlers';
import { countWaitingAnswers } from './sessionWrites';

let stopWriteQueue;

function answerFirstQuestion(sessionId) {
  const [questionId] = findLocalSession(sessionId).questionIds;
  saveDraft(sessionId, questionId, 0);
  submitAnswer(sessionId, buildQuestion(questionId), undefined);
  return flushWriteQueue();
}

function installAcceptingApi(sessionId) {
  return installFakeApi({
    ...buildPracticeRoutes(),
    [`POST /sessions/${sessionId}/answers`]: () => ({ body: buildServerSession() }),
  });
}

function getWaitingCount() {
  return countWaitingAnswers(useWriteQueueStore.getState().writes);
}

beforeEach(async () => {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser();
  installFakeApi(buildPracticeRoutes());
  await loadQuestionBank();
  stopWriteQueue = startWriteQueue(PRACTICE_WRITE_HANDLERS);
});

afterEach(() => stopWriteQueue());

test('a forced sign-out keeps an unsent answer until the next sign-in', async () => {
  const answersRoute = `POST /sessions/${SESSION_ID}/answers`;
  installFakeApi({
    [answersRoute]: () => buildErrorResponse(401, 'unauthorized'),
    'POST /auth/refresh': () => buildErrorResponse(401, 'invalid_refresh_token'),
  });
  saveLocalSession(buildLocalSession());
  await answerFirstQuestion(SESSION_ID);
  expect(useAuthStore.getState().status).toBe('expired');

  const requests = installAcceptingApi(SESSION_ID);
  await startLogin(buildAuthentication());
  await flushWriteQueue();

  const answers = [{ questionId: 'AM.I.A-1', chosenIndex: 0, at: TEST_TIME }];
  expect(requests).toMatchObject([{ route: answersRoute, body: { answers } }]);
});

test('a repeated submit queues one answer', async () => {
  saveLocalSession(buildLocalSession());

  await answerFirstQuestion(SESSION_ID);
  await answerFirstQuestion(SESSION_ID);

  expect(getWaitingCount()).toBe(1);
});

test('an offline session over the quota keeps its answers until the reset', async () => {
  const resetAt = '2027-01-25T06:00:00Z';
  onlineManager.setOnline(false);
  const sessionId = await launchSession({ kind: 'practice' }, buildProgress());
  installFakeApi({
    'POST /sessions': () => buildErrorResponse(402, 'session_limit_reached', resetAt),
  });
  onlineManager.setOnline(true);
  await answerFirstQuestion(sessionId);
  expect(getWaitingCount()).toBe(1);

  installAcceptingApi(sessionId);
  jest.setSystemTime(new Date(resetAt));
  await flushWriteQueue();

  expect(getWaitingCount()).toBe(0);
});

test('an offline session over the quota invalidates the cached progress', async () => {
  queryClient.setQueryData(progressQuery.queryKey, buildProgress());
  onlineManager.setOnline(false);
  await launchSession({ kind: 'practice' }, buildProgress());
  installFakeApi({ 'POST /sessions': () => buildErrorResponse(402, 'session_limit_reached') });

  onlineManager.setOnline(true);
  await flushWriteQueue();

  expect(queryClient.getQueryState(progressQuery.queryKey).isInvalidated).toBe(true);
});

test('a retried diagnostic start reuses the id of the start that got no reply', async () => {
  const requests = installFakeApi({});
  await expect(launchSession({ kind: 'diagnostic' }, buildProgress())).rejects.toThrow();
  installFakeApi(buildPracticeRoutes());

  expect(await launchSession({ kind: 'diagnostic' }, buildProgress())).toBe(requests[0].body.id);
});

test('a resumed session skips a question that was unpublished before it was cached', async () => {
  const session = buildServerSession({ questionIds: ['never-cached', 'AM.I.A-1'] });
  installFakeApi({
    ...buildPracticeRoutes(),
    [`GET /sessions/${SESSION_ID}`]: () => ({ body: session }),
  });

  await prepareResume(session);

  expect(findLocalSession(SESSION_ID).questionIds).toEqual(['AM.I.A-1']);
});

test('a sent session that the server no longer lists is removed from the phone', async () => {
  saveLocalSession(buildLocalSession());

  await queryClient.fetchQuery(progressQuery);

  expect(findLocalSession(SESSION_ID)).toBeUndefined();
});

test('a session with an unsent answer stays on the phone', async () => {
  saveLocalSession(buildLocalSession());
  await answerFirstQuestion(SESSION_ID);

  await queryClient.fetchQuery(progressQuery);

  expect(findLocalSession(SESSION_ID)).toBeDefined();
});
