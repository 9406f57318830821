import type { DoseRecord, Guide, WaterTest } from '@/domain/types';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { buildGuideRun, getGuideDoseId } from './guideRun';
import { calculateRefillTime } from './refillTime';

const RUN_ID = 'run';
const START_HOURS_AGO = 30;

interface Scenario {
  guideId?: string;
  doneAtByStepId?: Record<string, string>;
  doseRecords?: DoseRecord[];
  tests?: WaterTest[];
}

function getRefillTimestamp({
  guideId = 'drain-and-refill',
  doneAtByStepId = {},
  doseRecords = [],
  tests = [],
}: Scenario) {
  const guide = seedContent.guides.find(({ id }) => id === guideId) as Guide;
  const progress = {
    runId: RUN_ID,
    startedAt: getHoursAgo(START_HOURS_AGO),
    doneAtByStepId,
    skippedStepIds: [],
  };
  const context = { tub: buildTub(), units: 'metric', content: seedContent } as const;
  const run = buildGuideRun(guide, progress, doseRecords, context);
  return calculateRefillTime({
    run,
    tests,
    doseRecords,
    content: seedContent,
    now: NOW,
  }).toISOString();
}

function buildStepDose(stepId: string, productId: string, hoursAgo: number) {
  return buildDose(productId, {
    id: getGuideDoseId(RUN_ID, stepId),
    addedAt: getHoursAgo(hoursAgo),
  });
}

const flush = buildStepDose('flush-pipes', 'line-cleaner', 28);

it('is the time of the drain step when the guide is finished the next day', () => {
  const doneAtByStepId = { 'drain-water': getHoursAgo(26), 'fill-tub': getHoursAgo(24) };
  expect(getRefillTimestamp({ doneAtByStepId, doseRecords: [flush] })).toBe(getHoursAgo(26));
});

it('is the time of the first dose in the new water when the steps before it were skipped', () => {
  const doseRecords = [buildStepDose('protect-water', 'scale-stain-control', 3)];
  expect(getRefillTimestamp({ doseRecords })).toBe(getHoursAgo(3));
});

it('is the time of a test after the line cleaner when the steps were ticked later', () => {
  const tests = [buildTest({ testedAt: getHoursAgo(20) })];
  const doneAtByStepId = { 'drain-water': getHoursAgo(1) };
  expect(getRefillTimestamp({ doneAtByStepId, doseRecords: [flush], tests })).toBe(getHoursAgo(20));
});

it('follows a test that was taken while the line cleaner was working', () => {
  const tests = [buildTest({ testedAt: getHoursAgo(27.9) })];
  expect(getRefillTimestamp({ doseRecords: [flush], tests })).toBe(NOW.toISOString());
});

it('follows a test that was taken before the tub was drained', () => {
  const tests = [buildTest({ testedAt: getHoursAgo(20) })];
  const doneAtByStepId = { 'check-weather': getHoursAgo(29), 'drain-water': getHoursAgo(4) };
  expect(getRefillTimestamp({ doneAtByStepId, tests })).toBe(getHoursAgo(4));
});

it('follows a line cleaner that was added after the drain step was ticked', () => {
  const doneAtByStepId = { 'drain-water': getHoursAgo(29) };
  expect(getRefillTimestamp({ doneAtByStepId, doseRecords: [flush] })).toBe(NOW.toISOString());
});

it('follows a line cleaner that was logged in the same millisecond', () => {
  const timestamp = getRefillTimestamp({ doseRecords: [buildDose('line-cleaner')] });
  expect(Date.parse(timestamp)).toBeGreaterThan(NOW.getTime());
});

it('ignores the ticks of an abandoned run', () => {
  const doneAtByStepId = { 'drain-water': getHoursAgo(49) };
  expect(getRefillTimestamp({ doneAtByStepId })).toBe(NOW.toISOString());
});

it('is the start of a first fill, whose tub is empty', () => {
  expect(getRefillTimestamp({ guideId: 'first-fill' })).toBe(getHoursAgo(START_HOURS_AGO));
});
