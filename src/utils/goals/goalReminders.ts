import { max } from 'date-fns/max';

import type { Goal, GoalList, GoalReminder } from '@/services/api/generated';
import type { Reminder } from '@/types/platformServices';
import { parseCalendarDate, toCalendarDate } from '@/utils/dates';
import { getWeekdayOccurrences } from '@/utils/reminders/occurrences';

import { describeDueDate } from './goalText';

/** Omits the progress, so that an answer does not reschedule every reminder. */
type ReminderSchedule = Pick<Goal, 'id' | 'text' | 'startsOn' | 'dueDate'> & GoalReminder;

// iOS keeps 64 scheduled notifications, and study reminders use up to 31.
const MAX_REMINDER_COUNT = 30;

export function listReminderSchedules(openGoals: GoalList): ReminderSchedule[] {
  return openGoals.items.flatMap(({ id, text, startsOn, dueDate, reminder }) =>
    reminder ? [{ id, text, startsOn, dueDate, ...reminder }] : [],
  );
}

/** Returns the earliest reminders later than `now`. */
export function buildGoalReminders(schedules: ReminderSchedule[], now: Date): Reminder[] {
  return schedules
    .flatMap((schedule) => expandSchedule(schedule, now))
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

function expandSchedule(schedule: ReminderSchedule, now: Date): Reminder[] {
  const { id, text, startsOn, dueDate, days, time } = schedule;
  const after = startsOn ? max([now, parseCalendarDate(startsOn)]) : now;
  const recurrence = { weekdays: days, time, after, maxCount: MAX_REMINDER_COUNT };
  return getWeekdayOccurrences(recurrence).map((fireAt) => ({
    id: `goal-${id}-${toCalendarDate(fireAt)}`,
    title: text,
    body: dueDate ? `${describeDueDate(dueDate, toCalendarDate(fireAt))}.` : 'Still on your list.',
    fireAt,
    url: `longeron://goals/${id}`,
  }));
}
