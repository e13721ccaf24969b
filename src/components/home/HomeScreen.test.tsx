import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fakeApi';
import {
  buildPracticeRoutes,
  buildProgress,
  buildServerSession,
  buildSessionQuota,
  TEST_TIME,
} from '@/testing/practice';
import { buildForecast } from '@/testing/progressFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { HomeScreen } from './HomeScreen';

const PRACTICED_MASTERY = buildProgress().mastery.map((item) => ({
  ...item,
  score: 0.71,
  attempts: 5,
  band: 'amber',
}));

async function renderHome(progress = {}, account = {}) {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser(account);
  installFakeApi(buildPracticeRoutes(progress));
  const result = await renderScreen(HomeScreen);
  await screen.findByText('Knowledge map');
  return result;
}

test('a new user has an unmeasured gauge and is offered the diagnostic', async () => {
  await renderHome();

  expect(screen.getByLabelText('Readiness 50 of 100, not measured yet')).toBeOnTheScreen();
  expect(screen.getByText('Take diagnostic')).toBeOnTheScreen();
});

test('a new user with an exam date sees the countdown', async () => {
  await renderHome({ countdowns: [{ area: 'A', date: '2027-02-01', daysLeft: 12 }] });

  expect(screen.getByText('12 days')).toBeOnTheScreen();
  expect(screen.queryByText('Add an exam date')).toBeNull();
});

test('a used quota shows its reset time', async () => {
  await renderHome({ sessionQuota: buildSessionQuota(3) });

  expect(screen.getByText('Resets Monday, Jan 25 at 12:00 AM')).toBeOnTheScreen();
});

test('the main button opens Practice Setup for a premium user', async () => {
  const { onNavigate } = await renderHome({ mastery: PRACTICED_MASTERY }, { plan: 'premium' });

  await userEvent.press(screen.getByText('Start practice'));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'PracticeSetup' }));
});

test('an open session replaces Start with Resume', async () => {
  await renderHome({ openSessions: [buildServerSession()] });

  expect(screen.getByText('Resume session')).toBeOnTheScreen();
  expect(screen.queryByText('Start weak-area session')).toBeNull();
});

test('an open diagnostic leaves practice available', async () => {
  await renderHome({ openSessions: [buildServerSession({ kind: 'diagnostic' })] });

  expect(screen.getByText('Resume diagnostic')).toBeOnTheScreen();
  expect(screen.getByText('Start weak-area session')).toBeOnTheScreen();
});

test('a measured forecast shows its range and label', async () => {
  await renderHome({ mastery: PRACTICED_MASTERY, forecasts: [buildForecast()] });

  expect(screen.getByText('62–77%')).toBeOnTheScreen();
  expect(screen.getByText('Borderline')).toBeOnTheScreen();
});

test('an unmeasured forecast counts first attempts instead of showing a range', async () => {
  const forecast = buildForecast({
    label: 'not_measured',
    lowerBound: null,
    upperBound: null,
    firstAttemptCount: 8,
  });

  await renderHome({ mastery: PRACTICED_MASTERY, forecasts: [forecast] });

  expect(screen.getByText('8 of 20 new questions')).toBeOnTheScreen();
});

test('the explanation says that the forecast is an unchecked estimate', async () => {
  await renderHome({ mastery: PRACTICED_MASTERY, forecasts: [buildForecast()] });

  await userEvent.press(screen.getByText('Line marks 70%'));

  expect(screen.getByText(/not yet been checked against real test results/)).toBeOnTheScreen();
});

test('the map opens on the area of the nearest exam', async () => {
  const examDates = [
    { area: 'G', date: '2027-03-01' },
    { area: 'A', date: '2027-02-01' },
  ];

  await renderHome({ mastery: PRACTICED_MASTERY }, { examDates });

  expect(screen.getByLabelText('Landing gear, mastery 71, amber')).toBeOnTheScreen();
});

test('the forecast and the milestones are hidden when every target area is passed', async () => {
  await renderHome({ mastery: PRACTICED_MASTERY, passedAreas: ['G', 'A', 'P'] });

  expect(screen.queryByText('If you tested today')).toBeNull();
  expect(screen.queryByText('Milestones')).toBeNull();
});

test('without a connection or cached progress, Settings stays reachable', async () => {
  await signInTestUser();
  onlineManager.setOnline(false);

  await renderScreen(HomeScreen);

  expect(screen.getByText(/offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});
