import { findProduct, type Catalogue } from '@/domain/content/catalogue';
import { findWaitingDose, getDoseKind, getWaitEnd, listActiveDoses } from '@/domain/doses/doseLog';
import type { Wait } from '@/domain/plan/planProgress';
import { TEST_VALIDITY_HOURS } from '@/domain/readings/limits';
import { isWithinHours } from '@/domain/time';
import { findCurrentTest, listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, Product, Tub, WaterTest } from '@/domain/types';
import { judgeReadings } from './judgeReadings';

/** A dose of any other kind can move the sanitizer or pH, and so outdates the last test. */
const NEUTRAL_KINDS: readonly (Product['kind'] | undefined)[] = [
  'calcium_up',
  'clarifier',
  'antifoam',
  'scale_stain',
  'filter_cleaner',
];

export interface Verdict {
  answer: 'stayOut' | 'wait' | 'testFirst' | 'notYet' | 'goodToGo';
  cause: 'lineCleaner' | 'doseWait' | 'refill' | 'noRecentTest' | 'doseSinceTest' | 'readings';
  reason: string;
  /** The dose that decided the verdict. */
  dose?: DoseRecord;
  wait?: Wait;
}

export interface VerdictInput {
  tub: Tub;
  /** Sorted newest first. */
  tests: readonly WaterTest[];
  doseRecords: readonly DoseRecord[];
  content: Catalogue;
  now: Date;
}

/** Answers "Can I get in?". The first rule that matches decides. */
export function getVerdict({ tub, tests, doseRecords, content, now }: VerdictInput): Verdict {
  const doses = listDosesSinceRefill(listActiveDoses(doseRecords), tub);
  const getProductName = (dose: DoseRecord): string =>
    findProduct(content, dose.productId)?.name ?? 'A product';

  const lineCleaner = doses.find((dose) => getDoseKind(dose, content) === 'line_cleaner');
  if (lineCleaner) {
    return {
      answer: 'stayOut',
      cause: 'lineCleaner',
      dose: lineCleaner,
      reason: `${getProductName(lineCleaner)} is in the water`,
    };
  }

  const waitingDose = findWaitingDose(doses, content, now);
  if (waitingDose) {
    const wait = { start: new Date(waitingDose.addedAt), end: getWaitEnd(waitingDose) };
    return {
      answer: 'wait',
      cause: 'doseWait',
      dose: waitingDose,
      wait,
      reason: `${getProductName(waitingDose)} is still working`,
    };
  }

  const test = findCurrentTest(tests, tub);
  if (!test && tests.length > 0) {
    return { answer: 'testFirst', cause: 'refill', reason: 'You refilled after your last test' };
  }
  if (!test || !isWithinHours(test.testedAt, TEST_VALIDITY_HOURS, now)) {
    return { answer: 'testFirst', cause: 'noRecentTest', reason: 'No test in the last 24 hours' };
  }

  const laterDose = doses.find(
    (dose) => dose.addedAt >= test.testedAt && !NEUTRAL_KINDS.includes(getDoseKind(dose, content)),
  );
  if (laterDose) {
    return {
      answer: 'testFirst',
      cause: 'doseSinceTest',
      dose: laterDose,
      reason: `${getProductName(laterDose)} went in after your last test`,
    };
  }

  return {
    cause: 'readings',
    ...judgeReadings({ test, sanitizer: tub.sanitizer, content, doseRecords: doses }),
  };
}
