import type { Dose } from '@/domain/doses/doseAmount';
import { listDosesWithin, REPEAT_DOSE_HOURS } from '@/domain/doses/doseLog';
import { listDosesSinceTest, type WaterState } from '@/domain/doses/waterState';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord } from '@/domain/types';

/**
 * Returns the parts of a calculated dose that are already logged, newest first. Reading them from
 * the log lets a split dose continue after the app was closed during a wait.
 */
export function listLoggedParts({ product, amount }: Dose, water: WaterState): DoseRecord[] {
  const doses = listDosesSinceRefill(listDosesSinceTest(water), water.tub);
  return listDosesWithin(doses, REPEAT_DOSE_HOURS, water.now).filter(
    (dose) =>
      dose.source === 'calculator' && dose.productId === product.id && dose.amount === amount,
  );
}
