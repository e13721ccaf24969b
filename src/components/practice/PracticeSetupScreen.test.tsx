import { screen, userEvent } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fakeApi';
import {
  buildPracticeRoutes,
  buildServerSession,
  buildSessionQuota,
  SESSION_ID,
  TEST_TIME,
} from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { PracticeSetupScreen } from './PracticeSetupScreen';

async function renderSetup(account, progress) {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser(account);
  const requests = installFakeApi(buildPracticeRoutes(progress));
  await renderScreen(PracticeSetupScreen);
  await screen.findByText('Start weak-area session');
  return requests;
}

test('a used quota shows the reset time and an upgrade button', async () => {
  await renderSetup({}, { sessionQuota: buildSessionQuota(3) });

  expect(screen.getByText('Resets Monday, Jan 25 at 12:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('Upgrade to Premium')).toBeOnTheScreen();
});

test('a random session is requested for the chosen areas and length', async () => {
  const requests = await renderSetup({ plan: 'premium', targetAreas: ['G'] });

  await userEvent.press(screen.getByText('Random'));
  await userEvent.press(screen.getByText('Powerplant'));
  await userEvent.press(screen.getByText('50'));
  await userEvent.press(screen.getByText('Start session'));

  const { body } = requests.find(({ route }) => route === 'POST /sessions');
  expect(body).toMatchObject({ isRandom: true, areas: ['G', 'P'], length: 50 });
});

test('a custom session needs at least one area', async () => {
  await renderSetup({ plan: 'premium', targetAreas: ['G'] });

  await userEvent.press(screen.getByText('Areas and subjects'));
  await userEvent.press(screen.getByText('General'));

  expect(screen.getByText('Choose at least one area.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
});

test('Resume is busy while its session downloads', async () => {
  await renderSetup({}, { openSessions: [buildServerSession()] });
  installFakeApi({ [`GET /sessions/${SESSION_ID}`]: () => new Promise(() => {}) });

  await userEvent.press(screen.getByText('Resume'));

  expect(await screen.findByRole('button', { name: 'Resume', busy: true })).toBeOnTheScreen();
});
