import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Returns the local calendar date as YYYY-MM-DD. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a YYYY-MM-DD date, which `new Date` would parse as UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** Formats "Today", "Yesterday", "Sun 3 Jan" or, in another year, "17 Oct 2026". */
export function formatDay(date: Date, now: Date): string {
  const pattern = date.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'd MMM yyyy';
  return RELATIVE_DAY_LABELS[differenceInCalendarDays(date, now)] ?? format(date, pattern);
}

/** Formats "Today, 18:05". */
export function formatDayAndTime(date: Date, now: Date): string {
  return `${formatDay(date, now)}, ${formatTime(date)}`;
}

/** Formats a time for use inside a sentence: "18:05", "18:05 tomorrow" or "18:05 on Sun 3 Jan". */
export function formatTimeInSentence(date: Date, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return formatTime(date);
  const day = RELATIVE_DAY_LABELS[dayOffset]?.toLowerCase() ?? `on ${formatDay(date, now)}`;
  return `${formatTime(date)} ${day}`;
}

/** Formats "30 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
