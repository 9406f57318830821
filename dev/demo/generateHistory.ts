import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { deriveId } from '@/domain/deriveId';
import { formatCalendarDate } from '@/domain/format/dates';
import type { Content, Readings, TaskCompletion, Tub, WaterTest } from '@/domain/types';
import { createRecordSet, type RecordSet } from '../seed/recordSet';
import { buildCareDoses, buildCompletions } from './careRecords';
import { buildPlanRecords, followPlan, type PlanRecords } from './planRecords';
import { createRandom } from './random';
import { applyStep, approachPh, driftWater, FRESH_WATER, measureWater } from './waterModel';

const LATEST_TEST_AGE_MINUTES = 10;
const REFILL_INTERVAL_DAYS = 88;
const REFILL_HOUR = 11;
const HEAVY_USE_PROBABILITY = 0.04;
/** These days lead up to the newest test, without heavy use and so without a shock's wait. */
const FINAL_DAY_COUNT = 6;

export interface HistoryProfile {
  tub: Pick<Tub, 'name' | 'volumeLitres' | 'sanitizer' | 'filterCount' | 'seats'>;
  /** One test a day, ending just before `now`. At least 1. */
  testCount: number;
  /** Days since the last refill. At least 1. */
  waterAgeDays: number;
  /** The readings of the newest test, whose plan is left open. */
  latestReadings: Readings;
}

export interface HistoryOptions extends HistoryProfile {
  /** The same seed and options give the same records, ids included. */
  seed: number;
  now: Date;
  content: Content;
}

function getTimeOfDay(endTime: Date, daysAgo: number, hour: number): Date {
  return addHours(startOfDay(subDays(endTime, daysAgo)), hour);
}

function buildTub({ tub, seed, testCount, waterAgeDays }: HistoryOptions, endTime: Date): Tub {
  const refillTime = getTimeOfDay(endTime, waterAgeDays, REFILL_HOUR);
  return {
    ...tub,
    id: deriveId('generated-tub', String(seed)),
    fillDate: formatCalendarDate(refillTime),
    refilledAt: refillTime.toISOString(),
    createdAt: getTimeOfDay(endTime, testCount, REFILL_HOUR).toISOString(),
    updatedAt: endTime.toISOString(),
  };
}

function listRefillTimes({ testCount, waterAgeDays }: HistoryOptions, endTime: Date): Date[] {
  const refillTimes = [];
  for (let daysAgo = waterAgeDays; daysAgo < testCount; daysAgo += REFILL_INTERVAL_DAYS) {
    refillTimes.push(getTimeOfDay(endTime, daysAgo, REFILL_HOUR));
  }
  return refillTimes;
}

function buildTest(tub: Tub, time: Date, fields: Partial<WaterTest>): WaterTest {
  const testedAt = time.toISOString();
  const id = deriveId(tub.id, testedAt);
  return { ...fields, id, tubId: tub.id, testedAt, updatedAt: testedAt };
}

function addTest(records: RecordSet, test: WaterTest, { plan, steps, doses }: PlanRecords): void {
  records.tests.push(test);
  records.plans.push(plan);
  records.steps.push(...steps);
  records.doses.push(...doses);
}

function getNotes(isRefill: boolean, isHeavyUse: boolean): string | undefined {
  if (isRefill) return 'Fresh water today.';
  return isHeavyUse ? 'Friends round last night, five of us in for an hour.' : undefined;
}

function findLastFilterCleanDate(
  completions: readonly TaskCompletion[],
  content: Content,
): string | undefined {
  const task = content.careTasks.find(({ resetsDate }) => resetsDate === 'lastFilterCleanDate');
  const completedAt = completions.findLast(({ taskId }) => taskId === task?.id)?.completedAt;
  return completedAt && formatCalendarDate(new Date(completedAt));
}

/** Simulates a user who tests each evening and follows every plan. */
export function generateHistory(options: HistoryOptions): RecordSet {
  const { seed, now, content, testCount, latestReadings } = options;
  const drawNumber = createRandom(seed);
  const endTime = subMinutes(now, LATEST_TEST_AGE_MINUTES);
  const tub = buildTub(options, endTime);
  const refillTimes = listRefillTimes(options, endTime);
  const records = createRecordSet();

  let water = FRESH_WATER;
  for (let daysAgo = testCount - 1; daysAgo > 0; daysAgo -= 1) {
    const time = getTimeOfDay(endTime, daysAgo, drawNumber(17, 19));
    const isRefill = refillTimes.some((refillTime) => isSameDay(refillTime, time));
    const isHeavyUse = daysAgo > FINAL_DAY_COUNT && drawNumber(0, 1) < HEAVY_USE_PROBABILITY;
    water = isRefill ? FRESH_WATER : driftWater(water, isHeavyUse, drawNumber);
    if (daysAgo <= FINAL_DAY_COUNT) water = approachPh(water, latestReadings.ph);

    const notes = getNotes(isRefill, isHeavyUse);
    const test = buildTest(tub, time, { ...measureWater(water, tub.sanitizer), notes });
    const planRecords = followPlan(buildPlanRecords(tub, test, content));
    addTest(records, test, planRecords);
    water = planRecords.steps.reduce(applyStep, water);
  }
  const latestTest = buildTest(tub, endTime, latestReadings);
  addTest(records, latestTest, buildPlanRecords(tub, latestTest, content));

  const completions = buildCompletions({ tub, content, refillTimes, endTime, drawNumber });
  return {
    ...records,
    tubs: [{ ...tub, lastFilterCleanDate: findLastFilterCleanDate(completions, content) }],
    completions,
    doses: [...records.doses, ...buildCareDoses(tub, content, completions)],
  };
}
