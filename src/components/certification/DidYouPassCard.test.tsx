import { screen, userEvent } from '@testing-library/react-native';

import type { Account } from '@/services/api/generated';
import { installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import { buildAccount, signInTestUser } from '@/testing/testUser';

import { DidYouPassCard } from './DidYouPassCard';

async function renderCard(account: Partial<Account> = {}) {
  // 22:00 on January 9 in Chicago, the account's time zone.
  jest.setSystemTime(new Date('2027-01-10T04:00:00Z'));
  await signInTestUser({ examDates: [{ area: 'A', date: '2027-01-08' }], ...account });
  return renderScreen(DidYouPassCard);
}

test.each<[string, Partial<Account>]>([
  ['on the day of the exam', { examDates: [{ area: 'A', date: '2027-01-09' }] }],
  ['for a passed area', { passedAreas: ['A'] }],
  ['for an area that is not targeted', { targetAreas: ['G'] }],
])('is hidden %s', async (_, account) => {
  await renderCard(account);

  expect(screen.queryByText('Did you pass?')).toBeNull();
});

test.each([
  ['Yes, I passed', true],
  ['Not this time', false],
])('"%s" opens the result form', async (name, passed) => {
  const { onNavigate } = await renderCard();

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'TestResultForm', params: { area: 'A', passed } }),
  );
});

test('"Not taken yet" can remove the exam date', async () => {
  await renderCard();
  const requests = installFakeApi({ 'PATCH /account': () => ({ body: buildAccount() }) });

  await userEvent.press(screen.getByRole('button', { name: 'Not taken yet' }));
  await userEvent.press(await screen.findByRole('button', { name: 'I don’t have a date yet' }));

  expect(await screen.findByText('Airframe test date removed')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { examDates: [{ area: 'A', date: null }] } }]);
});
