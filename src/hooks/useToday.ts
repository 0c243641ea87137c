import { toCalendarDate } from '@/utils/calendarDate';
import { useServices } from './useAppRuntime';

/** Returns the device's calendar date (yyyy-MM-dd) at the time of the render. */
export function useToday(): string {
  return toCalendarDate(useServices().clock.getNowMs());
}
