import {
  addCalendarDays,
  countDaysBetween,
  formatRelativeDate,
  formatTimeOfDay,
  formatTimestamp,
  getToday,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

test('today is the date in the given time zone', () => {
  jest.setSystemTime(new Date('2027-01-08T22:00:00-08:00'));

  expect(getToday('America/Los_Angeles')).toBe('2027-01-08');
  expect(getToday('America/New_York')).toBe('2027-01-09');
});

test('a calendar date is unchanged by parsing and formatting', () => {
  expect(toCalendarDate(parseCalendarDate('2027-01-08'))).toBe('2027-01-08');
});

test.each(['2027-02-30', '2027-01-08T00:00:00Z', ''])('parseCalendarDate rejects "%s"', (date) => {
  expect(() => parseCalendarDate(date)).toThrow(RangeError);
});

test('adding days crosses a year boundary', () => {
  expect(addCalendarDays('2026-12-31', 4)).toBe('2027-01-04');
});

test('the day count is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

test.each([
  ['2027-01-08', 'yesterday'],
  ['2027-01-09', 'today'],
  ['2027-01-10', 'tomorrow'],
  ['2027-01-15', 'Fri'],
  ['2027-01-16', 'Jan 16'],
  ['2026-11-12', 'Nov 12, 2026'],
])('%s relative to 2027-01-09 is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-09')).toBe(expectedText);
});

test('a timestamp is formatted in the given time zone', () => {
  expect(formatTimestamp('2027-01-10T15:00:00Z', 'longWeekdayMonthDay', 'Asia/Tokyo')).toBe(
    'Monday, Jan 11',
  );
});

test('a time of day is formatted on the 12-hour clock', () => {
  expect(formatTimeOfDay('19:00')).toBe('7:00 PM');
});
