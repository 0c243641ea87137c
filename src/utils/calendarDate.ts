import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date (yyyy-MM-dd) of an instant in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of a calendar date. `new Date(text)` returns UTC midnight, which can be the previous day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns "Today", "Yesterday" or e.g. "Dec 28, 2026". Both parameters are calendar dates. */
export function formatCalendarDate(
  calendarDate: string,
  today: string,
): string {
  const date = parseCalendarDate(calendarDate);
  const dayCount = differenceInCalendarDays(parseCalendarDate(today), date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, 'MMM d, yyyy');
}
