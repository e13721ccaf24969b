import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fakeApi';
import { buildPracticeRoutes, buildServerSession, TEST_TIME } from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { DiagnosticIntroScreen } from './DiagnosticIntroScreen';

const USED_QUOTA = { limit: 1, usedCount: 1, remainingCount: 0, resetAt: '2027-02-01T06:00:00Z' };

async function renderIntro(progress) {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser();
  installFakeApi(buildPracticeRoutes(progress));
  await renderScreen(DiagnosticIntroScreen);
  await screen.findByText('Find out where you stand');
}

test('on the 20th, a diagnostic taken on the 2nd blocks another until the 1st', async () => {
  await renderIntro({ diagnosticQuota: USED_QUOTA, lastDiagnosticAt: '2027-01-02T18:00:00Z' });

  expect(screen.getByText('Next free diagnostic: Mon, Feb 1')).toBeOnTheScreen();
  expect(screen.queryByText('Start diagnostic')).toBeNull();
});

test('an open diagnostic can be resumed although it used the quota', async () => {
  const openSessions = [buildServerSession({ kind: 'diagnostic' })];

  await renderIntro({ diagnosticQuota: USED_QUOTA, openSessions });

  expect(screen.getByRole('button', { name: 'Resume diagnostic' })).toBeEnabled();
});

test('starting needs a connection', async () => {
  await renderIntro();

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Start diagnostic' })).toBeDisabled();
  expect(screen.getByText(/Starting a diagnostic needs a connection/)).toBeOnTheScreen();
});

test('a free user is told the monthly quota before starting', async () => {
  await renderIntro();

  expect(screen.getByText(/one free each month/)).toBeOnTheScreen();
});
