import {
  formatCalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/utils/calendarDate';

it('takes the calendar date from local time', () => {
  expect(toCalendarDate(new Date(2027, 0, 10, 23, 59))).toBe('2027-01-10');
});

it('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2027-01-10')).toEqual(new Date(2027, 0, 10));
});

it.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2026-12-28', 'Dec 28, 2026'],
])('formats %s as %s on 2027-01-01', (calendarDate, expected) => {
  expect(formatCalendarDate(calendarDate, '2027-01-01')).toBe(expected);
});
