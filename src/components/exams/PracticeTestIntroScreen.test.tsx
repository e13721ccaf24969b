import { screen } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fakeApi';
import { buildPracticeRoutes, TEST_TIME } from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { PracticeTestIntroScreen } from './PracticeTestIntroScreen';

async function renderIntro(examDates = []) {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser({ plan: 'premium', examDates });
  installFakeApi(buildPracticeRoutes());
  await renderScreen(PracticeTestIntroScreen);
}

test('the introduction says that the countdown pauses', async () => {
  await renderIntro();

  expect(await screen.findByText(/countdown pauses when you leave/)).toBeOnTheScreen();
});

test('the default test is the one with the nearest exam date', async () => {
  await renderIntro([{ area: 'P', date: '2027-01-27' }]);

  expect(await screen.findByRole('radio', { name: 'Powerplant' })).toBeChecked();
});
