import { subDays } from 'date-fns/subDays';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { buildCompletion, buildWeeklyInput } from '../../../dev/testing/weeklyFixtures';
import { buildWeeklyPlan } from './buildWeeklyPlan';
import { getWeeklyDoseId } from './completions';
import type { WeeklyPlanInput } from './types';

const tub = buildTub();

function buildPlan(overrides: Partial<WeeklyPlanInput> = {}) {
  return buildWeeklyPlan(buildWeeklyInput({ tub, ...overrides }));
}

function listHeldIds(overrides: Partial<WeeklyPlanInput>) {
  return buildPlan(overrides)
    .careSteps.filter((step) => step.holds.length > 0)
    .map((step) => step.id);
}

function listTaskIds(overrides: Partial<WeeklyPlanInput>) {
  return buildPlan(overrides).tasks.map((task) => task.id);
}

function buildDoseAgo(productId: string, hours: number) {
  return buildDose(productId, { addedAt: getHoursAgo(hours) });
}

describe('the care system', () => {
  const completions = [buildCompletion(tub, 'protect')];
  const doseId = getWeeklyDoseId({ tubId: tub.id, taskId: 'protect', weekStart: '2027-01-11' });

  it('doses each product for the volume of the tub', () => {
    expect(buildPlan().careSteps.map((step) => step.dose?.amount)).toEqual([undefined, 30, 40, 40]);
  });

  it('shows the logged amount of a done step', () => {
    const doseRecords = [buildDose('scale-stain-control', { id: doseId, amount: 25 })];
    expect(buildPlan({ completions, doseRecords }).careSteps[1]?.dose?.amount).toBe(25);
  });

  it('unticks a step whose dose was withdrawn', () => {
    const withdrawnAt = NOW.toISOString();
    const doseRecords = [buildDose('scale-stain-control', { id: doseId, withdrawnAt })];
    expect(buildPlan({ completions, doseRecords }).doneCount).toBe(0);
  });
});

describe('holds', () => {
  it('holds Protect and Refresh while the sanitizer is above its ideal range', () => {
    const currentTest = buildTest({ freeChlorine: 5.1 });
    expect(listHeldIds({ currentTest })).toEqual(['protect', 'refresh']);
  });

  it('holds nothing at the top of the ideal range', () => {
    expect(listHeldIds({ currentTest: buildTest({ freeChlorine: 5 }) })).toEqual([]);
  });

  it('ignores a high reading that is a week old', () => {
    const currentTest = buildTest({ freeChlorine: 9, testedAt: getHoursAgo(7 * 24) });
    expect(listHeldIds({ currentTest })).toEqual([]);
  });

  it('holds Clarify for 24 hours after a clarifier', () => {
    expect(listHeldIds({ doseRecords: [buildDoseAgo('clarifier', 23.9)] })).toEqual(['clarify']);
    expect(listHeldIds({ doseRecords: [buildDoseAgo('clarifier', 24)] })).toEqual([]);
  });

  it.each(['chlorine-shock', 'non-chlorine-shock'])('holds Refresh for 48 hours after %s', (id) => {
    expect(listHeldIds({ doseRecords: [buildDoseAgo(id, 47.9)] })).toEqual(['refresh']);
    expect(listHeldIds({ doseRecords: [buildDoseAgo(id, 48)] })).toEqual([]);
  });

  it('says what was added and when the hold ends', () => {
    const { careSteps } = buildPlan({ doseRecords: [buildDoseAgo('chlorine-shock', 24)] });
    expect(careSteps[3]?.holds[0]?.message).toBe(
      'You added Chlorine Shock at 18:00 yesterday. Wait 48 hours, until 18:00 tomorrow.',
    );
  });

  it('ignores a shock that was drained with the old water', () => {
    const refilledTub = buildTub({ fillDate: '2027-01-13', refilledAt: getHoursAgo(1) });
    const doseRecords = [buildDoseAgo('chlorine-shock', 5)];
    expect(listHeldIds({ tub: refilledTub, doseRecords })).toEqual([]);
  });

  it('leaves a held step out of the total', () => {
    const plan = buildPlan({ doseRecords: [buildDoseAgo('clarifier', 1)] });
    expect(plan).toMatchObject({ doneCount: 0, totalCount: 6, heldCount: 1 });
  });
});

describe('the checklist', () => {
  const buildTubAged = (days: number) => buildTub({ createdAt: getHoursAgo(days * 24) });

  it('holds only the weekly tasks for a new tub', () => {
    expect(listTaskIds({})).toEqual(['rinse-filters', 'wipe-waterline', 'check-water-level']);
  });

  it.each([
    ['clean-cover', 30],
    ['inspect-filters', 90],
  ])('adds %s %i days after the tub was created', (taskId, days) => {
    expect(listTaskIds({ tub: buildTubAged(days - 1) })).not.toContain(taskId);
    expect(listTaskIds({ tub: buildTubAged(days) })).toContain(taskId);
  });

  it('keeps an undone monthly task in later weeks', () => {
    expect(listTaskIds({ tub: buildTubAged(55) })).toContain('clean-cover');
  });

  it('drops a monthly task in the week after it was done', () => {
    const completions = [buildCompletion(tub, 'clean-cover', subDays(NOW, 7))];
    expect(listTaskIds({ tub: buildTubAged(55), completions })).not.toContain('clean-cover');
  });

  it('does not count from a completion that was unticked', () => {
    const completion = buildCompletion(tub, 'clean-cover', subDays(NOW, 7));
    const completions = [{ ...completion, completedAt: undefined }];
    expect(listTaskIds({ tub: buildTubAged(55), completions })).toContain('clean-cover');
  });

  it("counts the deep clean from the tub's last filter clean", () => {
    const buildCleanedTub = (lastFilterCleanDate: string) => buildTub({ lastFilterCleanDate });
    expect(listTaskIds({ tub: buildCleanedTub('2026-12-15') })).not.toContain('deep-clean-filters');
    expect(listTaskIds({ tub: buildCleanedTub('2026-12-14') })).toContain('deep-clean-filters');
  });

  it('keeps a task that reset its date listed for the rest of the week', () => {
    const completions = [buildCompletion(tub, 'change-water')];
    expect(listTaskIds({ completions })).toContain('change-water');
  });

  it('adds a midweek test below 200 L a seat', () => {
    const buildSeatedTub = (volumeLitres: number) => buildTub({ volumeLitres, seats: 5 });
    expect(listTaskIds({ tub: buildSeatedTub(999) })).toContain('midweek-test');
    expect(listTaskIds({ tub: buildSeatedTub(1000) })).not.toContain('midweek-test');
  });
});

describe('an earlier week', () => {
  const completions = [buildCompletion(tub, 'wipe-waterline', subDays(NOW, 3))];

  it('keeps its ticks out of the current week', () => {
    expect(buildPlan({ completions }).doneCount).toBe(0);
  });

  it('shows its own ticks', () => {
    expect(buildPlan({ completions, weekStart: '2027-01-04' }).doneCount).toBe(1);
  });

  it('offers no dose', () => {
    const { careSteps } = buildPlan({ weekStart: '2027-01-04' });
    expect(careSteps.filter((step) => step.dose)).toEqual([]);
  });
});
