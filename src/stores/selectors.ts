import type { Tub } from '@/domain/types';
import type { Snapshot, TubRecords } from '@/services/sync/types';

const EMPTY_TUB_RECORDS: TubRecords = {
  tests: [],
  plans: [],
  steps: [],
  completions: [],
  doses: [],
  hasOlderRecords: false,
};

export function selectTub(snapshot: Snapshot, tubId: string | undefined): Tub | undefined {
  return snapshot.tubs.find((tub) => tub.id === tubId);
}

export function selectTubRecords(snapshot: Snapshot, tubId: string): TubRecords {
  return snapshot.recordsByTubId[tubId] ?? EMPTY_TUB_RECORDS;
}
