import { parseCalendarDate } from '@/domain/format/dates';
import type { DoseRecord, Tub, WaterTest } from '@/domain/types';

type RefilledTub = Pick<Tub, 'fillDate' | 'refilledAt'>;

/** Returns the recorded time of the last refill, or else the start of `fillDate`. */
export function getRefillTime(tub: RefilledTub): Date {
  return tub.refilledAt ? new Date(tub.refilledAt) : parseCalendarDate(tub.fillDate);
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
