import { findSupersededPlans } from '@/domain/plan/findSupersededPlans';
import { createUpsert } from '@/services/sync/edits';
import type { Edit, Snapshot } from '@/services/sync/types';
import { selectTubRecords } from '@/stores/selectors';

/** Runs after every commit and every pull, so a tub never keeps an outdated open plan. */
export function buildSupersedeEdits(snapshot: Snapshot): Edit[] {
  return snapshot.tubs
    .flatMap((tub) => findSupersededPlans({ tub, ...selectTubRecords(snapshot, tub.id) }))
    .map((plan) => createUpsert('plans', { ...plan, status: 'superseded' }));
}
