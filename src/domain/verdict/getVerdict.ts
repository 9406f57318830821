import { findProduct, type Catalogue } from '@/domain/content/catalogue';
import { getDoseKind, listActiveDoses, outdatesTest } from '@/domain/doses/doseLog';
import { findRunningWait, listActionsSinceTest, type RunningWait } from '@/domain/plan/runningWait';
import { TEST_VALIDITY_HOURS } from '@/domain/readings/limits';
import { isWithinHours } from '@/domain/time';
import { findCurrentTest, listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, PlanStep, Tub, WaterTest } from '@/domain/types';
import { judgeReadings } from './judgeReadings';

export interface Verdict {
  answer: 'stayOut' | 'wait' | 'testFirst' | 'notYet' | 'goodToGo';
  cause:
    | 'lineCleaner'
    | 'doseWait'
    | 'stepSinceTest'
    | 'refill'
    | 'noRecentTest'
    | 'doseSinceTest'
    | 'readings';
  reason: string;
  /** The dose that decided the verdict. */
  dose?: DoseRecord;
  wait?: RunningWait;
}

export interface VerdictInput {
  tub: Tub;
  /** Sorted newest first. */
  tests: readonly WaterTest[];
  doseRecords: readonly DoseRecord[];
  /** The steps of all of the tub's plans. */
  steps?: readonly PlanStep[];
  /** When the tub was drained, while that is not yet recorded as a refill. */
  drainTime?: Date;
  content: Catalogue;
  now: Date;
}

/** The first rule that matches decides. */
function judgeRecords(input: VerdictInput, wait: RunningWait | undefined): Verdict {
  const { tub, tests, doseRecords, drainTime, content, now } = input;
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

  if (wait?.dose) {
    const reason = `${getProductName(wait.dose)} is still working`;
    return { answer: 'wait', cause: 'doseWait', dose: wait.dose, wait, reason };
  }

  const test = findCurrentTest(tests, tub);
  if (!test && tests.length > 0) {
    return { answer: 'testFirst', cause: 'refill', reason: 'You refilled after your last test' };
  }
  if (test && drainTime && drainTime > new Date(test.testedAt)) {
    return { answer: 'testFirst', cause: 'refill', reason: 'You drained after your last test' };
  }
  if (!test || !isWithinHours(test.testedAt, TEST_VALIDITY_HOURS, now)) {
    return { answer: 'testFirst', cause: 'noRecentTest', reason: 'No test in the last 24 hours' };
  }

  const laterDose = doses.find(
    (dose) => dose.addedAt >= test.testedAt && outdatesTest(dose, content),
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

/** Answers "Can I get in?". A step without a product outdates the test but never lifts "stay out". */
export function getVerdict(input: VerdictInput): Verdict {
  const { tub, tests, steps = [] } = input;
  const currentTest = findCurrentTest(tests, tub);
  const wait = findRunningWait({ ...input, currentTest, steps });
  const verdict = judgeRecords(input, wait);
  if (wait?.dose || listActionsSinceTest(steps, currentTest).length === 0) return verdict;

  if (verdict.answer === 'stayOut') return { ...verdict, wait };
  if (wait) {
    return { answer: 'wait', cause: 'stepSinceTest', wait, reason: 'Your last step needs time' };
  }
  if (verdict.cause !== 'readings') return verdict;
  return {
    answer: 'testFirst',
    cause: 'stepSinceTest',
    reason: 'Your last step changed the water',
  };
}
