import { shallow } from 'zustand/shallow';
import type { MutationQueue } from './MutationQueue';
import { overlayMutations } from './overlayMutations';
import { ACCOUNT_SCOPE, getPartition } from './partitions';
import type { RecordTable } from './RecordTable';
import type { Entity, RecordByEntity, Snapshot, TubRecords } from './types';

interface SnapshotSources {
  table: RecordTable;
  queue: MutationQueue;
  getStartMonth: (tubId: string) => string;
  hasCompletedFirstPull: boolean;
}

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

/** Keeps the identity of an unchanged value, so that its subscribers do not re-render. */
function reuseIfEqual<Value>(next: Value, previous: Value | undefined): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

export function buildSnapshot(sources: SnapshotSources, previous: Snapshot | undefined): Snapshot {
  const { table, queue, getStartMonth, hasCompletedFirstPull } = sources;
  const mutations = queue.listMutations();
  const deletedIds = new Set(
    mutations.flatMap((mutation) => (mutation.operation === 'delete' ? mutation.id : [])),
  );

  function listRecords<Name extends Entity>(scope: string, entity: Name): RecordByEntity[Name][] {
    const scopeMutations = mutations.filter(
      (mutation) => mutation.operation === 'upsert' && getPartition(mutation).scope === scope,
    );
    return overlayMutations(
      entity,
      table.listRecords(scope, entity, getStartMonth(scope)),
      scopeMutations,
      deletedIds,
    );
  }

  function buildTubRecords(tubId: string): TubRecords {
    const earlier = previous?.recordsByTubId[tubId];
    const tests = sortNewestFirst(listRecords(tubId, 'tests'), (test) => test.testedAt);
    const plans = sortNewestFirst(listRecords(tubId, 'plans'), (plan) => plan.createdAt);
    const doses = sortNewestFirst(listRecords(tubId, 'doses'), (dose) => dose.addedAt);
    const records = {
      tests: reuseIfEqual(tests, earlier?.tests),
      plans: reuseIfEqual(plans, earlier?.plans),
      doses: reuseIfEqual(doses, earlier?.doses),
      steps: reuseIfEqual(listRecords(tubId, 'steps'), earlier?.steps),
      completions: reuseIfEqual(listRecords(tubId, 'completions'), earlier?.completions),
      hasOlderRecords: table.listMonths(tubId).some((month) => month < getStartMonth(tubId)),
    };
    return reuseIfEqual(records, earlier);
  }

  const tubs = sortNewestFirst(
    listRecords(ACCOUNT_SCOPE, 'tubs'),
    (tub) => tub.createdAt,
  ).reverse();
  return {
    settings: listRecords(ACCOUNT_SCOPE, 'settings')[0],
    tubs: reuseIfEqual(tubs, previous?.tubs),
    recordsByTubId: Object.fromEntries(tubs.map((tub) => [tub.id, buildTubRecords(tub.id)])),
    pendingCount: queue.listPending().length,
    rejectedEntries: reuseIfEqual(queue.listRejected(), previous?.rejectedEntries),
    hasCompletedFirstPull,
  };
}
