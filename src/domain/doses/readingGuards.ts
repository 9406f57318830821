import { PRODUCT_IDS, type Catalogue } from '@/domain/content/catalogue';
import { assessReading } from '@/domain/readings/assessReading';
import { VERY_HIGH_SANITIZER_PPM } from '@/domain/readings/limits';
import { getSanitizerParameter } from '@/domain/readings/parameters';
import type { Readings, Sanitizer, WaterTest } from '@/domain/types';
import { getDoseKind, listDosesWithin, REPEAT_SHOCK_HOURS, type LoggedDose } from './doseLog';

const BLEACHING_HOURS = 6;

export const BLEACHED_ZERO_ADVICE =
  'A zero so soon after a shock can be false, because very strong sanitizer bleaches the test. Mix equal parts tub water and bottled water, test that, and double the result.';

export const FALSE_COMBINED_CHLORINE_ADVICE =
  'Non-chlorine shock shows up as combined chlorine for about two days, so this reading is probably false. There is no need to shock again.';

export interface ReadingContext {
  test: Readings & Pick<WaterTest, 'testedAt'>;
  sanitizer: Sanitizer;
  content: Catalogue;
  doseRecords: readonly LoggedDose[];
}

export function isSanitizerVeryHigh({ test, sanitizer }: ReadingContext): boolean {
  return (test[getSanitizerParameter(sanitizer)] ?? 0) >= VERY_HIGH_SANITIZER_PPM;
}

/** True when the sanitizer reads zero soon enough after a shock for the reagent to be bleached. */
export function isBleachedZero({ test, sanitizer, content, doseRecords }: ReadingContext): boolean {
  if (test[getSanitizerParameter(sanitizer)] !== 0) return false;
  return listDosesWithin(doseRecords, BLEACHING_HOURS, new Date(test.testedAt)).some(
    (dose) => getDoseKind(dose, content) === 'shock',
  );
}

/** True when high combined chlorine is explained by a recent non-chlorine shock. */
export function isFalseCombinedChlorine({ test, content, doseRecords }: ReadingContext): boolean {
  if (assessReading(test, 'combinedChlorine', content)?.level !== 'high') return false;
  return listDosesWithin(doseRecords, REPEAT_SHOCK_HOURS, new Date(test.testedAt)).some(
    (dose) => dose.productId === PRODUCT_IDS.nonChlorineShock,
  );
}

/** Very high sanitizer skews the pH reagent, and a bleached zero may hide very high sanitizer. */
export function isPhUnreliable(context: ReadingContext): boolean {
  return isSanitizerVeryHigh(context) || isBleachedZero(context);
}
