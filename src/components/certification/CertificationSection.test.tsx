import { screen, userEvent } from '@testing-library/react-native';

import type { Certification } from '@/services/api/generated';
import {
  buildCertification,
  buildChecklistItem,
  buildTestResult,
} from '@/testing/certificationFixtures';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { CertificationSection } from './CertificationSection';

const PASSED_ITEM = buildChecklistItem({ status: 'done', doneAt: '2026-11-12' });

async function renderSection(overrides: Partial<Certification> = {}) {
  const requests = installFakeApi({
    'GET /certification': () => ({ body: buildCertification(overrides) }),
  });
  await renderScreen(CertificationSection);
  await screen.findByText('Mechanic certificate');
  return requests;
}

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-09T18:00:00Z'));
  await signInTestUser();
});

test('custom steps do not count toward the certificate', async () => {
  const customItem = buildChecklistItem({ id: 'call', key: 'custom', label: 'Call', area: null });

  await renderSection({ items: [PASSED_ITEM, customItem] });

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('counts the remaining days when the window is about to close', async () => {
  await renderSection({ window: { endsOn: '2027-02-28', area: 'G' } });

  expect(screen.getByText('50 days left')).toBeOnTheScreen();
});

test('the oral step counts the codes of the passing report only', async () => {
  const code = { code: 'AM.I.A.K1', subtopic: 'AM.I.A', subtopicTitle: 'Electricity' };

  await renderSection({
    items: [PASSED_ITEM, buildChecklistItem({ id: 'oral', key: 'oral', area: null })],
    results: [
      buildTestResult({ missedAcsCodes: [code] }),
      buildTestResult({ isPassed: false, missedAcsCodes: [{ ...code, code: 'AM.I.A.K2' }] }),
    ],
  });

  expect(screen.getByText('To do · 1 missed code to review')).toBeOnTheScreen();
});

test('a failed save unchecks the step again and shows the cause', async () => {
  await renderSection();

  await userEvent.press(screen.getByRole('checkbox'));

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

test('asks before unchecking a written test deletes its result', async () => {
  const requests = await renderSection({ items: [PASSED_ITEM], results: [buildTestResult()] });

  await userEvent.press(screen.getByRole('checkbox'));

  expect(await screen.findByText('Remove this pass?')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).toEqual(['GET /certification']);
});

test('a failed load can be retried', async () => {
  installFakeApi({ 'GET /certification': () => buildErrorResponse(429, 'too_many_requests') });
  await renderScreen(CertificationSection);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  installFakeApi({ 'GET /certification': () => ({ body: buildCertification() }) });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Mechanic certificate')).toBeOnTheScreen();
});
