import { screen } from '@testing-library/react-native';

import type { SessionGoals } from '@/services/api/generated';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { installFakeApi } from '@/testing/fakeApi';
import { buildClosedGoal, buildGoal } from '@/testing/goalFixtures';
import { SESSION_ID } from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';
import { playHaptic } from '@/utils/haptics';

import { SessionGoalCards } from './SessionGoalCards';

jest.mock('@/utils/haptics');

beforeEach(() => signInTestUser());

async function renderCards(body: SessionGoals) {
  const requests = installFakeApi({ [`GET /sessions/${SESSION_ID}/goals`]: () => ({ body }) });
  await renderScreen(() => <SessionGoalCards sessionId={SESSION_ID} />);
  return requests;
}

test('announces a reached goal with a haptic', async () => {
  await renderCards({ items: [{ goal: buildClosedGoal(), progressBefore: 11 }], nextGoal: null });

  expect(await screen.findByText('Goal reached')).toBeOnTheScreen();
  expect(playHaptic).toHaveBeenCalledWith('success');
});

test('shows an advanced goal once when it is also the next goal', async () => {
  const goal = buildGoal({ progressValue: 11 });
  await renderCards({ items: [{ goal, progressBefore: 1 }], nextGoal: goal });

  expect(await screen.findByText(/^Goal progress \+10/)).toBeOnTheScreen();
  expect(screen.getAllByText(goal.text)).toHaveLength(1);
});

test('offers recommendations when there is no goal', async () => {
  await renderCards({ items: [], nextGoal: null });

  expect(await screen.findByText('What should you do next?')).toBeOnTheScreen();
});

test('sends no request while the session has unsent answers', async () => {
  const write = { id: '1', kind: 'session.answer', entityId: SESSION_ID, payload: {} };
  useWriteQueueStore.setState({ writes: [{ ...write, status: 'pending' }] });

  expect(await renderCards({ items: [], nextGoal: null })).toEqual([]);
});
