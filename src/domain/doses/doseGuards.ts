import { findProduct, isProductForSanitizer } from '@/domain/content/catalogue';
import { formatTimeInSentence } from '@/domain/format/dates';
import { VERY_HIGH_SANITIZER_PPM } from '@/domain/readings/limits';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, Product } from '@/domain/types';
import {
  findRecentDose,
  findRecentShock,
  findWaitingDose,
  getWaitEnd,
  listActiveDoses,
} from './doseLog';
import {
  BLEACHED_ZERO_ADVICE,
  FALSE_COMBINED_CHLORINE_ADVICE,
  isBleachedZero,
  isFalseCombinedChlorine,
  isSanitizerVeryHigh,
} from './readingGuards';
import { findValidTest, type WaterState } from './waterState';

/** Very high sanitizer makes these unsafe, or skews the reading that they are dosed from. */
const SANITIZER_SENSITIVE_KINDS: readonly Product['kind'][] = [
  'chlorine',
  'bromine',
  'shock',
  'ph_up',
  'ph_down',
];

export interface DoseWarning {
  code:
    | 'otherSanitizer'
    | 'secondShock'
    | 'addedRecently'
    | 'waitInProgress'
    | 'sanitizerVeryHigh'
    | 'bleachedZero'
    | 'falseCombinedChlorine';
  message: string;
}

export interface DoseGuardInput extends WaterState {
  product: Product;
  /** Ids of the earlier parts of a split dose, which do not count as a repeat. */
  splitDoseIds?: readonly string[];
}

export function describeLoggedDose(
  dose: DoseRecord,
  { content, now }: Pick<DoseGuardInput, 'content' | 'now'>,
): string {
  const productName = findProduct(content, dose.productId)?.name ?? 'a product';
  return `You added ${productName} at ${formatTimeInSentence(new Date(dose.addedAt), now)}.`;
}

function listSwitchWarnings(input: DoseGuardInput): DoseWarning[] {
  const { product, tub, content, doseRecords } = input;
  if (!product.sanitizer) return [];
  const otherDose = listActiveDoses(doseRecords).find((dose) => {
    const dosedProduct = findProduct(content, dose.productId);
    return dosedProduct && !isProductForSanitizer(dosedProduct, tub.sanitizer);
  });
  if (!otherDose) return [];
  return [
    {
      code: 'otherSanitizer',
      message: `${describeLoggedDose(otherDose, input)} Drain and refill before you add any ${tub.sanitizer}.`,
    },
  ];
}

function listRepeatWarnings(input: DoseGuardInput): DoseWarning[] {
  const { product, content, splitDoseIds = [], now } = input;
  const otherDoses = input.doseRecords.filter((dose) => !splitDoseIds.includes(dose.id));

  const recentShock = product.kind === 'shock' && findRecentShock(otherDoses, content, now);
  if (recentShock) {
    return [
      {
        code: 'secondShock',
        message: `${describeLoggedDose(recentShock, input)} A second shock within 48 hours is rarely needed.`,
      },
    ];
  }
  const recentDose = findRecentDose(otherDoses, product.id, now);
  return recentDose
    ? [{ code: 'addedRecently', message: describeLoggedDose(recentDose, input) }]
    : [];
}

function listWaitWarnings({ product, content, doseRecords, now }: DoseGuardInput): DoseWarning[] {
  const waitingDose = findWaitingDose(doseRecords, content, now);
  if (!waitingDose || product.kind === 'filter_cleaner') return [];
  const waitEnd = formatTimeInSentence(getWaitEnd(waitingDose), now);
  return [
    {
      code: 'waitInProgress',
      message: `Your last dose needs until ${waitEnd} to work. Products added too close together can react.`,
    },
  ];
}

function listReadingWarnings(input: DoseGuardInput): DoseWarning[] {
  const { product, tub, content, doseRecords } = input;
  const test = findValidTest(input);
  if (!test || !SANITIZER_SENSITIVE_KINDS.includes(product.kind)) return [];
  const context = { test, sanitizer: tub.sanitizer, content, doseRecords };

  if (isSanitizerVeryHigh(context)) {
    return [
      {
        code: 'sanitizerVeryHigh',
        message: `Your ${tub.sanitizer} is very high. Let it fall below ${VERY_HIGH_SANITIZER_PPM} ppm and retest before you add this.`,
      },
    ];
  }
  if (isBleachedZero(context)) {
    return [{ code: 'bleachedZero', message: BLEACHED_ZERO_ADVICE }];
  }
  if (product.kind === 'shock' && isFalseCombinedChlorine(context)) {
    return [{ code: 'falseCombinedChlorine', message: FALSE_COMBINED_CHLORINE_ADVICE }];
  }
  return [];
}

/** Returns every reason to reconsider adding `product` at `now`. Drained doses do not count. */
export function listDoseWarnings(input: DoseGuardInput): DoseWarning[] {
  const currentInput = {
    ...input,
    doseRecords: listDosesSinceRefill(input.doseRecords, input.tub),
  };
  return [
    ...listSwitchWarnings(currentInput),
    ...listRepeatWarnings(currentInput),
    ...listReadingWarnings(currentInput),
    ...listWaitWarnings(currentInput),
  ];
}

/**
 * Returns why no amount of `product` may be offered, by the rules that withhold it from a plan.
 * Sanitizer is still offered after a bleached zero, because a diluted test can confirm the zero.
 */
export function findWithheldReason(product: Product, water: WaterState): string | undefined {
  const isSanitizer = product.kind === 'chlorine' || product.kind === 'bromine';
  return listDoseWarnings({ ...water, product }).find(
    ({ code }) => code === 'sanitizerVeryHigh' || (code === 'bleachedZero' && !isSanitizer),
  )?.message;
}
