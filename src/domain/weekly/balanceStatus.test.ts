import type { Readings } from '@/domain/types';
import { buildPlanRecords } from '../../../dev/demo/planRecords';
import { buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { getBalanceStatus } from './balanceStatus';

function buildInput(readings: Readings, { ageHours = 1, volumeLitres = 1500 } = {}) {
  const tub = buildTub({ volumeLitres });
  const currentTest = buildTest({ ...readings, tubId: tub.id, testedAt: getHoursAgo(ageHours) });
  const { plan, steps } = buildPlanRecords(tub, currentTest, seedContent);
  return {
    tub,
    content: seedContent,
    currentTest,
    plans: [plan],
    planSteps: steps,
    doseRecords: [],
    now: NOW,
  };
}

it('needs a test when the latest one is from last week', () => {
  expect(getBalanceStatus(buildInput({ freeChlorine: 2.8 }, { ageHours: 72 }))).toBeUndefined();
});

it('offers no dose after the volume changes', () => {
  const input = buildInput({ freeChlorine: 2.8 });
  const status = getBalanceStatus({ ...input, tub: { ...input.tub, volumeLitres: 5000 } });
  expect(status?.dose).toBeUndefined();
});

it('says how many parts a split dose has', () => {
  const status = getBalanceStatus(buildInput({ freeChlorine: 0 }, { volumeLitres: 1000 }));
  expect(status?.summary).toBe('Chlorine Granules × 2 · 2 steps left in your plan');
});

it('no longer offers a dose that was added', () => {
  const input = buildInput({ freeChlorine: 2.8 });
  const planSteps = input.planSteps.map((step) => ({ ...step, done: true }));
  expect(getBalanceStatus({ ...input, planSteps })).toEqual({
    planId: input.plans[0]?.id,
    summary: 'Your plan is done',
    hasPendingSteps: false,
  });
});

it('offers no chlorine after a switch to bromine', () => {
  const input = buildInput({ freeChlorine: 2.8 });
  const status = getBalanceStatus({ ...input, tub: { ...input.tub, sanitizer: 'bromine' } });
  expect(status).toEqual({
    planId: input.plans[0]?.id,
    summary: 'Retest before you add more',
    hasPendingSteps: true,
  });
});

it('asks for a retest once the plan is a day old', () => {
  const status = getBalanceStatus(buildInput({ freeChlorine: 2.8 }, { ageHours: 24 }));
  expect(status?.summary).toContain('Retest before you add more');
});

it('shows the sanitizer dose of the plan', () => {
  expect(getBalanceStatus(buildInput({ freeChlorine: 2.8 }))?.dose).toMatchObject({
    product: { id: 'chlorine-granules' },
    amount: 3.2,
  });
});

it("needs a test when the latest test's plan is superseded", () => {
  const input = buildInput({ freeChlorine: 2.8 });
  const plans = input.plans.map((plan) => ({ ...plan, status: 'superseded' as const }));
  expect(getBalanceStatus({ ...input, plans })).toBeUndefined();
});
