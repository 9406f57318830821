import { subMonths } from 'date-fns/subMonths';
import { ACCOUNT_SCOPE, getMonth, getPartition } from './partitions';
import type { RecordTable } from './RecordTable';
import type { Entity, Mutation, RecordByEntity } from './types';

/** Covers the interval of a quarterly task. */
const INITIAL_MONTH_COUNT = 4;
const OLDER_MONTH_COUNT = 3;

/** Sorts before every YYYY-MM. */
const EARLIEST_MONTH = '';

/** The months of each tub that the snapshot shows. A window only grows, towards the past. */
export class RecordWindow {
  private readonly startMonthsByScope = new Map<string, string>();

  private constructor(
    private readonly table: RecordTable,
    private readonly initialStartMonth: string,
  ) {}

  static async open(table: RecordTable, now: Date): Promise<RecordWindow> {
    const startMonth = getMonth(subMonths(now, INITIAL_MONTH_COUNT).toISOString());
    await table.loadMonths(ACCOUNT_SCOPE, startMonth);
    for (const { id } of table.listRecords(ACCOUNT_SCOPE, 'tubs', startMonth)) {
      await table.loadMonths(id, startMonth);
    }
    return new RecordWindow(table, startMonth);
  }

  listRecords<Name extends Entity>(scope: string, entity: Name): RecordByEntity[Name][] {
    return this.table.listRecords(scope, entity, this.getStartMonth(scope));
  }

  hasOlderRecords(tubId: string): boolean {
    return this.listOlderMonths(tubId).length > 0;
  }

  /** Includes every record of the tub when `startDate` is undefined. */
  includeRecordsSince(tubId: string, startDate: Date | undefined): Promise<void> {
    return this.includeMonth(tubId, startDate ? getMonth(startDate.toISOString()) : EARLIEST_MONTH);
  }

  includeOlderRecords(tubId: string): Promise<void> {
    const month = this.listOlderMonths(tubId)[OLDER_MONTH_COUNT - 1];
    return this.includeMonth(tubId, month ?? EARLIEST_MONTH);
  }

  /** Keeps an edited record in view after the server acknowledges it. */
  async includeMutations(mutations: readonly Mutation[]): Promise<void> {
    for (const mutation of mutations) {
      if (mutation.operation === 'delete') continue;
      const { scope, month } = getPartition(mutation);
      await this.includeMonth(scope, month);
    }
  }

  private getStartMonth(scope: string): string {
    return this.startMonthsByScope.get(scope) ?? this.initialStartMonth;
  }

  private listOlderMonths(tubId: string): string[] {
    return this.table.listMonths(tubId).filter((month) => month < this.getStartMonth(tubId));
  }

  private async includeMonth(scope: string, month: string): Promise<void> {
    if (month >= this.getStartMonth(scope)) return;
    await this.table.loadMonths(scope, month);
    this.startMonthsByScope.set(scope, month);
  }
}
