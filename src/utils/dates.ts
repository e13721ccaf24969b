// Per-function imports: Metro would bundle every function of the date-fns index.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

/** `YYYY-MM-DD`. It has no time zone and is never converted between zones. */
export type CalendarDate = string;

/** `HH:mm`, on the 24-hour clock. */
export type TimeOfDay = string;

/** A `Date`, or an ISO 8601 string with an offset. */
export type Timestamp = Date | string;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// A time of day is placed on a fixed date, because today may skip an hour for daylight saving.
const TIME_REFERENCE_DATE = '2001-01-01';

const DATE_FORMATS = {
  /** 14 */
  day: 'd',
  /** Thu */
  weekday: 'EEE',
  /** Thursday */
  longWeekday: 'EEEE',
  /** Jan 14 */
  monthDay: 'MMM d',
  /** Thu, Jan 14 */
  weekdayMonthDay: 'EEE, MMM d',
  /** Thursday, Jan 14 */
  longWeekdayMonthDay: 'EEEE, MMM d',
  /** Jan 14, 2027 */
  monthDayYear: 'MMM d, yyyy',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
} as const;

const TIMESTAMP_FORMATS = { ...DATE_FORMATS, time: 'h:mm a' } as const;

const WALL_CLOCK_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
} as const;

export type DateFormat = keyof typeof DATE_FORMATS;

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

// On Hermes, each `Intl.DateTimeFormat` builds a platform formatter, which is slow.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const wallClockFormat =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FIELDS, timeZone });
  wallClockFormats.set(timeZone, wallClockFormat);
  return wallClockFormat;
}

/**
 * Returns a `Date` whose local fields are the wall-clock time of `timestamp` in `timeZone`.
 * It calls `Intl` directly, because `@date-fns/tz` requires the FormatJS polyfills on Hermes.
 */
function toZonedDate(timestamp: Timestamp, timeZone?: string): Date {
  const date = new Date(timestamp);
  if (timeZone === undefined || timeZone === getDeviceTimeZone()) return date;

  const parts = getWallClockFormat(timeZone).formatToParts(date);
  const getField = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  // Some engines format midnight as hour 24.
  const hour = getField('hour') % 24;
  return new Date(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    hour,
    getField('minute'),
  );
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  const parsedDate = parseISO(date);
  if (!CALENDAR_DATE_PATTERN.test(date) || !isValid(parsedDate)) {
    throw new RangeError(`date must be a valid YYYY-MM-DD string, got "${date}"`);
  }
  return parsedDate;
}

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

export function getCalendarDateInZone(timestamp: Timestamp, timeZone?: string): CalendarDate {
  return toCalendarDate(toZonedDate(timestamp, timeZone));
}

/** Returns the instant at which `date` starts in `timeZone`. */
export function getDayStartInZone(date: CalendarDate, timeZone: string): Date {
  const midnight = parseCalendarDate(date).getTime();
  const correctOffset = (time: number) =>
    time + midnight - toZonedDate(new Date(time), timeZone).getTime();
  // The second correction covers a daylight saving change between the two estimates.
  return new Date(correctOffset(correctOffset(midnight)));
}

export function getToday(timeZone?: string): CalendarDate {
  return getCalendarDateInZone(new Date(), timeZone);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function clampDate(
  date: CalendarDate,
  minimumDate?: CalendarDate,
  maximumDate?: CalendarDate,
): CalendarDate {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function formatDate(date: CalendarDate, dateFormat: DateFormat = 'monthDay'): string {
  return format(parseCalendarDate(date), DATE_FORMATS[dateFormat]);
}

/** Returns "Jan 14", or "Jan 14, 2028" when `date` is not in the year of `today`. */
export function formatShortDate(date: CalendarDate, today = getToday()): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'monthDay' : 'monthDayYear');
}

/** Returns "yesterday", "today", "tomorrow", a weekday up to six days ahead, or the short date. */
export function formatRelativeDate(date: CalendarDate, today = getToday()): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === -1) return 'yesterday';
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount > 1 && dayCount < 7) return formatDate(date, 'weekday');
  return formatShortDate(date, today);
}

export function formatTimestamp(
  timestamp: Timestamp,
  timestampFormat: keyof typeof TIMESTAMP_FORMATS,
  timeZone?: string,
): string {
  return format(toZonedDate(timestamp, timeZone), TIMESTAMP_FORMATS[timestampFormat]);
}

/** Returns "just now", "5 min ago" or "3 h ago" within 24 hours, then the relative date. */
export function formatTimeAgo(timestamp: Timestamp, timeZone?: string): string {
  const minuteCount = differenceInMinutes(new Date(), timestamp);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatRelativeDate(getCalendarDateInZone(timestamp, timeZone), getToday(timeZone));
}

/** Returns a `Date` whose hours and minutes in the device's time zone are `time`. */
export function parseTimeOfDay(time: TimeOfDay): Date {
  const parsedTime = parseISO(`${TIME_REFERENCE_DATE}T${time}`);
  if (!isValid(parsedTime)) {
    throw new RangeError(`time must be a valid HH:mm string, got "${time}"`);
  }
  return parsedTime;
}

export function toTimeOfDay(date: Date): TimeOfDay {
  return format(date, 'HH:mm');
}

/** Returns "7:00 PM" for `19:00`. */
export function formatTimeOfDay(time: TimeOfDay): string {
  return format(parseTimeOfDay(time), TIMESTAMP_FORMATS.time);
}
