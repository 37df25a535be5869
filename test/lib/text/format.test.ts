import {
  countDaysAgo,
  formatDay,
  formatDuration,
  formatMeasure,
} from '../../../src/lib/text/format';

test.each([
  [120, '120'],
  [120.46, '120.5'],
  [119.999, '120'],
])('formats the measure %d as %s', (value, expected) => {
  expect(formatMeasure(value)).toBe(expected);
});

test('formats a duration in minutes and seconds', () => {
  expect(formatDuration(65.9)).toBe('1:05');
});

test('two minutes across midnight is one day ago', () => {
  expect(countDaysAgo(new Date(2027, 0, 8, 23, 59), new Date(2027, 0, 9, 0, 1))).toBe(1);
});

test.each([
  [2027, '4 Jan'],
  [2026, '4 Jan 2026'],
])('seen from 2027, a day in %i is %s', (year, expected) => {
  expect(formatDay(new Date(year, 0, 4), new Date(2027, 5, 1))).toBe(expected);
});
