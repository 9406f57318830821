import { findProduct, type Catalogue } from '@/domain/content/catalogue';
import { calculateEffect } from '@/domain/doses/doseAmount';
import { listActiveDoses } from '@/domain/doses/doseLog';
import { isBleachedZero } from '@/domain/doses/readingGuards';
import { TEST_VALIDITY_HOURS } from '@/domain/readings/limits';
import { getReading, roundToTenth } from '@/domain/readings/parameters';
import { isWithinHours } from '@/domain/time';
import type { DoseRecord, Parameter, Tub, WaterTest } from '@/domain/types';

/** What is known about the water of one tub at `now`. */
export interface WaterState {
  tub: Tub;
  content: Catalogue;
  /** The newest test since the last refill. */
  currentTest: WaterTest | undefined;
  doseRecords: readonly DoseRecord[];
  now: Date;
}

/** Returns the current test while it is recent enough to describe the water. */
export function findValidTest({ currentTest, now }: WaterState): WaterTest | undefined {
  return currentTest && isWithinHours(currentTest.testedAt, TEST_VALIDITY_HOURS, now)
    ? currentTest
    : undefined;
}

/** Returns the active doses added since the current test, or all of them without a test. */
export function listDosesSinceTest({ currentTest, doseRecords }: WaterState): DoseRecord[] {
  return listActiveDoses(doseRecords).filter(
    (dose) => !currentTest || Date.parse(dose.addedAt) >= Date.parse(currentTest.testedAt),
  );
}

/** Returns the signed change in `parameter` caused by the doses since the current test. */
export function sumEffectsSinceTest(water: WaterState, parameter: Parameter): number {
  return listDosesSinceTest(water).reduce((sum, dose) => {
    const product = findProduct(water.content, dose.productId);
    if (product?.effectParameter !== parameter) return sum;
    return sum + calculateEffect(product, water.tub, dose.amount);
  }, 0);
}

/**
 * Returns the tested free chlorine plus the chlorine added since: an upper bound, because chlorine
 * only decays. Returns undefined without a valid reading.
 */
export function estimateFreeChlorine(water: WaterState): number | undefined {
  const test = findValidTest(water);
  const reading = test && getReading(test, 'freeChlorine');
  if (!test || reading === undefined) return undefined;
  if (isBleachedZero({ ...water, test, sanitizer: water.tub.sanitizer })) return undefined;
  return roundToTenth(reading + sumEffectsSinceTest(water, 'freeChlorine'));
}
