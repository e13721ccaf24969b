import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { MessageLimitBanner } from './MessageLimitBanner';

test('shows the reset time in the time zone of the account', async () => {
  await signInTestUser({ timezone: 'Pacific/Honolulu' });

  await renderScreen(() => <MessageLimitBanner resetAt="2027-02-01T00:00:00-10:00" />);

  expect(screen.getByText(/at 12:00 AM/)).toBeOnTheScreen();
});
