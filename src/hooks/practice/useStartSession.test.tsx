import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/common';
import { progressQuery } from '@/services/practice/practiceQueries';
import { loadQuestionBank } from '@/services/practice/questionBank';
import { queryClient } from '@/services/queryClient';
import { saveLocalSession } from '@/store/sessionStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import {
  buildLocalSession,
  buildPracticeRoutes,
  buildServerSession,
  buildSessionQuota,
  TEST_TIME,
} from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { useStartSession } from './useStartSession';

const PRACTICE = { kind: 'practice' };
const DRILL = { kind: 'drill', subtopic: 'AM.I.A' };
const GOAL_DRILL = { kind: 'drill', goalId: '33333333-3333-4333-8333-333333333333' };

function StartScreen({ route }) {
  const { startSession, overlays } = useStartSession();
  return (
    <>
      <Button label="Start" onPress={() => startSession(route.params)} />
      {overlays}
    </>
  );
}

async function pressStart(options, { progress, routes, isOnline = true } = {}) {
  const requests = installFakeApi({ ...buildPracticeRoutes(progress), ...routes });
  await Promise.all([loadQuestionBank(), queryClient.fetchQuery(progressQuery)]);
  onlineManager.setOnline(isOnline);
  const { onNavigate } = await renderScreen(StartScreen, { params: options });
  await userEvent.press(screen.getByText('Start'));
  return {
    countStarts: () => requests.filter(({ route }) => route === 'POST /sessions').length,
    expectRoute: (route) =>
      waitFor(() => expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining(route))),
  };
}

beforeEach(() => {
  jest.setSystemTime(new Date(TEST_TIME));
  return signInTestUser();
});

test('a used quota opens the paywall with the reset time, also offline', async () => {
  const sessionQuota = buildSessionQuota(3);

  const { expectRoute } = await pressStart(PRACTICE, {
    progress: { sessionQuota },
    isOnline: false,
  });

  const params = { limitCode: 'session_limit_reached', resetAt: sessionQuota.resetAt };
  await expectRoute({ name: 'Paywall', params });
});

test('a quota used on another device opens the paywall', async () => {
  const routes = { 'POST /sessions': () => buildErrorResponse(402, 'session_limit_reached') };

  const { expectRoute } = await pressStart(PRACTICE, { routes });

  await expectRoute({ name: 'Paywall' });
});

test('a free drill starts only after its sheet is confirmed', async () => {
  const { countStarts, expectRoute } = await pressStart(DRILL);
  expect(screen.getByText('A drill uses one of your weekly sessions.')).toBeOnTheScreen();
  expect(countStarts()).toBe(0);

  await userEvent.press(screen.getByText('Start drill'));

  await expectRoute({ name: 'QuestionPlayer' });
});

test('a premium drill starts at once', async () => {
  await signInTestUser({ plan: 'premium' });

  const { expectRoute } = await pressStart(DRILL);

  await expectRoute({ name: 'QuestionPlayer' });
});

test('an open session is replaced only after confirmation', async () => {
  const progress = { openSessions: [buildServerSession()] };
  const { countStarts, expectRoute } = await pressStart(PRACTICE, { progress });
  expect(countStarts()).toBe(0);

  await userEvent.press(screen.getByText('Start another'));

  await expectRoute({ name: 'QuestionPlayer' });
  expect(countStarts()).toBe(1);
});

test('a goal resumes its open session, even with the quota used', async () => {
  saveLocalSession(buildLocalSession(GOAL_DRILL));
  const progress = {
    openSessions: [buildServerSession(GOAL_DRILL)],
    sessionQuota: buildSessionQuota(3),
  };

  const { countStarts, expectRoute } = await pressStart(GOAL_DRILL, { progress });

  await expectRoute({ name: 'QuestionPlayer' });
  expect(countStarts()).toBe(0);
});

test('an offline start opens the player without a request', async () => {
  const { countStarts, expectRoute } = await pressStart(PRACTICE, { isOnline: false });

  await expectRoute({ name: 'QuestionPlayer' });
  expect(countStarts()).toBe(0);
});

test('a goal whose questions only the server knows asks for a connection', async () => {
  const routes = { 'POST /sessions': () => 'network_error' };

  await pressStart(GOAL_DRILL, { routes, isOnline: false });

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('an empty question pool is explained', async () => {
  const routes = { 'POST /sessions': () => buildErrorResponse(409, 'no_eligible_questions') };

  await pressStart(PRACTICE, { routes });

  expect(await screen.findByText(/right in the last 7 days/)).toBeOnTheScreen();
});
