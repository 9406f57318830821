import { formatDay, parseCalendarDate } from '@/domain/format/dates';
import { getWeeklyDoseId, type CompletionKey } from '@/domain/weekly/completions';
import type { WeeklyCareStep, WeeklyTask } from '@/domain/weekly/types';
import { useAccount, useContent } from '@/hooks/useAccount';
import { useActiveTub } from '@/hooks/useActiveTub';
import { useConfirm } from '@/hooks/useConfirm';
import { useConfirmDose } from '@/hooks/useConfirmDose';
import { useFinishGuide } from '@/hooks/useFinishGuide';
import { awaitSave } from '@/services/feedback/toast';
import { withdrawDose } from '@/stores/actions/doseActions';
import {
  buildCompletionEdit,
  completeTasks,
  findDatesBeforeTask,
  reopenTask,
} from '@/stores/actions/weeklyActions';

/** Each function resolves to true once the change is stored. */
interface WeeklyTicks {
  toggleCareStep: (step: WeeklyCareStep) => Promise<boolean>;
  toggleTask: (task: WeeklyTask) => Promise<boolean>;
}

export function useWeeklyTicks(weekStart: string): WeeklyTicks {
  const account = useAccount();
  const tub = useActiveTub();
  const { guides } = useContent();
  const requestConfirmation = useConfirm();
  const { confirmDose } = useConfirmDose();
  const finishGuide = useFinishGuide();

  const createKey = (taskId: string): CompletionKey => ({ tubId: tub.id, taskId, weekStart });

  function toggleCareStep(step: WeeklyCareStep): Promise<boolean> {
    const key = createKey(step.id);
    const doseId = getWeeklyDoseId(key);
    if (step.completedAt) {
      const untick = buildCompletionEdit(key, undefined);
      return awaitSave(withdrawDose(account, { id: doseId, tubId: tub.id }, () => [untick]));
    }
    if (!step.dose) return awaitSave(completeTasks(account, { tub, tasks: [step] }));
    // The dose guards already warn about a recent dose or shock.
    const extraWarnings = step.holds
      .filter((hold) => hold.rule === 'sanitizerHigh')
      .map((hold) => hold.message);
    return confirmDose(
      { ...step.dose, id: doseId, source: 'weekly' },
      { extraWarnings, buildRelatedEdits: () => [buildCompletionEdit(key, account.getNow())] },
    );
  }

  function confirmRefillUndo(fillDate: string | undefined): Promise<boolean> {
    return requestConfirmation({
      title: 'Undo the water change?',
      message: fillDate
        ? `The fill date goes back to what it was before (${formatDay(parseCalendarDate(fillDate), account.getNow())}).`
        : "The fill date stays as it is. You can correct it in your tub's details in Settings.",
      confirmLabel: 'Undo it',
      isDestructive: true,
    });
  }

  async function untickTask(task: WeeklyTask): Promise<boolean> {
    const restoredDates = findDatesBeforeTask(account, tub, task);
    if (task.resetsDate === 'fillDate' && !(await confirmRefillUndo(restoredDates?.fillDate))) {
      return false;
    }
    return awaitSave(reopenTask(account, createKey(task.id), restoredDates));
  }

  function toggleTask(task: WeeklyTask): Promise<boolean> {
    if (task.completedAt) return untickTask(task);
    const { resetsDate } = task;
    // A task that resets a date is the same job as its guide, so its tick also ends that run.
    const guide = resetsDate && guides.find(({ id }) => id === task.guideId);
    if (guide) return finishGuide(guide);
    return awaitSave(completeTasks(account, { tub, tasks: [task], resetsDate }));
  }

  return { toggleCareStep, toggleTask };
}
