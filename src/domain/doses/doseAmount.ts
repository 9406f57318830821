import type { Product, Tub } from '@/domain/types';

export const SOAK_LITRES_PER_FILTER = 10;

const ROUNDING_STEP = 5;
const MIN_AMOUNT = 0.1;
const MAX_PH_CHANGE_PER_DOSE = 0.2;
const MAX_PPM_CHANGE_PER_DOSE = 20;

export type DosedTub = Pick<Tub, 'volumeLitres' | 'filterCount'>;

/** An amount of a product, in the product's `doseUnit`. */
export interface Dose {
  product: Product;
  amount: number;
}

/** Returns the litres that the product is mixed into: the soak water for filter cleaner. */
export function getDosedLitres(product: Product, tub: DosedTub): number {
  return product.kind === 'filter_cleaner'
    ? tub.filterCount * SOAK_LITRES_PER_FILTER
    : tub.volumeLitres;
}

/** Rounds to the nearest 5, or to one decimal place below 5. Halves round up. */
export function roundAmount(exactAmount: number): number {
  // Removes floating-point error, which would round 37.49999999999999 down.
  const amount = Number(exactAmount.toFixed(6));
  if (amount >= ROUNDING_STEP) return Math.round(amount / ROUNDING_STEP) * ROUNDING_STEP;
  return Math.max(Math.round(Number((amount * 10).toFixed(5))) / 10, MIN_AMOUNT);
}

/** Returns the unrounded amount. Without `change`, it is one catalogue dose for this tub. */
export function calculateExactAmount(product: Product, tub: DosedTub, change?: number): number {
  const doseCount =
    change !== undefined && product.effectPerDose ? Math.abs(change / product.effectPerDose) : 1;
  return product.doseAmount * (getDosedLitres(product, tub) / product.doseBasisLitres) * doseCount;
}

export function calculateAmount(product: Product, tub: DosedTub, change?: number): number {
  return roundAmount(calculateExactAmount(product, tub, change));
}

/** Returns the signed change in `product.effectParameter` that `amount` causes. */
export function calculateEffect(product: Product, tub: DosedTub, amount: number): number {
  return (amount / calculateExactAmount(product, tub)) * (product.effectPerDose ?? 0);
}

/** Returns the largest change that one dose of the product may be calculated for. */
export function getMaxChangePerDose(product: Product): number {
  return product.effectParameter === 'ph' ? MAX_PH_CHANGE_PER_DOSE : MAX_PPM_CHANGE_PER_DOSE;
}
