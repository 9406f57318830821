import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { formatCalendarDate, parseCalendarDate } from '@/domain/format/dates';

/** Returns the Monday, as a local YYYY-MM-DD date, of the week that contains `time`. */
export function getWeekStart(time: Date): string {
  return formatCalendarDate(startOfISOWeek(time));
}

export function shiftWeek(weekStart: string, weekCount: number): string {
  return formatCalendarDate(addWeeks(parseCalendarDate(weekStart), weekCount));
}

/** Formats "4–10 January" or "28 Dec – 3 Jan", with the year when it is not the current one. */
export function formatWeekRange(weekStart: string, now: Date): string {
  const monday = parseCalendarDate(weekStart);
  const sunday = addDays(monday, 6);
  const range =
    monday.getMonth() === sunday.getMonth()
      ? `${format(monday, 'd')}–${format(sunday, 'd MMMM')}`
      : `${format(monday, 'd MMM')} – ${format(sunday, 'd MMM')}`;
  return sunday.getFullYear() < now.getFullYear() ? `${range} ${sunday.getFullYear()}` : range;
}

/** Formats "This week", "Last week" or "3 weeks ago". */
export function formatWeekAge(weekStart: string, now: Date): string {
  const weekCount = differenceInCalendarISOWeeks(now, parseCalendarDate(weekStart));
  return ['This week', 'Last week'][weekCount] ?? `${weekCount} weeks ago`;
}
