import { findProduct, type Catalogue } from '@/domain/content/catalogue';
import { formatTimeInSentence } from '@/domain/format/dates';
import { TEST_VALIDITY_HOURS } from '@/domain/readings/limits';
import { isWithinHours } from '@/domain/time';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, Product, Tub, WaterTest } from '@/domain/types';
import { findRecentDose, findRecentShock, findWaitingDose, getWaitEnd } from './doseLog';
import {
  BLEACHED_ZERO_ADVICE,
  FALSE_COMBINED_CHLORINE_ADVICE,
  isBleachedZero,
  isFalseCombinedChlorine,
  isSanitizerVeryHigh,
} from './readingGuards';

const SANITIZING_KINDS: readonly Product['kind'][] = ['chlorine', 'bromine', 'shock'];
const KINDS_BLOCKED_BY_VERY_HIGH_SANITIZER: readonly Product['kind'][] = [
  ...SANITIZING_KINDS,
  'ph_up',
  'ph_down',
];

export interface DoseWarning {
  code:
    | 'secondShock'
    | 'addedRecently'
    | 'waitInProgress'
    | 'sanitizerVeryHigh'
    | 'bleachedZero'
    | 'falseCombinedChlorine';
  message: string;
}

export interface DoseGuardInput {
  product: Product;
  tub: Tub;
  content: Catalogue;
  doseRecords: readonly DoseRecord[];
  /** The newest test since the last refill. */
  currentTest: WaterTest | undefined;
  /** Ids of the earlier parts of a split dose, which do not count as a repeat. */
  splitDoseIds?: readonly string[];
  now: Date;
}

export function describeDose(
  dose: DoseRecord,
  { content, now }: Pick<DoseGuardInput, 'content' | 'now'>,
): string {
  const productName = findProduct(content, dose.productId)?.name ?? 'a product';
  return `You added ${productName} at ${formatTimeInSentence(new Date(dose.addedAt), now)}.`;
}

function listRepeatWarnings(input: DoseGuardInput): DoseWarning[] {
  const { product, content, splitDoseIds = [], now } = input;
  const otherDoses = input.doseRecords.filter((dose) => !splitDoseIds.includes(dose.id));

  const recentShock = product.kind === 'shock' && findRecentShock(otherDoses, content, now);
  if (recentShock) {
    return [
      {
        code: 'secondShock',
        message: `${describeDose(recentShock, input)} A second shock within 48 hours is rarely needed.`,
      },
    ];
  }
  const recentDose = findRecentDose(otherDoses, product.id, now);
  return recentDose ? [{ code: 'addedRecently', message: describeDose(recentDose, input) }] : [];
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
  const { product, tub, content, doseRecords, currentTest, now } = input;
  if (!currentTest || !isWithinHours(currentTest.testedAt, TEST_VALIDITY_HOURS, now)) return [];
  const context = { test: currentTest, sanitizer: tub.sanitizer, content, doseRecords };

  if (KINDS_BLOCKED_BY_VERY_HIGH_SANITIZER.includes(product.kind) && isSanitizerVeryHigh(context)) {
    return [
      {
        code: 'sanitizerVeryHigh',
        message: `Your ${tub.sanitizer} is very high. Let it fall below 10 ppm and retest before you add this.`,
      },
    ];
  }
  if (SANITIZING_KINDS.includes(product.kind) && isBleachedZero(context)) {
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
    ...listRepeatWarnings(currentInput),
    ...listReadingWarnings(currentInput),
    ...listWaitWarnings(currentInput),
  ];
}
