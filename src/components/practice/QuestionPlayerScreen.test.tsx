import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { bankSyncQuery } from '@/services/practice/questionBank';
import { queryClient } from '@/services/queryClient';
import { saveLocalSession } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { installFakeApi } from '@/testing/fakeApi';
import {
  buildBankChanges,
  buildLocalSession,
  buildPracticeRoutes,
  buildServerSession,
  SESSION_ID,
} from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { QuestionPlayerScreen } from './QuestionPlayerScreen';

async function renderPlayer(sessionOverrides) {
  await signInTestUser();
  installFakeApi(buildPracticeRoutes({ openSessions: [buildServerSession()] }));
  saveLocalSession(buildLocalSession(sessionOverrides));
  await renderScreen(QuestionPlayerScreen, { params: { sessionId: SESSION_ID } });
  await screen.findByText('Stem of AM.I.A-1');
}

async function submitChoice(text) {
  await userEvent.press(screen.getByText(text));
  await userEvent.press(screen.getByText('Submit'));
}

test('Submit is disabled until a choice is selected', async () => {
  await renderPlayer();

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('a miss is explained without a connection', async () => {
  await renderPlayer();
  await act(() => onlineManager.setOnline(false));

  await submitChoice('4 amperes');

  expect(screen.getByText('That is the current in R2.')).toBeOnTheScreen();
  expect(screen.getByText('The branch currents add up.')).toBeOnTheScreen();
  expect(screen.getByText('Electricity 50 → 35')).toBeOnTheScreen();
  expect(screen.getByText('ACS AM.I.A.K1')).toBeOnTheScreen();
});

test('a question that is unpublished mid-session can still be answered', async () => {
  await renderPlayer();
  const changes = { cursor: '2', isFullSync: false, questions: [], removedIds: ['AM.I.A-1'] };
  installFakeApi({ 'GET /questions': () => ({ body: buildBankChanges(changes) }) });
  await act(() => queryClient.fetchQuery(bankSyncQuery));

  await submitChoice('6 amperes');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('a shortened session says so', async () => {
  await renderPlayer({ isShortened: true });

  expect(screen.getByText('A shorter session: 2 questions')).toBeOnTheScreen();
});

test('a question shows as saved before the server replies', async () => {
  await renderPlayer();

  await userEvent.press(screen.getByRole('button', { name: 'Save question' }));

  expect(screen.getByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
});

test('a problem report is queued with its reason and trimmed comment', async () => {
  await renderPlayer();
  await submitChoice('6 amperes');

  await userEvent.press(screen.getByText('Report a problem'));
  await userEvent.press(screen.getByText('There’s a typo'));
  await userEvent.paste(screen.getByLabelText('Details (optional)'), ' amps ');
  await userEvent.press(screen.getByText('Send report'));

  expect(useWriteQueueStore.getState().writes.at(-1).payload).toMatchObject({
    questionId: 'AM.I.A-1',
    report: { reason: 'typo', comment: 'amps' },
  });
});
