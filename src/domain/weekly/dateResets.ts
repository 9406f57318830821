import { formatCalendarDate } from '@/domain/format/dates';
import type { TubDateField } from '@/domain/tubs/dueDates';
import type { Tub } from '@/domain/types';

export type TubDates = Partial<Pick<Tub, 'fillDate' | 'refilledAt' | 'lastFilterCleanDate'>>;

/** What completing a task did to a date of the tub, kept so that unticking can undo it. */
export interface DateReset {
  completedAt: string;
  appliedDate: string;
  previousDates: TubDates;
}

/** Returns `field` set to `date`. A fill date and its time always change together. */
export function buildTubDates(field: TubDateField, date: string, time: string): TubDates {
  return field === 'fillDate' ? { fillDate: date, refilledAt: time } : { [field]: date };
}

export function pickTubDates(tub: Tub, field: TubDateField): TubDates {
  return field === 'fillDate'
    ? { fillDate: tub.fillDate, refilledAt: tub.refilledAt }
    : { [field]: tub[field] };
}

interface UndoInput {
  tub: Tub;
  field: TubDateField;
  completedAt: string;
  /** The latest reset of `field` that was made on this device. */
  reset: DateReset | undefined;
  /** The task's previous completion, used when another device made the reset. */
  previousCompletedAt: string | undefined;
}

/** Returns the dates to restore, or undefined when `field` was edited since or is unknown. */
export function findRestoredDates(input: UndoInput): TubDates | undefined {
  const { tub, field, completedAt, reset, previousCompletedAt } = input;
  if (reset?.completedAt === completedAt) {
    // JSON storage drops undefined values, and an absent field must be cleared.
    const restoredTub = { ...tub, refilledAt: undefined, lastFilterCleanDate: undefined };
    return tub[field] === reset.appliedDate
      ? pickTubDates({ ...restoredTub, ...reset.previousDates }, field)
      : undefined;
  }
  if (tub[field] !== formatCalendarDate(new Date(completedAt))) return undefined;
  if (previousCompletedAt) {
    const previousDate = formatCalendarDate(new Date(previousCompletedAt));
    return buildTubDates(field, previousDate, previousCompletedAt);
  }
  return field === 'fillDate' ? undefined : { [field]: undefined };
}
