import type { Entity, Upsert } from './types';

/** Stands in for the tub id of the records that belong to no tub. */
export const ACCOUNT_SCOPE = 'account';

/** Sorts after every YYYY-MM, so account partitions are always inside the loaded window. */
const ALL_MONTHS = 'all';

/** The unit of storage: the records of one entity, for one tub and one UTC month. */
export interface Partition {
  scope: string;
  entity: Entity;
  month: string;
}

/** Returns YYYY-MM of an ISO date or timestamp. */
export function getMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

export function getPartition({ entity, record }: Upsert): Partition {
  switch (entity) {
    case 'settings':
    case 'tubs':
      return { scope: ACCOUNT_SCOPE, entity, month: ALL_MONTHS };
    case 'tests':
      return { scope: record.tubId, entity, month: getMonth(record.testedAt) };
    case 'plans':
    case 'steps':
      return { scope: record.tubId, entity, month: getMonth(record.createdAt) };
    case 'completions':
      return { scope: record.tubId, entity, month: getMonth(record.weekStart) };
    case 'doses':
      return { scope: record.tubId, entity, month: getMonth(record.addedAt) };
  }
}

/** True when an edit can move a record of `entity` to another month. */
export function canChangePartition(entity: Entity): boolean {
  return entity === 'tests' || entity === 'doses';
}

export function formatPartitionName({ scope, entity, month }: Partition): string {
  return `${scope}/${entity}/${month}`;
}

export function parsePartitionName(name: string): Partition {
  const [scope = '', entity, month = ''] = name.split('/');
  return { scope, entity: entity as Entity, month };
}
