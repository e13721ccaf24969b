/** `isoWeekday` follows ISO 8601: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [
  { isoWeekday: 1, name: 'Monday', shortName: 'Mon' },
  { isoWeekday: 2, name: 'Tuesday', shortName: 'Tue' },
  { isoWeekday: 3, name: 'Wednesday', shortName: 'Wed' },
  { isoWeekday: 4, name: 'Thursday', shortName: 'Thu' },
  { isoWeekday: 5, name: 'Friday', shortName: 'Fri' },
  { isoWeekday: 6, name: 'Saturday', shortName: 'Sat' },
  { isoWeekday: 7, name: 'Sunday', shortName: 'Sun' },
] as const;

/** Returns "Mon, Wed" for `[1, 3]`, and "Every day" for all seven. */
export function formatWeekdays(isoWeekdays: readonly number[]): string {
  const weekdays = WEEKDAYS.filter(({ isoWeekday }) => isoWeekdays.includes(isoWeekday));
  if (weekdays.length === WEEKDAYS.length) return 'Every day';
  return weekdays.map(({ shortName }) => shortName).join(', ');
}
