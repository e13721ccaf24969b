import type { Goal } from '@/services/api/generated';
import { buildGoal, buildGoalList, GOAL_ID } from '@/testing/goalFixtures';

import { buildGoalReminders, listReminderSchedules } from './goalReminders';

const WEDNESDAY_NOON = new Date(2027, 0, 20, 12);
const DAILY_REMINDER = { days: [1, 2, 3, 4, 5, 6, 7], time: '19:00' };

function buildReminders(...goals: Goal[]) {
  return buildGoalReminders(listReminderSchedules(buildGoalList(goals)), WEDNESDAY_NOON);
}

test('a goal without a reminder schedules nothing', () => {
  expect(buildReminders(buildGoal())).toEqual([]);
});

test('a reminder opens its goal and gives the due date relative to its own day', () => {
  const goal = buildGoal({ dueDate: '2027-01-23', reminder: { days: [5], time: '07:30' } });

  expect(buildReminders(goal)[0]).toMatchObject({
    title: goal.text,
    body: 'Due tomorrow.',
    fireAt: new Date(2027, 0, 22, 7, 30),
    url: `longeron://goals/${GOAL_ID}`,
  });
});

test('no reminder fires before the goal can start', () => {
  const goal = buildGoal({ startsOn: '2027-01-25', reminder: DAILY_REMINDER });

  expect(buildReminders(goal)[0]?.fireAt).toEqual(new Date(2027, 0, 25, 19));
});

test('several goals share the 30 earliest reminders', () => {
  const goals = ['first', 'second'].map((id) => buildGoal({ id, reminder: DAILY_REMINDER }));

  const reminders = buildReminders(...goals);

  expect(reminders).toHaveLength(30);
  expect(reminders.filter(({ url }) => url.endsWith('/second'))).toHaveLength(15);
});
