import { screen } from '@testing-library/react-native';

import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { TEST_TIME } from '@/testing/practice';
import { buildAreaReport } from '@/testing/progressFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { CoachReportScreen } from './CoachReportScreen';

async function renderReport(response) {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser({ plan: 'premium' });
  installFakeApi({ 'GET /progress/report': () => response });
  await renderScreen(CoachReportScreen);
}

test('the projected date is shown with its margin to the exam', async () => {
  await renderReport({ body: { areas: [buildAreaReport()] } });

  expect(await screen.findByText('Jan 27')).toBeOnTheScreen();
  expect(screen.getByText('5 days before your exam')).toBeOnTheScreen();
});

test('the report locks when the server says that the plan has ended', async () => {
  await renderReport(buildErrorResponse(402, 'premium_required'));

  expect(await screen.findByText('Upgrade to Premium')).toBeOnTheScreen();
});

test('an area without answers has no trend', async () => {
  await renderReport({ body: { areas: [buildAreaReport({ answerCount: 0 })] } });

  expect(await screen.findByText('No trend yet')).toBeOnTheScreen();
});
