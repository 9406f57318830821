import { findSupersededPlans } from '@/domain/plan/findSupersededPlans';
import { createUpsert } from '@/services/sync/edits';
import type { Edit, Snapshot } from '@/services/sync/types';
import { selectTubRecords } from '@/stores/selectors';

/** Runs within every commit and after every pull, so a tub never keeps an outdated open plan. */
export function buildSupersedeEdits(snapshot: Snapshot): Edit[] {
  return snapshot.tubs.flatMap((tub) => {
    const { tests, plans } = selectTubRecords(snapshot, tub.id);
    // During a pull, a plan can arrive before its test, which may be the newest one.
    return findSupersededPlans({ tub, tests, plans })
      .filter((plan) => tests.some((test) => test.id === plan.testId))
      .map((plan) => createUpsert('plans', { ...plan, status: 'superseded' }));
  });
}
