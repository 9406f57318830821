import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseCalendarDate } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/numbers';
import type { CareTask, Tub } from '@/domain/types';

const DRAIN_INTERVAL_DAYS = 90;
const DRAIN_WARNING_DAY = 80;
const FILTER_CLEAN_INTERVAL_DAYS = 30;

/** A date of the tub that a care task or guide resets. */
export type TubDateField = NonNullable<CareTask['resetsDate']>;

export interface DueDate {
  date: Date;
  /** Calendar days from today; negative when overdue. */
  daysLeft: number;
  urgency: 'later' | 'soon' | 'overdue';
}

function calculateDueDate(
  startDate: string,
  intervalDays: number,
  warningDay: number,
  now: Date,
): DueDate {
  const date = addDays(parseCalendarDate(startDate), intervalDays);
  const daysLeft = differenceInCalendarDays(date, now);
  if (daysLeft < 0) return { date, daysLeft, urgency: 'overdue' };
  return { date, daysLeft, urgency: intervalDays - daysLeft >= warningDay ? 'soon' : 'later' };
}

export function getDrainDueDate(tub: Pick<Tub, 'fillDate'>, now: Date): DueDate {
  return calculateDueDate(tub.fillDate, DRAIN_INTERVAL_DAYS, DRAIN_WARNING_DAY, now);
}

export function getFilterCleanDueDate(
  tub: Pick<Tub, 'fillDate' | 'lastFilterCleanDate'>,
  now: Date,
): DueDate {
  const startDate = tub.lastFilterCleanDate ?? tub.fillDate;
  return calculateDueDate(startDate, FILTER_CLEAN_INTERVAL_DAYS, FILTER_CLEAN_INTERVAL_DAYS, now);
}

/** Returns when the work that resets `field` is next due. */
export function getResetDueDate(tub: Tub, field: TubDateField, now: Date): DueDate {
  return field === 'fillDate' ? getDrainDueDate(tub, now) : getFilterCleanDueDate(tub, now);
}

/** Formats "In 5 days", "Due today" or "2 days overdue". */
export function formatDueDate({ daysLeft }: DueDate): string {
  if (daysLeft === 0) return 'Due today';
  return daysLeft > 0
    ? `In ${formatCount(daysLeft, 'day')}`
    : `${formatCount(-daysLeft, 'day')} overdue`;
}
