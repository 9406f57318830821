import { findProduct, type Catalogue } from '@/domain/content/catalogue';
import type { Dose } from '@/domain/doses/doseAmount';
import { formatReadingChange } from '@/domain/format/numbers';
import type { PlanStep } from '@/domain/types';

/** Returns undefined for a step without a product, or whose product has left the catalogue. */
export function findStepDose(
  { productId, amount }: PlanStep,
  catalogue: Catalogue,
): Dose | undefined {
  const product = findProduct(catalogue, productId);
  return product && amount !== undefined ? { product, amount } : undefined;
}

export function formatStepChange({ parameter, fromValue, toValue }: PlanStep): string | undefined {
  if (parameter === undefined || fromValue === undefined || toValue === undefined) return undefined;
  return formatReadingChange(parameter, fromValue, toValue);
}
