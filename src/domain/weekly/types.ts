import type { TailoringContext } from '@/domain/content/tailoring';
import type { Dose } from '@/domain/doses/doseAmount';
import type { DoseWarning } from '@/domain/doses/doseGuards';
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

export interface WeeklyCareStep extends CareStep {
  completedAt?: string;
  /** The logged dose once the step is done. Absent for an earlier week's step that was not done. */
  dose?: Dose;
  /** The reason that the dose should not be added now. */
  hold?: DoseWarning;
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
