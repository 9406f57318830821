import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { deriveId } from '@/domain/deriveId';
import type { TaskCompletion } from '@/domain/types';

/** Identifies one care step or care task of one tub in one week. */
export type CompletionKey = Pick<TaskCompletion, 'tubId' | 'taskId' | 'weekStart'>;

export function getCompletionId({ tubId, taskId, weekStart }: CompletionKey): string {
  return deriveId(tubId, taskId, weekStart);
}

export function getWeeklyDoseId({ tubId, taskId, weekStart }: CompletionKey): string {
  return deriveId(tubId, taskId, weekStart, 'dose');
}

export function findCompletedAt(
  completions: readonly TaskCompletion[],
  taskId: string,
  weekStart: string,
): string | undefined {
  return completions.find(
    (completion) => completion.taskId === taskId && completion.weekStart === weekStart,
  )?.completedAt;
}

/** Returns the newest `completedAt` of the task in the weeks before `weekStart`. */
export function findPreviousCompletedAt(
  completions: readonly TaskCompletion[],
  taskId: string,
  weekStart: string,
): string | undefined {
  return completions
    .filter((completion) => completion.taskId === taskId && completion.weekStart < weekStart)
    .flatMap((completion) => completion.completedAt ?? [])
    .sort()
    .at(-1);
}

/** Formats "Done today" or "Done on Tuesday". */
export function formatCompletion(completedAt: string, now: Date): string {
  const time = new Date(completedAt);
  return isSameDay(time, now) ? 'Done today' : `Done on ${format(time, 'EEEE')}`;
}
