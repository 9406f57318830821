import type { KeyValueStorage } from '@/services/platform/types';
import { listKeys, readManyJson, writeManyJson } from '@/services/storage/jsonStorage';
import { getRecordId } from './edits';
import {
  canChangePartition,
  formatPartitionName,
  getPartition,
  parsePartitionName,
  type Partition,
} from './partitions';
import type { Change, Entity, RecordByEntity, SyncedRecord } from './types';

/** Bounds the JSON parsed between two awaits, so that taps are handled during a long load. */
const PARTITIONS_PER_READ = 20;

interface PartitionState extends Partition {
  key: string;
  /** Undefined until loaded. */
  records?: Map<string, SyncedRecord>;
}

/**
 * The records that the server has confirmed, stored in partitions that load on demand.
 * Callers must not overlap the asynchronous methods.
 */
export class RecordTable {
  private readonly partitionsByKey = new Map<string, PartitionState>();
  private readonly partitionsByRecordId = new Map<string, PartitionState>();
  private readonly unsavedPartitions = new Set<PartitionState>();
  private readonly locatedIds = new Set<string>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  static async open(storage: KeyValueStorage, keyPrefix: string): Promise<RecordTable> {
    const table = new RecordTable(storage, keyPrefix);
    for (const key of await listKeys(storage, keyPrefix)) {
      table.partitionsByKey.set(key, { ...parsePartitionName(key.slice(keyPrefix.length)), key });
    }
    return table;
  }

  /** Returns the stored months of `scope`, newest first. */
  listMonths(scope: string): string[] {
    const months = new Set(this.listPartitions(scope).map((partition) => partition.month));
    return [...months].sort().reverse();
  }

  /** Returns the loaded records from `startMonth` on. */
  listRecords<Name extends Entity>(
    scope: string,
    entity: Name,
    startMonth: string,
  ): RecordByEntity[Name][] {
    return this.listPartitions(scope)
      .filter((partition) => partition.entity === entity && partition.month >= startMonth)
      .flatMap((partition) => [...(partition.records?.values() ?? [])] as RecordByEntity[Name][]);
  }

  loadMonths(scope: string, startMonth: string): Promise<void> {
    return this.loadPartitions(
      this.listPartitions(scope).filter(({ month }) => month >= startMonth),
    );
  }

  /** Declares that each record is loaded or new, so a change to it needs no search of old months. */
  markLocated(recordIds: readonly string[]): void {
    recordIds.forEach((id) => this.locatedIds.add(id));
  }

  async applyChanges(changes: readonly Change[]): Promise<void> {
    for (const change of changes) {
      await this.loadStoredVersion(change);
      await this.applyChange(change);
    }
    await this.savePartitions();
  }

  private listPartitions(scope: string): PartitionState[] {
    return [...this.partitionsByKey.values()].filter((partition) => partition.scope === scope);
  }

  private async loadPartitions(partitions: readonly PartitionState[]): Promise<void> {
    const unloaded = partitions.filter((partition) => !partition.records);
    for (let start = 0; start < unloaded.length; start += PARTITIONS_PER_READ) {
      const chunk = unloaded.slice(start, start + PARTITIONS_PER_READ);
      const values = await readManyJson<SyncedRecord[]>(
        this.storage,
        chunk.map(({ key }) => key),
      );
      chunk.forEach((partition, index) => {
        const records = values[index] ?? [];
        partition.records = new Map(records.map((record) => [record.id, record]));
        records.forEach((record) => this.partitionsByRecordId.set(record.id, partition));
      });
    }
  }

  /** Loads every partition that could hold a version of the record which `change` must remove. */
  private async loadStoredVersion(change: Change): Promise<void> {
    const id = getRecordId(change);
    if (this.partitionsByRecordId.has(id) || this.locatedIds.has(id)) return;
    if (change.operation === 'upsert' && !canChangePartition(change.entity)) return;
    const scope = change.operation === 'delete' ? change.tubId : getPartition(change).scope;
    await this.loadPartitions(
      this.listPartitions(scope).filter(({ entity }) => entity === change.entity),
    );
  }

  private async applyChange(change: Change): Promise<void> {
    if (change.operation === 'delete') {
      this.removeRecord(change.id);
      if (change.entity === 'tubs') await this.removeScope(change.id);
      return;
    }
    const partition = this.getOrCreatePartition(getPartition(change));
    await this.loadPartitions([partition]);
    this.removeRecord(change.record.id);
    partition.records?.set(change.record.id, change.record);
    this.partitionsByRecordId.set(change.record.id, partition);
    this.unsavedPartitions.add(partition);
  }

  private getOrCreatePartition(partition: Partition): PartitionState {
    const key = this.keyPrefix + formatPartitionName(partition);
    const state = this.partitionsByKey.get(key) ?? { ...partition, key, records: new Map() };
    this.partitionsByKey.set(key, state);
    return state;
  }

  private removeRecord(id: string): void {
    const partition = this.partitionsByRecordId.get(id);
    if (!partition) return;
    partition.records?.delete(id);
    this.partitionsByRecordId.delete(id);
    this.unsavedPartitions.add(partition);
  }

  private async removeScope(scope: string): Promise<void> {
    const partitions = this.listPartitions(scope);
    await this.storage.removeMany(partitions.map(({ key }) => key));
    for (const partition of partitions) {
      partition.records?.forEach(({ id }) => this.partitionsByRecordId.delete(id));
      this.partitionsByKey.delete(partition.key);
      this.unsavedPartitions.delete(partition);
    }
  }

  /** Writes in one call, so that a record that changed month is never stored twice or not at all. */
  private async savePartitions(): Promise<void> {
    if (this.unsavedPartitions.size === 0) return;
    await writeManyJson(
      this.storage,
      [...this.unsavedPartitions].map(({ key, records }) => [key, [...(records?.values() ?? [])]]),
    );
    this.unsavedPartitions.clear();
  }
}
