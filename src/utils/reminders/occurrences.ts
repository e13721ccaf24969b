import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type TimeOfDay,
} from '@/utils/dates';

interface WeekdayRecurrence {
  /** ISO weekdays: Monday is 1 and Sunday is 7. */
  weekdays: readonly number[];
  time: TimeOfDay;
  after: Date;
  maxCount: number;
  /** Inclusive. */
  lastDate?: CalendarDate;
}

/**
 * Returns the instant at which the device's clock shows `time` on `date`. Daylight saving moves
 * a skipped time forward by the gap, and resolves a repeated time to its first instant.
 */
export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the first `maxCount` instants later than `after`, one for each matching date. */
export function getWeekdayOccurrences({
  weekdays,
  time,
  after,
  maxCount,
  lastDate = addCalendarDays(toCalendarDate(after), 7 * maxCount),
}: WeekdayRecurrence): Date[] {
  const occurrences: Date[] = [];
  let date = toCalendarDate(after);
  while (date <= lastDate && occurrences.length < maxCount) {
    const instant = combineDateAndTime(date, time);
    const isSelectedWeekday = weekdays.includes(getISODay(parseCalendarDate(date)));
    if (isSelectedWeekday && instant > after) occurrences.push(instant);
    date = addCalendarDays(date, 1);
  }
  return occurrences;
}
