import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { Goal, GoalAction } from '@/services/api/generated';
import { refreshGoals } from '@/services/goals/goalQueries';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import {
  buildGoal,
  buildGoalAction,
  buildGoalList,
  buildOwnGoal,
  GOAL_ID,
  GOAL_SIZES,
} from '@/testing/goalFixtures';
import { buildPracticeRoutes, TEST_TIME } from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';
import { pressButton } from '@/testing/userActions';

import { GoalsScreen } from './GoalsScreen';

const REPLAN_PATH = `/goals/${GOAL_ID}/replan`;

beforeEach(async () => {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser({ examDates: [{ area: 'A', date: '2027-01-28' }] });
});

async function renderGoals(goals: Goal[], routes = {}) {
  const requests = installFakeApi({
    ...buildPracticeRoutes(),
    'GET /goals': () => ({ body: buildGoalList(goals) }),
    ...routes,
  });
  return { requests, ...(await renderScreen(GoalsScreen)) };
}

test('an empty list prompts for a first goal', async () => {
  await renderGoals([]);

  expect(await screen.findByText('Set your first goal')).toBeOnTheScreen();
});

test.each<[string, Partial<Goal>]>([
  ['On track', { pace: 'on_track' }],
  ['Behind', { pace: 'behind' }],
  ['Overdue', { pace: 'overdue' }],
  ['Starts Mon', { startsOn: '2027-01-25' }],
])('labels a goal "%s"', async (expectedLabel, fields) => {
  await renderGoals([buildGoal(fields)]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test.each<[string, Partial<GoalAction>, object | undefined]>([
  ['DiagnosticIntro', { type: 'start_diagnostic' }, undefined],
  ['PracticeTestIntro', { type: 'start_practice_test' }, { area: 'A' }],
  ['ChecklistItem', { type: 'open_checklist_item', checklistItemId: 'oral' }, { itemId: 'oral' }],
  ['LogEntryForm', { type: 'open_log_form', logCategory: 'airframe' }, { category: 'airframe' }],
  [
    'Tabs',
    { type: 'open_log_entries' },
    { screen: 'Log', params: { filter: 'missingSupervisor' } },
  ],
])('the button of a goal opens %s', async (name, action, params) => {
  const goal = buildGoal({ action: buildGoalAction({ ...action, label: 'Start' }) });
  const { onNavigate } = await renderGoals([goal]);

  await pressButton('Start');

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name, params }));
});

describe('a goal to move an exam', () => {
  const goal = buildGoal({ action: buildGoalAction({ type: 'set_exam_date', label: 'Change' }) });

  test('offers only later dates', async () => {
    const { services } = await renderGoals([goal]);

    await pressButton('Change');
    await pressButton('Test date: Add date');

    expect(services.datePicker.openDialog).toHaveBeenCalledWith(
      expect.objectContaining({ minimumDate: new Date(2027, 0, 29) }),
    );
  });

  test('is dropped when the user keeps the date', async () => {
    const { requests } = await renderGoals([goal]);

    await pressButton('Change');
    await pressButton('Keep Jan 28');

    expect(requests.at(-1)?.body).toEqual({ status: 'dismissed' });
  });
});

test('re-plan sends the suggested size and date', async () => {
  const options = { sizes: GOAL_SIZES, suggestedTargetValue: 20, suggestedDueDate: '2027-01-24' };
  const { requests } = await renderGoals([buildGoal({ pace: 'behind' })], {
    [`GET ${REPLAN_PATH}`]: () => ({ body: options }),
  });

  await pressButton('Re-plan');
  await pressButton('Save new plan');

  expect(requests.at(-1)?.body).toEqual({ targetValue: 20, dueDate: '2027-01-24' });
});

test('re-plan offers to drop the goal when nothing fits', async () => {
  const options = { sizes: [], suggestedTargetValue: null, suggestedDueDate: null };
  await renderGoals([buildGoal({ pace: 'overdue' })], {
    [`GET ${REPLAN_PATH}`]: () => ({ body: options }),
  });

  await pressButton('Re-plan');

  expect(await screen.findByRole('button', { name: 'Drop this goal' })).toBeOnTheScreen();
});

test('a failed request leaves an own goal unchecked and reports the error', async () => {
  await renderGoals([buildOwnGoal()]);

  await userEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

test('a failed refresh keeps the goals and marks them as out of date', async () => {
  await renderGoals([buildOwnGoal()]);
  await screen.findByRole('checkbox');
  installFakeApi({ 'GET /goals': () => buildErrorResponse(429, 'too_many_requests') });

  await act(refreshGoals);

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeOnTheScreen();
});

test('offline, the goals stay visible and their controls are disabled', async () => {
  await renderGoals([buildOwnGoal()]);
  await screen.findByRole('checkbox');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('checkbox')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Get recommendations' })).toBeDisabled();
});
