import { addMinutes } from 'date-fns/addMinutes';
import { findProduct, type Catalogue } from '@/domain/content/catalogue';
import { isWithinHours } from '@/domain/time';
import type { DoseRecord, Product } from '@/domain/types';

export const REPEAT_DOSE_HOURS = 24;
export const REPEAT_SHOCK_HOURS = 48;

/** These leave the sanitizer and pH as they were tested. */
const NEUTRAL_KINDS: readonly (Product['kind'] | undefined)[] = [
  'calcium_up',
  'clarifier',
  'antifoam',
  'scale_stain',
  'filter_cleaner',
];

export type LoggedDose = Pick<DoseRecord, 'productId' | 'addedAt' | 'withdrawnAt'>;

export function listActiveDoses<Logged extends LoggedDose>(
  doseRecords: readonly Logged[],
): Logged[] {
  return doseRecords.filter((dose) => dose.withdrawnAt === undefined);
}

export function getDoseKind(dose: LoggedDose, catalogue: Catalogue): Product['kind'] | undefined {
  return findProduct(catalogue, dose.productId)?.kind;
}

/** True when the dose can move the sanitizer or pH, so that an earlier test no longer holds. */
export function outdatesTest(dose: LoggedDose, catalogue: Catalogue): boolean {
  return !NEUTRAL_KINDS.includes(getDoseKind(dose, catalogue));
}

/** Returns the active doses added in the `hours` up to `time`, newest first. */
export function listDosesWithin<Logged extends LoggedDose>(
  doseRecords: readonly Logged[],
  hours: number,
  time: Date,
): Logged[] {
  return listActiveDoses(doseRecords)
    .filter((dose) => isWithinHours(dose.addedAt, hours, time))
    .sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt));
}

export function findRecentDose(
  doseRecords: readonly DoseRecord[],
  productId: string,
  now: Date,
): DoseRecord | undefined {
  return listDosesWithin(doseRecords, REPEAT_DOSE_HOURS, now).find(
    (dose) => dose.productId === productId,
  );
}

export function findRecentShock(
  doseRecords: readonly DoseRecord[],
  catalogue: Catalogue,
  now: Date,
): DoseRecord | undefined {
  return listDosesWithin(doseRecords, REPEAT_SHOCK_HOURS, now).find(
    (dose) => getDoseKind(dose, catalogue) === 'shock',
  );
}

export function getWaitEnd(dose: DoseRecord): Date {
  return addMinutes(new Date(dose.addedAt), dose.waitMinutes);
}

/** Returns the dose in the tub whose wait ends last, if that is after `now`. */
export function findWaitingDose(
  doseRecords: readonly DoseRecord[],
  catalogue: Catalogue,
  now: Date,
): DoseRecord | undefined {
  return listActiveDoses(doseRecords)
    .filter((dose) => getWaitEnd(dose) > now && getDoseKind(dose, catalogue) !== 'filter_cleaner')
    .sort((first, second) => getWaitEnd(second).getTime() - getWaitEnd(first).getTime())[0];
}
