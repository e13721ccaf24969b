import { screen, userEvent } from '@testing-library/react-native';

import { useWriteQueueStore } from '@/store/writeQueueStore';
import { installFakeApi } from '@/testing/fakeApi';
import { buildPracticeRoutes } from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';
import { pressButton } from '@/testing/userActions';

import { QuestionDetailScreen } from './QuestionDetailScreen';

beforeEach(async () => {
  await signInTestUser();
  installFakeApi(buildPracticeRoutes());
  await renderScreen(QuestionDetailScreen, { params: { questionId: 'AM.I.A-1' } });
  await userEvent.press(await screen.findByText('4 amperes'));
  await pressButton('Show answer');
});

test('a self-check queues no answer', () => {
  expect(useWriteQueueStore.getState().writes).toEqual([]);
});

test('Done replaces Show answer, so that a double tap cannot reach the explanation', () => {
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
