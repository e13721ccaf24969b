import { formatHours, parseHours, sumHours } from './hours';

test.each([
  ['1,5', 1.5],
  ['1:30', 1.5],
  [' 1.5 ', 1.5],
  ['1:20', 1.33],
  ['.5', 0.5],
  ['2.', 2],
  ['1.005', 1.01],
  ['2 hrs', 2],
  ['1h 30m', 1.5],
  ['90 min', 1.5],
])('parseHours reads "%s" as %d', (text, expected) => {
  expect(parseHours(text)).toBe(expected);
});

test.each(['', 'two', '-1', '1:75', '1:5', '1.2.3', '1e1', '1 30'])(
  'parseHours rejects "%s"',
  (text) => {
    expect(parseHours(text)).toBeNull();
  },
);

test('120 entries of 0.1 hours total exactly 12', () => {
  expect(sumHours(Array(120).fill({ hours: 0.1 }))).toBe(12);
});

test.each([
  [12, '12.0'],
  [1.33, '1.33'],
  [2146.5, '2,146.5'],
])('formatHours formats %d as "%s"', (hours, expected) => {
  expect(formatHours(hours)).toBe(expected);
});
