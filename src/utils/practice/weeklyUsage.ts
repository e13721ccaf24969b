import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { QuotaUsage, WeeklyPace } from '@/services/api/generated';
import {
  addCalendarDays,
  getCalendarDateInZone,
  getDayStartInZone,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@/utils/dates';

export interface UserCalendar {
  today: CalendarDate;
  timezone: string;
}

/** Adds the sessions that started at `unsentStartTimes`, and moves `quota` to the current week. */
export function mergeSessionQuota(
  quota: QuotaUsage,
  unsentStartTimes: string[],
  calendar: UserCalendar,
): QuotaUsage {
  const isExpired = hasQuotaReset(quota, calendar);
  const usedCount = (isExpired ? 0 : quota.usedCount) + countThisWeek(unsentStartTimes, calendar);
  const nextMonday = addCalendarDays(getWeekStart(calendar.today), 7);
  return {
    limit: quota.limit,
    usedCount,
    remainingCount: quota.limit === null ? null : Math.max(quota.limit - usedCount, 0),
    resetAt: isExpired
      ? getDayStartInZone(nextMonday, calendar.timezone).toISOString()
      : quota.resetAt,
  };
}

export function mergeWeeklyPace(
  pace: WeeklyPace,
  unsentCompletionTimes: string[],
  calendar: UserCalendar,
): WeeklyPace {
  const weekKey = format(parseCalendarDate(calendar.today), "RRRR-'W'II");
  const sentCount = weekKey === pace.weekKey ? pace.completedCount : 0;
  const completedCount = sentCount + countThisWeek(unsentCompletionTimes, calendar);
  return { ...pace, weekKey, completedCount };
}

export function hasQuotaReset({ resetAt }: QuotaUsage, { today, timezone }: UserCalendar): boolean {
  return getCalendarDateInZone(resetAt, timezone) <= today;
}

function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

function countThisWeek(timestamps: string[], { today, timezone }: UserCalendar): number {
  const weekStart = getWeekStart(today);
  return timestamps.filter((time) => getCalendarDateInZone(time, timezone) >= weekStart).length;
}
