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

export type BuildEdits = (snapshot: Snapshot) => Edit[];

export interface Rejection extends Partial<ApiSchemas['ErrorDetail']> {
  status: number;
}

export interface QueueEntry {
  sequence: number;
  /** The `sequence` of the first entry of the same commit. */
  commitSequence: number;
  mutation: Mutation;
  /** Present when the server refused the mutation. */
  rejection?: Rejection;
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

/** The server's records with the queued edits on top. */
export interface VisibleRecords {
  settings: Settings | undefined;
  tubs: readonly Tub[];
  recordsByTubId: Readonly<Record<string, TubRecords>>;
}

/** What the screens read. */
export interface Snapshot extends VisibleRecords {
  /** The number of commits that are waiting to be sent. A test and its plan count once. */
  pendingCount: number;
  /** One entry for each record that the user must correct or discard. */
  rejectedEntries: readonly QueueEntry[];
  hasCompletedFirstPull: boolean;
}
