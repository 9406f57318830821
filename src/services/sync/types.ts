import type {
  ActionPlan,
  ApiSchemas,
  DoseRecord,
  PlanStep,
  Settings,
  TaskCompletion,
  Tub,
  WaterTest,
} from '@/domain/types';

export type Mutation = ApiSchemas['Mutation'];
export type Change = ApiSchemas['Change'];
export type MutationResult = ApiSchemas['MutationResult'];
export type SyncResponse = ApiSchemas['SyncResponse'];
export type TubField = ApiSchemas['TubField'];

export type Upsert = Extract<Change, { operation: 'upsert' }>;
export type Deletion = Extract<Change, { operation: 'delete' }>;

export interface RecordByEntity {
  settings: Settings;
  tubs: Tub;
  tests: WaterTest;
  plans: ActionPlan;
  steps: PlanStep;
  completions: TaskCompletion;
  doses: DoseRecord;
}

export type Entity = keyof RecordByEntity;
export type SyncedRecord = RecordByEntity[Entity];

/** A record before the replica has stamped it. */
export type Draft<Stamped> = Omit<Stamped, 'updatedAt'>;

/** One local write. An upsert carries the whole record. */
export type Edit =
  | Deletion
  | {
      [Name in Entity]: { operation: 'upsert'; entity: Name; record: Draft<RecordByEntity[Name]> };
    }[Entity];

export interface QueueEntry {
  sequence: number;
  mutation: Mutation;
  /** Present when the server refused the mutation. */
  rejection?: ApiSchemas['ErrorDetail'];
}

/** The loaded records of one tub. Tests, plans and doses are sorted newest first. */
export interface TubRecords {
  tests: readonly WaterTest[];
  plans: readonly ActionPlan[];
  steps: readonly PlanStep[];
  completions: readonly TaskCompletion[];
  /** Includes withdrawn doses. */
  doses: readonly DoseRecord[];
  /** True when storage holds older months than these. */
  hasOlderRecords: boolean;
}

/** What the screens read: the server's records with the queued edits on top. */
export interface Snapshot {
  settings: Settings | undefined;
  tubs: readonly Tub[];
  recordsByTubId: Readonly<Record<string, TubRecords>>;
  pendingCount: number;
  rejectedEntries: readonly QueueEntry[];
  hasCompletedFirstPull: boolean;
}
