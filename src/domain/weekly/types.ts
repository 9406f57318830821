import type { TailoringContext } from '@/domain/content/tailoring';
import type { Dose } from '@/domain/doses/doseAmount';
import type { DueDate } from '@/domain/tubs/dueDates';
import type {
  CareStep,
  CareTask,
  Content,
  DoseRecord,
  TaskCompletion,
  WaterTest,
} from '@/domain/types';

export interface WeeklyPlanInput extends TailoringContext {
  content: Content;
  completions: readonly TaskCompletion[];
  doseRecords: readonly DoseRecord[];
  /** The newest test since the last refill. */
  currentTest: WaterTest | undefined;
  weekStart: string;
  now: Date;
}

/** The reason that the dose of a care step should not be added now. */
export interface Hold {
  rule: CareStep['holdRules'][number];
  message: string;
}

export interface WeeklyCareStep extends CareStep {
  completedAt?: string;
  /** The logged dose once the step is done. Absent for an earlier week's step that was not done. */
  dose?: Dose;
  /** Empty unless the step is on hold. */
  holds: Hold[];
}

export interface WeeklyTask extends CareTask {
  completedAt?: string;
  /** Present for a task that resets a date of the tub. */
  dueDate?: DueDate;
}

export interface WeeklyProgress {
  doneCount: number;
  /** Excludes held steps, so that a week with a held step can be finished. */
  totalCount: number;
}

export interface WeeklyPlan extends WeeklyProgress {
  careSteps: WeeklyCareStep[];
  tasks: WeeklyTask[];
  heldCount: number;
}
