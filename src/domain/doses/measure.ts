import { formatImperialAmount } from '@/domain/format/units';
import type { Units } from '@/domain/types';
import type { Dose } from './doseAmount';

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

/** Returns the spoons or capfuls to the nearest quarter, or undefined without a measure. */
export function countMeasures({ product, amount }: Dose): number | undefined {
  if (!product.measureAmount) return undefined;
  return Math.round((amount / product.measureAmount) * 4) / 4;
}

/** Formats "about 1¾ teaspoons" or "2 capfuls". */
export function formatMeasure(dose: Dose): string | undefined {
  const { measureName, measureAmount } = dose.product;
  const count = countMeasures(dose);
  if (count === undefined || !measureName || !measureAmount) return undefined;
  if (count === 0) return `less than ¼ ${measureName}`;

  const prefix = count * measureAmount === dose.amount ? '' : 'about ';
  const quantity = `${Math.floor(count) || ''}${QUARTER_GLYPHS[(count * 4) % 4]}`;
  return `${prefix}${quantity} ${measureName}${count > 1 ? 's' : ''}`;
}

/** Formats the equivalents shown beside a metric amount: "1.8 oz · about 8¼ teaspoons". */
export function formatEquivalents(dose: Dose, units: Units): string {
  const ounces = units === 'imperial' && formatImperialAmount(dose.amount, dose.product.doseUnit);
  return [ounces, formatMeasure(dose)].filter(Boolean).join(' · ');
}

/** Formats "Clarifier · about 2¾ capfuls". */
export function formatDoseSummary(dose: Dose, units: Units): string {
  return [dose.product.name, formatEquivalents(dose, units)].filter(Boolean).join(' · ');
}
