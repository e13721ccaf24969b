import { act, screen, userEvent } from '@testing-library/react-native';

import { setQuestionSaved } from '@/services/practice/questionLists';
import { submitAnswer } from '@/services/practice/sessionActions';
import { saveLocalSession } from '@/store/sessionStore';
import { installFakeApi } from '@/testing/fakeApi';
import {
  buildLocalSession,
  buildPracticeRoutes,
  buildQuestion,
  SESSION_ID,
  TEST_TIME,
} from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { QuestionListsScreen } from './QuestionListsScreen';

beforeEach(async () => {
  const items = [{ questionId: 'AM.I.A-1', missCount: 2, lastMissedAt: TEST_TIME, isDue: true }];
  await signInTestUser();
  installFakeApi({
    ...buildPracticeRoutes(),
    'GET /questions/missed': () => ({ body: { items, nextCursor: null } }),
  });
  await renderScreen(QuestionListsScreen);
  await screen.findByText('Stem of AM.I.A-1');
});

test('unsent answers add to and remove from the missed list', async () => {
  await act(() => {
    saveLocalSession(buildLocalSession({ drafts: { 'AM.I.A-1': 0, 'AM.I.A-2': 1 } }));
    submitAnswer(SESSION_ID, buildQuestion('AM.I.A-1'), undefined);
    submitAnswer(SESSION_ID, buildQuestion('AM.I.A-2'), undefined);
  });

  expect(screen.queryByText('Stem of AM.I.A-1')).toBeNull();
  expect(screen.getByText('Stem of AM.I.A-2')).toBeOnTheScreen();
});

test('the empty saved list says how to save a question', async () => {
  await userEvent.press(screen.getByText('Saved'));

  expect(screen.getByText(/Tap the bookmark/)).toBeOnTheScreen();
});

test('an unsent save appears in the saved list', async () => {
  await act(() => setQuestionSaved('AM.I.B-1', true));

  await userEvent.press(screen.getByText('Saved (1)'));

  expect(screen.getByText('Stem of AM.I.B-1')).toBeOnTheScreen();
});
