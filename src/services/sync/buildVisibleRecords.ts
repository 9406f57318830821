import { overlayMutations } from './overlayMutations';
import { ACCOUNT_SCOPE, getPartition } from './partitions';
import type { RecordWindow } from './RecordWindow';
import { reuseIfEqual } from './reuseIfEqual';
import type { Entity, Mutation, RecordByEntity, TubRecords, VisibleRecords } from './types';

/** Breaks ties by id, so that every device agrees on the newest record. */
function sortNewestFirst<Sorted extends { id: string }>(
  records: Sorted[],
  getTimestamp: (record: Sorted) => string,
): Sorted[] {
  return records.sort((first, second) => {
    const [firstTime, secondTime] = [getTimestamp(first), getTimestamp(second)];
    const isFirstOlder = firstTime === secondTime ? first.id < second.id : firstTime < secondTime;
    return isFirstOlder ? 1 : -1;
  });
}

/** Returns the records in `recordWindow` with `mutations` applied on top. */
export function buildVisibleRecords(
  recordWindow: RecordWindow,
  mutations: readonly Mutation[],
  previous?: VisibleRecords,
): VisibleRecords {
  const deletedIds = new Set(
    mutations.flatMap((mutation) => (mutation.operation === 'delete' ? mutation.id : [])),
  );

  function listRecords<Name extends Entity>(scope: string, entity: Name): RecordByEntity[Name][] {
    const scopeMutations = mutations.filter(
      (mutation) => mutation.operation === 'upsert' && getPartition(mutation).scope === scope,
    );
    return overlayMutations(
      entity,
      recordWindow.listRecords(scope, entity),
      scopeMutations,
      deletedIds,
    );
  }

  function buildTubRecords(tubId: string): TubRecords {
    const previousRecords = previous?.recordsByTubId[tubId];
    const tests = sortNewestFirst(listRecords(tubId, 'tests'), (test) => test.testedAt);
    const plans = sortNewestFirst(listRecords(tubId, 'plans'), (plan) => plan.createdAt);
    const doses = sortNewestFirst(listRecords(tubId, 'doses'), (dose) => dose.addedAt);
    const records = {
      tests: reuseIfEqual(tests, previousRecords?.tests),
      plans: reuseIfEqual(plans, previousRecords?.plans),
      doses: reuseIfEqual(doses, previousRecords?.doses),
      steps: reuseIfEqual(listRecords(tubId, 'steps'), previousRecords?.steps),
      completions: reuseIfEqual(listRecords(tubId, 'completions'), previousRecords?.completions),
      hasOlderRecords: recordWindow.hasOlderRecords(tubId),
    };
    return reuseIfEqual(records, previousRecords);
  }

  const tubs = sortNewestFirst(
    listRecords(ACCOUNT_SCOPE, 'tubs'),
    (tub) => tub.createdAt,
  ).reverse();
  return {
    settings: listRecords(ACCOUNT_SCOPE, 'settings')[0],
    tubs: reuseIfEqual(tubs, previous?.tubs),
    recordsByTubId: Object.fromEntries(tubs.map((tub) => [tub.id, buildTubRecords(tub.id)])),
  };
}

/** Widens `recordWindow` to each mutation and to the latest test of each tub, then builds the records. */
export async function loadVisibleRecords(
  recordWindow: RecordWindow,
  mutations: readonly Mutation[],
): Promise<VisibleRecords> {
  await recordWindow.includeMutations(mutations);
  const records = buildVisibleRecords(recordWindow, mutations);
  const [incompleteTubId] =
    Object.entries(records.recordsByTubId).find(
      ([, { tests, hasOlderRecords }]) => tests.length === 0 && hasOlderRecords,
    ) ?? [];
  if (!incompleteTubId) return records;
  await recordWindow.includeOlderRecords(incompleteTubId);
  return loadVisibleRecords(recordWindow, mutations);
}
