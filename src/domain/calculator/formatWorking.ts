import { calculateExactAmount, getDosedLitres, type DosedTub } from '@/domain/doses/doseAmount';
import type { SplitDose } from '@/domain/doses/splitDose';
import { formatNumber } from '@/domain/format/numbers';
import { convertFromLitres, VOLUME_UNIT_LABELS } from '@/domain/format/units';
import type { Units } from '@/domain/types';

/** Formats "17 g × (1,500 ÷ 1,000 L) × (20 ÷ 10 ppm) = 51 g, rounded to 50 g". */
export function formatWorking(dose: SplitDose, tub: DosedTub, units: Units): string {
  const { product, amount, changePerDose } = dose;
  const formatDoseAmount = (value: number): string => `${formatNumber(value)} ${product.doseUnit}`;
  const volumeRatio = [getDosedLitres(product, tub), product.doseBasisLitres]
    .map((litres) => formatNumber(convertFromLitres(litres, units)))
    .join(' ÷ ');
  const factors = [
    formatDoseAmount(product.doseAmount),
    `(${volumeRatio} ${VOLUME_UNIT_LABELS[units]})`,
  ];
  if (product.effectPerDose) {
    const unit = product.effectParameter === 'ph' ? 'pH' : 'ppm';
    factors.push(
      `(${Number(changePerDose.toFixed(2))} ÷ ${Math.abs(product.effectPerDose)} ${unit})`,
    );
  }

  const exactText = formatDoseAmount(calculateExactAmount(product, tub, changePerDose));
  const roundedText = formatDoseAmount(amount);
  const rounding = exactText === roundedText ? '' : `, rounded to ${roundedText}`;
  return `${factors.join(' × ')} = ${exactText}${rounding}`;
}
