import type { ActionPlan, WaterTest } from '@/domain/types';
import { buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { findSupersededPlans } from './findSupersededPlans';

const tub = buildTub();
const newestTest = buildTest({ testedAt: getHoursAgo(2) });
const olderTest = buildTest({ testedAt: getHoursAgo(30) });
const tests = [newestTest, olderTest];

function buildPlan(id: string, test: WaterTest, status: ActionPlan['status'] = 'open'): ActionPlan {
  return {
    id,
    tubId: tub.id,
    testId: test.id,
    status,
    outcome: 'needsBalancing',
    createdAt: test.testedAt,
    updatedAt: test.testedAt,
  };
}

test('a back-dated test has its own plan superseded and not that of the newest test', () => {
  const plans = [buildPlan('back-dated', olderTest), buildPlan('current', newestTest)];
  expect(findSupersededPlans({ tub, tests, plans })).toEqual([plans[0]]);
});

test('the earlier plan of an edited test is superseded', () => {
  const plans = [buildPlan('rebuilt', newestTest), buildPlan('original', newestTest)];
  expect(findSupersededPlans({ tub, tests, plans })).toEqual([plans[1]]);
});

test('a refill supersedes the open plan', () => {
  const plans = [buildPlan('current', newestTest)];
  expect(
    findSupersededPlans({ tub: { ...tub, refilledAt: getHoursAgo(1) }, tests, plans }),
  ).toEqual(plans);
});

test('a completed plan stays completed', () => {
  expect(
    findSupersededPlans({ tub, tests, plans: [buildPlan('older', olderTest, 'completed')] }),
  ).toEqual([]);
});
