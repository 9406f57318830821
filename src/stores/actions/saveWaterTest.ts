import { buildActionPlan } from '@/domain/plan/buildActionPlan';
import { findPlanForTest } from '@/domain/plan/findSupersededPlans';
import { haveSameReadings } from '@/domain/readings/waterTestForm';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { Content, WaterTest } from '@/domain/types';
import { createUpsert } from '@/services/sync/edits';
import type { Draft, TubRecords } from '@/services/sync/types';
import type { Account } from '@/stores/account';
import { selectTub, selectTubRecords } from '@/stores/selectors';

/** An older test keeps its plan when edited, as the record of what the user was told to do. */
function needsNewPlan(test: Draft<WaterTest>, { tests, plans }: TubRecords): boolean {
  const storedTest = tests.find(({ id }) => id === test.id);
  const storedPlan = findPlanForTest(plans, test.id);
  if (!storedTest || !storedPlan) return true;
  if (haveSameReadings(storedTest, test) && storedTest.testedAt === test.testedAt) return false;

  const isNewest = tests.every((other) => other.id === test.id || other.testedAt <= test.testedAt);
  // Months load newest first, so a plan must not be older than its test.
  return isNewest || test.testedAt > storedPlan.createdAt;
}

/** Stores a new or edited test. Resolves to the id of its new plan, if one was built. */
export async function saveWaterTest(
  account: Account,
  test: Draft<WaterTest>,
  content: Content,
): Promise<string | undefined> {
  let newPlanId: string | undefined;
  await account.commit((snapshot) => {
    const tub = selectTub(snapshot, test.tubId);
    if (!tub) throw new Error(`Cannot save a test for tubId "${test.tubId}": the tub is deleted`);
    const records = selectTubRecords(snapshot, tub.id);
    const testEdit = createUpsert('tests', test);
    if (!needsNewPlan(test, records)) return [testEdit];

    const { outcome, steps } = buildActionPlan({
      tub,
      test,
      content,
      doseRecords: listDosesSinceRefill(records.doses, tub),
    });
    const planId = account.createId();
    const createdAt = account.getNow().toISOString();
    const status = steps.length > 0 ? 'open' : 'completed';
    newPlanId = planId;
    return [
      testEdit,
      createUpsert('plans', {
        id: planId,
        tubId: tub.id,
        testId: test.id,
        status,
        outcome,
        createdAt,
      }),
      ...steps.map((step) =>
        createUpsert('steps', {
          ...step,
          id: account.createId(),
          tubId: tub.id,
          planId,
          createdAt,
        }),
      ),
    ];
  });
  return newPlanId;
}
