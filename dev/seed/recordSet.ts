import type { Entity, RecordByEntity } from '@/services/sync/types';

export type RecordSet = { [Name in Entity]: RecordByEntity[Name][] };

/** Parents come before their children. */
export const ENTITIES: readonly Entity[] = [
  'settings',
  'tubs',
  'tests',
  'plans',
  'steps',
  'completions',
  'doses',
];

export function createRecordSet(): RecordSet {
  return { settings: [], tubs: [], tests: [], plans: [], steps: [], completions: [], doses: [] };
}
