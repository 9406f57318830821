import { formatCalendarDate, parseCalendarDate } from '@/domain/format/dates';
import type { DoseRecord, Tub, WaterTest } from '@/domain/types';

type RefilledTub = Pick<Tub, 'fillDate' | 'refilledAt'>;

/** Returns the recorded time of the last refill, or else the start of `fillDate`. */
export function getRefillTime(tub: RefilledTub): Date {
  return tub.refilledAt ? new Date(tub.refilledAt) : parseCalendarDate(tub.fillDate);
}

/**
 * Returns `refilledAt` for a `fillDate` that the user edited. It never moves back, because that
 * would return the tests and doses of drained water to the current water.
 */
export function getEditedRefilledAt(
  { refilledAt }: RefilledTub,
  fillDate: string,
  now: Date,
): string | undefined {
  if (fillDate === formatCalendarDate(now)) return now.toISOString();
  return refilledAt && new Date(refilledAt) > parseCalendarDate(fillDate) ? refilledAt : undefined;
}

/** Returns the newest test if it was taken in the current water. `tests` is sorted newest first. */
export function findCurrentTest(
  tests: readonly WaterTest[],
  tub: RefilledTub,
): WaterTest | undefined {
  const [latestTest] = tests;
  return latestTest && new Date(latestTest.testedAt) >= getRefillTime(tub) ? latestTest : undefined;
}

export function listDosesSinceRefill<Logged extends Pick<DoseRecord, 'addedAt'>>(
  doseRecords: readonly Logged[],
  tub: RefilledTub,
): Logged[] {
  const refillTimeMs = getRefillTime(tub).getTime();
  return doseRecords.filter((dose) => Date.parse(dose.addedAt) >= refillTimeMs);
}
