import { parse } from 'date-fns/parse';

/** `day` is a `reminderDay`, where 0 is Sunday. The list starts on Monday, like the weekly plan. */
export const REMINDER_DAYS = [
  { day: 1, name: 'Monday' },
  { day: 2, name: 'Tuesday' },
  { day: 3, name: 'Wednesday' },
  { day: 4, name: 'Thursday' },
  { day: 5, name: 'Friday' },
  { day: 6, name: 'Saturday' },
  { day: 0, name: 'Sunday' },
] as const;

/** A day without a daylight-saving change, so that every HH:mm exists on it. */
const REFERENCE_DATE = new Date(2024, 0, 15);

/** Returns a Date for a time picker, whose local time is `reminderTime`. */
export function parseReminderTime(reminderTime: string): Date {
  return parse(reminderTime, 'HH:mm', REFERENCE_DATE);
}
