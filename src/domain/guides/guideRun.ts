import { tailorSteps, type TailoredStep, type TailoringContext } from '@/domain/content/tailoring';
import { deriveId } from '@/domain/deriveId';
import { listActiveDoses } from '@/domain/doses/doseLog';
import type { CareTask, DoseRecord, Guide } from '@/domain/types';

/** The stored state of one pass through a guide. */
export interface GuideProgress {
  /** Distinguishes the doses of this run of the guide from those of earlier runs. */
  runId: string;
  startedAt: string;
  /** Holds no step with a dose: such a step is done while its dose is in the log. */
  doneAtByStepId: Record<string, string | undefined>;
  /** Only a step with a dose can be skipped. */
  skippedStepIds: string[];
}

export interface RunStep extends TailoredStep {
  doneAt?: string;
  isSkipped?: boolean;
  /** True for a skipped dose that can no longer be ticked. */
  isLocked?: boolean;
  loggedDose?: DoseRecord;
}

export interface GuideRun {
  runId: string;
  startedAt: string;
  steps: RunStep[];
  /** The first step that is neither done nor skipped. */
  currentStep: RunStep | undefined;
  doneCount: number;
}

export function getGuideDoseId(runId: string, stepId: string): string {
  return deriveId(runId, stepId);
}

function applyProgress(
  step: TailoredStep,
  progress: GuideProgress,
  doseRecords: readonly DoseRecord[],
): RunStep {
  if (!step.dose) return { ...step, doneAt: progress.doneAtByStepId[step.id] };
  const doseId = getGuideDoseId(progress.runId, step.id);
  const loggedDose = listActiveDoses(doseRecords).find((dose) => dose.id === doseId);
  if (!loggedDose) return { ...step, isSkipped: progress.skippedStepIds.includes(step.id) };
  return {
    ...step,
    dose: { ...step.dose, amount: loggedDose.amount },
    doneAt: loggedDose.addedAt,
    loggedDose,
  };
}

/** Once the old water has gone, line cleaner that was left out must not go into the new water. */
function lockMissedLineCleaner(steps: RunStep[]): RunStep[] {
  const drainIndex = steps.findIndex((step) => step.startsNewWater);
  if (drainIndex === -1 || !steps.slice(drainIndex).some((step) => step.doneAt)) return steps;
  return steps.map((step) =>
    step.dose?.product.kind === 'line_cleaner' && !step.doneAt
      ? { ...step, isSkipped: true, isLocked: true }
      : step,
  );
}

export function buildGuideRun(
  guide: Guide,
  progress: GuideProgress,
  doseRecords: readonly DoseRecord[],
  context: TailoringContext,
): GuideRun {
  const steps = lockMissedLineCleaner(
    tailorSteps(guide.steps, context).map((step) => applyProgress(step, progress, doseRecords)),
  );
  return {
    runId: progress.runId,
    startedAt: progress.startedAt,
    steps,
    currentStep: steps.find((step) => !step.doneAt && !step.isSkipped),
    doneCount: steps.filter((step) => step.doneAt).length,
  };
}

/** Returns the tasks that finishing `guide` completes: its own, and those of its done steps. */
export function listCompletedTasks(
  guide: Guide,
  steps: readonly RunStep[],
  careTasks: readonly CareTask[],
): CareTask[] {
  return careTasks.filter(
    (task) =>
      task.guideId === guide.id ||
      (task.resetsDate !== undefined && task.resetsDate === guide.resetsDate) ||
      steps.some((step) => step.doneAt && step.taskId === task.id),
  );
}
