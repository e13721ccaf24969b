import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCertification } from '@/testing/certificationFixtures';
import { installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { TestResultFormScreen } from './TestResultFormScreen';

/** Every save fails with a network error. Returns the bodies of the attempts. */
async function renderForm({ passed }: { passed: boolean }) {
  const savedBodies: unknown[] = [];
  jest.setSystemTime(new Date('2027-01-09T18:00:00Z'));
  await signInTestUser({ examDates: [{ area: 'G', date: '2027-01-05' }] });
  installFakeApi({
    'GET /certification': () => ({ body: buildCertification() }),
    'POST /acs-codes/check': () => ({
      body: { validCodes: [], unknownCodes: [], otherTestCodes: [] },
    }),
    'POST /test-results': ({ body }) => {
      savedBodies.push(body);
      return 'network_error';
    },
  });
  await renderScreen(TestResultFormScreen, { params: { area: 'G', passed } });
  await screen.findByText('General test result');
  return savedBodies;
}

async function saveScore(text: string) {
  await userEvent.paste(screen.getByLabelText(/Score in percent/), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save result' }));
}

test('a pass is dated on the exam date and accepts a percent sign', async () => {
  const savedBodies = await renderForm({ passed: true });

  await saveScore(' 88 %');

  await waitFor(() => expect(savedBodies).toMatchObject([{ takenOn: '2027-01-05', score: 88 }]));
});

test.each([
  ['69', true, /A pass takes 70% or more/],
  ['70', false, /70% or more is a pass/],
  ['101', true, /whole number from 0 to 100/],
  ['101', false, /whole number from 0 to 100/],
  ['B+', true, /whole number from 0 to 100/],
])('the score %s is rejected when passed is %s', async (text, passed, expectedMessage) => {
  const savedBodies = await renderForm({ passed });

  await saveScore(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(savedBodies).toEqual([]);
});

test('a fail shows the first date after the waiting period', async () => {
  await renderForm({ passed: false });

  expect(screen.getByText('You can retest from Feb 5')).toBeOnTheScreen();
});

test('a retry after a failed save sends the same id and values', async () => {
  const savedBodies = await renderForm({ passed: true });
  await saveScore('88');
  await screen.findByText(/can’t be reached/);

  await userEvent.press(screen.getByRole('button', { name: 'Save result' }));

  await waitFor(() => expect(savedBodies).toHaveLength(2));
  expect(savedBodies[1]).toEqual(savedBodies[0]);
});
