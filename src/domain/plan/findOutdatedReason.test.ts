import type { DoseRecord, Readings, Tub } from '@/domain/types';
import { buildPlanRecords } from '../../../dev/demo/planRecords';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { findOutdatedReason } from './findOutdatedReason';
import { getPlanDoseId } from './planProgress';

function buildInput(readings: Readings, tubOverrides: Partial<Tub> = {}) {
  const tub = buildTub(tubOverrides);
  const test = buildTest({ ...readings, testedAt: getHoursAgo(2) });
  const planSteps = buildPlanRecords(tub, test, seedContent).steps;
  return { tub, test, planSteps, content: seedContent, doseRecords: [], now: NOW };
}

function findReasonAfterTubEdit(input: ReturnType<typeof buildInput>, changes: Partial<Tub>) {
  return findOutdatedReason({ ...input, tub: { ...input.tub, ...changes } });
}

function findReasonAfterDose(readings: Readings, productId: string, dose?: Partial<DoseRecord>) {
  const doseRecords = [buildDose(productId, { addedAt: getHoursAgo(1), ...dose })];
  return findOutdatedReason({ ...buildInput(readings), doseRecords });
}

describe('after the tub is edited', () => {
  test('a volume that changes an amount outdates the plan', () => {
    const input = buildInput({ totalAlkalinity: 60 });
    expect(findReasonAfterTubEdit(input, { volumeLitres: 800 })).toContain('volume');
  });

  test('a volume that changes only the number of doses outdates the plan', () => {
    const input = buildInput({ freeChlorine: 0 }, { volumeLitres: 1000 });
    expect(findReasonAfterTubEdit(input, { volumeLitres: 500 })).toContain('volume');
  });

  test('a volume that gives the same amounts keeps the plan', () => {
    const input = buildInput({ totalAlkalinity: 60 });
    expect(findReasonAfterTubEdit(input, { volumeLitres: 1490 })).toBeUndefined();
  });

  test.each([2, 8])('a sanitizer switch outdates the plan for free chlorine %d', (freeChlorine) => {
    const input = buildInput({ freeChlorine });
    expect(findReasonAfterTubEdit(input, { sanitizer: 'bromine' })).toContain('switched');
  });
});

describe('a dose from another screen', () => {
  test('outdates the plan when it moves the sanitizer or pH', () => {
    expect(findReasonAfterDose({ freeChlorine: 2 }, 'chlorine-shock')).toContain('Chlorine Shock');
  });

  test('outdates the plan when a remaining step adds the same product', () => {
    expect(findReasonAfterDose({ calciumHardness: 130 }, 'calcium-up')).toContain('Calcium Up');
  });

  test('keeps the plan when it changes no reading', () => {
    expect(findReasonAfterDose({ freeChlorine: 2 }, 'antifoam')).toBeUndefined();
  });

  test.each([
    ['precedes the test', { addedAt: getHoursAgo(3) }],
    ['is withdrawn', { withdrawnAt: getHoursAgo(0) }],
  ])('keeps the plan when it %s', (_, dose) => {
    expect(findReasonAfterDose({ freeChlorine: 2 }, 'chlorine-granules', dose)).toBeUndefined();
  });
});

describe("the dose of the plan's own step", () => {
  function findReasonAfterFirstStep(amount: number) {
    const input = buildInput({ totalAlkalinity: 40 });
    const [firstStep, ...laterSteps] = input.planSteps;
    return findOutdatedReason({
      ...input,
      planSteps: [{ ...firstStep, done: true }, ...laterSteps],
      doseRecords: [buildDose('alkalinity-up', { id: getPlanDoseId(firstStep.id), amount })],
    });
  }

  test('keeps the plan', () => {
    expect(findReasonAfterFirstStep(50)).toBeUndefined();
  });

  test('outdates the plan when it is corrected to a larger amount', () => {
    expect(findReasonAfterFirstStep(100)).toContain('more Alkalinity Up');
  });
});
