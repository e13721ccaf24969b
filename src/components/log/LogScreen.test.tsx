import { screen, userEvent } from '@testing-library/react-native';

import { certificationQuery } from '@/services/certificationService';
import { addEntry, logWriteHandler } from '@/services/log/logWrites';
import { queryClient } from '@/services/queryClient';
import { flushWriteQueue, startWriteQueue } from '@/services/writeQueue/writeQueue';
import { buildCertification } from '@/testing/certificationFixtures';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { buildLogEntry, buildLogResponse } from '@/testing/logFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { LogScreen } from './LogScreen';

const entries = [
  buildLogEntry({ task: 'Brakes', hours: 2.5, supervisor: 'Dana' }),
  buildLogEntry({ task: 'Magnetos', hours: 1, category: 'powerplant', date: '2025-02-28' }),
];
const syncRoute = { 'GET /log': () => buildLogResponse(entries) };

beforeEach(async () => {
  await signInTestUser();
  installFakeApi(syncRoute);
});

test('groups entries by month, newest first', async () => {
  await renderScreen(LogScreen);

  const [firstMonth, secondMonth] = await screen.findAllByRole('heading', { name: /2025/ });

  expect(firstMonth).toHaveTextContent('March 2025');
  expect(secondMonth).toHaveTextContent('February 2025');
});

test('a category filters the list but not the totals', async () => {
  await renderScreen(LogScreen);

  await userEvent.press(await screen.findByRole('radio', { name: 'Airframe' }));

  expect(screen.getByTestId('log-entry')).toHaveTextContent(/Brakes/);
  expect(screen.getByTestId('log-totals')).toHaveTextContent(/3\.5 h/);
});

test('the missingSupervisor filter lists only entries without a supervisor', async () => {
  await renderScreen(LogScreen, { params: { filter: 'missingSupervisor' } });

  expect(await screen.findByTestId('log-entry')).toHaveTextContent(/Magnetos/);
});

test.each([
  [null, 1],
  ['school', 0],
])(
  'eligibilityBasis %s shows %i offers to set up the estimate',
  async (eligibilityBasis, expectedCount) => {
    const certification = buildCertification();
    certification.profile.eligibilityBasis = eligibilityBasis;
    queryClient.setQueryData(certificationQuery.queryKey, certification);
    await renderScreen(LogScreen);

    await screen.findByTestId('log-totals');

    expect(screen.queryAllByText('Set up')).toHaveLength(expectedCount);
  },
);

test('marks an entry that the server rejected', async () => {
  installFakeApi({
    ...syncRoute,
    'POST /log': () => buildErrorResponse(422, 'log_day_hours_exceeded'),
  });
  const stopWriteQueue = startWriteQueue([logWriteHandler]);
  addEntry(buildLogEntry());
  await flushWriteQueue();
  stopWriteQueue();

  await renderScreen(LogScreen);

  expect(await screen.findByText('Not saved. Tap to fix')).toBeOnTheScreen();
});

test('a failed first sync offers a retry', async () => {
  installFakeApi({ 'GET /log': () => buildErrorResponse(429, 'too_many_requests') });
  await renderScreen(LogScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  installFakeApi(syncRoute);

  await userEvent.press(retryButton);

  expect(await screen.findByText('Brakes')).toBeOnTheScreen();
});
