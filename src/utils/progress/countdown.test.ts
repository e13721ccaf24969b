import { addCalendarDays } from '@/utils/dates';

import { describeCountdown } from './countdown';

const SCHEDULE = { today: '2027-01-20', targetAreas: ['G', 'A'], passedAreas: [], countdowns: [] };

function buildCountdown(area, daysLeft) {
  return { area, daysLeft, date: addCalendarDays(SCHEDULE.today, daysLeft) };
}

test.each([
  [12, '12 days', 'to Airframe, Feb 1'],
  [1, 'Tomorrow', 'Airframe, Jan 21'],
  [0, 'Today', 'Airframe, Jan 20'],
  [-1, '1 day ago', 'Airframe, Jan 19'],
])('daysLeft %i reads "%s"', (daysLeft, value, caption) => {
  const countdowns = [buildCountdown('A', daysLeft)];

  expect(describeCountdown({ ...SCHEDULE, countdowns })).toEqual({ value, caption });
});

test('an upcoming exam takes precedence over a past one', () => {
  const countdowns = [buildCountdown('G', -3), buildCountdown('A', 12)];

  expect(describeCountdown({ ...SCHEDULE, countdowns }).value).toBe('12 days');
});

test('a schedule without exam dates reads "No date"', () => {
  expect(describeCountdown(SCHEDULE).value).toBe('No date');
});

test('a schedule with every target area passed reads "All passed"', () => {
  expect(describeCountdown({ ...SCHEDULE, passedAreas: ['G', 'A'] }).value).toBe('All passed');
});
