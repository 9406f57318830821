import { convertToTenths } from '@/domain/readings/parameters';
import type { Product } from '@/domain/types';
import { calculateAmount, getMaxChangePerDose, type Dose, type DosedTub } from './doseAmount';

/** pH is not linear, so a larger correction is measured again before it continues. */
export const MAX_PH_DOSE_COUNT = 3;

/** A change made in `doseCount` equal doses of `amount` each. */
export interface SplitDose extends Dose {
  doseCount: number;
  /** Unsigned. */
  changePerDose: number;
}

/** Returns the fewest capped doses that cover `change`. */
export function countDoses(product: Product, change: number): number {
  return Math.max(
    1,
    Math.ceil(convertToTenths(Math.abs(change)) / convertToTenths(getMaxChangePerDose(product))),
  );
}

/** Divides `change` into equal doses, by default the fewest that respect the cap. */
export function splitDose(
  product: Product,
  tub: DosedTub,
  change: number,
  doseCount = countDoses(product, change),
): SplitDose {
  const changePerDose = Math.min(Math.abs(change) / doseCount, getMaxChangePerDose(product));
  return {
    product,
    amount: calculateAmount(product, tub, changePerDose),
    doseCount,
    changePerDose,
  };
}
