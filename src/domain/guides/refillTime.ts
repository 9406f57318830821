import { millisecondsInHour } from 'date-fns/constants';
import type { Catalogue } from '@/domain/content/catalogue';
import { getDoseKind, getWaitEnd, listActiveDoses } from '@/domain/doses/doseLog';
import type { DoseRecord, WaterTest } from '@/domain/types';
import type { GuideRun } from './guideRun';

/** Older progress belongs to an abandoned run and does not date the refill. */
const MAX_REFILL_AGE_MS = 48 * millisecondsInHour;

interface RefillInput {
  /** Undefined when the refill is reported without the guide. */
  run: GuideRun | undefined;
  tests: readonly WaterTest[];
  doseRecords: readonly DoseRecord[];
  content: Catalogue;
  now: Date;
}

/** Returns the first millisecond after the latest line cleaner, or 0 without one. */
function getEarliestRefillMs({ doseRecords, content }: RefillInput): number {
  const flushTimesMs = listActiveDoses(doseRecords)
    .filter((dose) => getDoseKind(dose, content) === 'line_cleaner')
    .map((dose) => Date.parse(dose.addedAt) + 1);
  return Math.max(0, ...flushTimesMs);
}

/** Returns when the `startsNewWater` step and the steps after it were done. */
function listNewWaterStepTimes({ steps, startedAt }: GuideRun): string[] {
  const firstIndex = steps.findIndex((step) => step.startsNewWater);
  if (firstIndex === -1) return [];
  // The guide starts with an empty tub.
  if (firstIndex === 0) return [startedAt];
  return steps.slice(firstIndex).flatMap((step) => step.doneAt ?? []);
}

/** Returns the times of the tests and doses that follow the run's line cleaner and its wait. */
function listRecordTimesAfterFlush(run: GuideRun, input: RefillInput): string[] {
  const flush = run.steps.find((step) => step.dose?.product.kind === 'line_cleaner')?.loggedDose;
  if (!flush) return [];
  const tubDoses = listActiveDoses(input.doseRecords).filter(
    (dose) => getDoseKind(dose, input.content) !== 'filter_cleaner',
  );
  return [
    ...input.tests.map((test) => test.testedAt),
    ...tubDoses.map((dose) => dose.addedAt),
  ].filter((timestamp) => new Date(timestamp) >= getWaitEnd(flush));
}

/** Returns the earliest time at which the run shows that the old water had gone, if it does. */
export function findNewWaterTime(input: RefillInput): Date | undefined {
  const { run, now } = input;
  if (!run) return undefined;
  const earliestMs = Math.max(getEarliestRefillMs(input), now.getTime() - MAX_REFILL_AGE_MS);
  const timesMs = [...listNewWaterStepTimes(run), ...listRecordTimesAfterFlush(run, input)]
    .map((timestamp) => Date.parse(timestamp))
    .filter((timeMs) => timeMs >= earliestMs);
  return timesMs.length > 0 ? new Date(Math.min(...timesMs)) : undefined;
}

/** Returns a time after any line cleaner, and not after the new water's doses and tests. */
export function calculateRefillTime(input: RefillInput): Date {
  return (
    findNewWaterTime(input) ?? new Date(Math.max(input.now.getTime(), getEarliestRefillMs(input)))
  );
}
