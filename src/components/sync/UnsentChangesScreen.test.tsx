import { screen, userEvent } from '@testing-library/react-native';

import { useWriteQueueStore } from '@/store/writeQueueStore';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';
import { pressButton } from '@/testing/userActions';

import { UnsentChangesScreen } from './UnsentChangesScreen';

const DEFERRED_WRITE = {
  id: 'write',
  entityId: 'session',
  status: 'deferred',
  error: { status: 402, code: 'session_limit_reached', resetAt: '2027-02-01T00:00:00-06:00' },
};

beforeEach(async () => {
  await signInTestUser();
  useWriteQueueStore.setState({ writes: [DEFERRED_WRITE] });
  await renderScreen(UnsentChangesScreen);
});

test('a deferred session shows the date on which it syncs', () => {
  expect(screen.getByText(/sync on Monday, Feb 1/)).toBeOnTheScreen();
});

test('a confirmed discard removes the write', async () => {
  await pressButton('Discard');
  await screen.findByText('Discard this change?');

  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(useWriteQueueStore.getState().writes).toEqual([]);
});
