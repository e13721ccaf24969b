import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { useExamTimerStore } from '@/store/examTimerStore';
import { saveLocalSession } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { installFakeApi } from '@/testing/fakeApi';
import { buildLocalSession, buildPracticeRoutes, SESSION_ID } from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { ExamPlayerScreen } from './ExamPlayerScreen';

async function renderExam(sessionOverrides = { kind: 'diagnostic' }, elapsedSeconds = 0) {
  await signInTestUser();
  focusManager.setFocused(true);
  installFakeApi(buildPracticeRoutes());
  saveLocalSession(buildLocalSession(sessionOverrides));
  useExamTimerStore.setState({ sessionId: SESSION_ID, elapsedSeconds });
  await renderScreen(ExamPlayerScreen, { params: { sessionId: SESSION_ID } });
  await screen.findByText('Stem of AM.I.A-1');
}

function advanceSeconds(secondCount) {
  return act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

function listQueuedPayloads() {
  return useWriteQueueStore.getState().writes.map(({ payload }) => payload);
}

test('a choice is neither graded nor sent before the end', async () => {
  await renderExam();

  await userEvent.press(screen.getByText('4 amperes'));

  expect(screen.queryByText('Not quite')).toBeNull();
  expect(listQueuedPayloads()).toEqual([]);
});

test('the grid marks answered, flagged and blank questions', async () => {
  await renderExam();
  await userEvent.press(screen.getByText('4 amperes'));
  await userEvent.press(screen.getByText('Flag'));

  await userEvent.press(screen.getByLabelText('All questions'));

  expect(screen.getByLabelText('Question 1, answered, flagged')).toBeOnTheScreen();
  expect(screen.getByLabelText('Question 2, blank')).toBeOnTheScreen();
});

test('Finish warns about blanks', async () => {
  await renderExam({ kind: 'diagnostic', drafts: { 'AM.I.A-1': 0 } });
  await userEvent.press(screen.getByText('Next question'));

  await userEvent.press(screen.getByText('Finish'));

  expect(screen.getByText('1 question is still blank')).toBeOnTheScreen();
});

test('the latest choices are sent as one batch', async () => {
  await renderExam();
  await userEvent.press(screen.getByText('4 amperes'));
  await userEvent.press(screen.getByText('2 amperes'));
  await userEvent.press(screen.getByText('Next question'));

  await userEvent.press(screen.getByText('Finish'));
  await userEvent.press(screen.getByText('Submit anyway'));

  expect(listQueuedPayloads()).toMatchObject([
    { answers: [{ questionId: 'AM.I.A-1', chosenIndex: 2 }] },
  ]);
});

test('the timer pauses while the app is in the background', async () => {
  await renderExam({ kind: 'diagnostic' }, 60);
  await advanceSeconds(5);

  await act(() => focusManager.setFocused(false));
  await advanceSeconds(20);
  await act(() => focusManager.setFocused(true));
  await advanceSeconds(2);

  expect(screen.getByText('1:07')).toBeOnTheScreen();
});

test('a practice test is submitted when its two hours are up', async () => {
  await renderExam({ kind: 'practice_test', area: 'G', drafts: { 'AM.I.A-1': 0 } }, 7197);
  expect(screen.getByText('0:03 left')).toBeOnTheScreen();

  await advanceSeconds(3);

  expect(listQueuedPayloads()).toMatchObject([
    { elapsedSeconds: 7200, answers: [{ chosenIndex: 0 }] },
  ]);
});
