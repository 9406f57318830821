import { getPlanDoseId } from '@/domain/plan/planProgress';
import { ENTITIES } from '../seed/recordSet';
import { NOW } from '../testing/fixtures';
import { seedContent } from '../testing/seedContent';
import { generateHistory, type HistoryOptions } from './generateHistory';
import { BROMINE_PROFILE, CHLORINE_PROFILE } from './profiles';

function generateRecords(overrides: Partial<HistoryOptions> = {}) {
  return generateHistory({
    ...CHLORINE_PROFILE,
    seed: 1,
    now: NOW,
    content: seedContent,
    ...overrides,
  });
}

describe('generateHistory', () => {
  it('returns the same records for the same seed', () => {
    expect(generateRecords()).toEqual(generateRecords());
  });

  it.each([1, 500])('returns %i tests for that testCount', (testCount) => {
    expect(generateRecords({ testCount }).tests).toHaveLength(testCount);
  });

  it('gives every record its own id', () => {
    const records = generateRecords();
    const ids = ENTITIES.flatMap((entity) => records[entity].map((record) => record.id));
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('leaves only the plan of the newest test open', () => {
    const { tests, plans } = generateRecords();
    const openPlans = plans.filter((plan) => plan.status === 'open');
    expect(openPlans.map((plan) => plan.testId)).toEqual([tests.at(-1).id]);
  });

  it('logs one dose for each ticked dose step', () => {
    const { steps, doses } = generateRecords();
    const tickedSteps = steps.filter((step) => step.kind === 'dose' && step.done);
    expect(doses.filter((dose) => dose.source === 'plan').map((dose) => dose.id)).toEqual(
      tickedSteps.map((step) => getPlanDoseId(step.id)),
    );
  });

  it('dates no record in the future, even just after midnight on a Monday', () => {
    const now = new Date(2027, 0, 11, 0, 15);
    const records = generateRecords({ now });
    const timestamps = ENTITIES.flatMap((entity) => records[entity].map((row) => row.updatedAt));
    expect(timestamps.filter((timestamp) => new Date(timestamp) > now)).toEqual([]);
  });

  it('gives a bromine tub no chlorine reading', () => {
    const { tests } = generateRecords(BROMINE_PROFILE);
    expect(tests.filter((test) => test.freeChlorine !== undefined)).toEqual([]);
  });
});
