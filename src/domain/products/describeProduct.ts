import { calculateEffect, getDosedLitres, type Dose, type DosedTub } from '../doses/doseAmount';
import { formatNumber } from '../format/numbers';
import { formatVolume } from '../format/units';
import { PARAMETER_LABELS } from '../readings/parameters';
import type { Product, Sanitizer, Units } from '../types';

/** Formats "For 1,500 L", or "For 20 L of soak water". */
export function describeDosedWater(product: Product, tub: DosedTub, units: Units): string {
  const volume = formatVolume(getDosedLitres(product, tub), units);
  return product.kind === 'filter_cleaner' ? `For ${volume} of soak water` : `For ${volume}`;
}

/** Formats the effect of the rounded amount: "Raises alkalinity by about 10 ppm." */
export function describeEffect({ product, amount }: Dose, tub: DosedTub): string | undefined {
  const { effectParameter } = product;
  const effect = calculateEffect(product, tub, amount);
  if (!effectParameter || effect === 0) return undefined;

  const verb = effect > 0 ? 'Raises' : 'Lowers';
  const size = Math.abs(effect);
  if (effectParameter === 'ph') return `${verb} pH by about ${formatNumber(size)}.`;
  const label = PARAMETER_LABELS[effectParameter].toLowerCase();
  return `${verb} ${label} by about ${formatNumber(Math.round(size))} ppm.`;
}

export function describeWrongSanitizer(product: Product, sanitizer: Sanitizer): string {
  return `This product is only for ${product.sanitizer} tubs, and yours uses ${sanitizer}. Never mix the two.`;
}
