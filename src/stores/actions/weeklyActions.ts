import { formatCalendarDate } from '@/domain/format/dates';
import type { TubDateField } from '@/domain/tubs/dueDates';
import type { CareTask, Tub } from '@/domain/types';
import {
  findPreviousCompletedAt,
  getCompletionId,
  type CompletionKey,
} from '@/domain/weekly/completions';
import {
  buildTubDates,
  findRestoredDates,
  pickTubDates,
  type TubDates,
} from '@/domain/weekly/dateResets';
import type { WeeklyTask } from '@/domain/weekly/types';
import { getWeekStart } from '@/domain/weekly/weeks';
import { createUpsert } from '@/services/sync/edits';
import type { Edit } from '@/services/sync/types';
import type { Account } from '@/stores/account';
import { selectTubRecords } from '@/stores/selectors';
import { buildTubEdits } from './tubActions';

function getResetKey(tub: Tub, field: TubDateField): string {
  return `${tub.id}/${field}`;
}

/** Ticks the task, or unticks it when `completedAt` is undefined. */
export function buildCompletionEdit(key: CompletionKey, completedAt: Date | undefined): Edit {
  return createUpsert('completions', {
    ...key,
    id: getCompletionId(key),
    completedAt: completedAt?.toISOString(),
  });
}

interface TaskCompletionRequest {
  tub: Tub;
  tasks: readonly Pick<CareTask, 'id'>[];
  /** Becomes today's date, in the same commit as the ticks. */
  resetsDate?: TubDateField;
  /** Defaults to now. A refill also stores it as `refilledAt`. */
  time?: Date;
}

export async function completeTasks(
  account: Account,
  { tub, tasks, resetsDate, time = account.getNow() }: TaskCompletionRequest,
): Promise<void> {
  const weekStart = getWeekStart(time);
  const edits = tasks.map((task) =>
    buildCompletionEdit({ tubId: tub.id, taskId: task.id, weekStart }, time),
  );
  if (!resetsDate) return account.commit(() => edits);

  const reset = {
    completedAt: time.toISOString(),
    appliedDate: formatCalendarDate(account.getNow()),
    previousDates: pickTubDates(tub, resetsDate),
  };
  await account.deviceStore.saveState(({ dateResets }) => ({
    dateResets: { ...dateResets, [getResetKey(tub, resetsDate)]: reset },
  }));
  const tubDates = buildTubDates(resetsDate, reset.appliedDate, reset.completedAt);
  await account.commit((snapshot) => [...edits, ...buildTubEdits(snapshot, tub.id, tubDates)]);
}

/** Returns the dates of the tub that unticking `task` restores, if there are any. */
export function findDatesBeforeTask(
  account: Account,
  tub: Tub,
  { id, resetsDate, completedAt }: WeeklyTask,
): TubDates | undefined {
  if (!resetsDate || !completedAt) return undefined;
  const { completions } = selectTubRecords(account.recordStore.getState(), tub.id);
  const weekStart = getWeekStart(new Date(completedAt));
  return findRestoredDates({
    tub,
    field: resetsDate,
    completedAt,
    reset: account.deviceStore.getState().dateResets[getResetKey(tub, resetsDate)],
    previousCompletedAt: findPreviousCompletedAt(completions, id, weekStart),
  });
}

export function reopenTask(
  account: Account,
  key: CompletionKey,
  restoredDates?: TubDates,
): Promise<void> {
  return account.commit((snapshot) => [
    buildCompletionEdit(key, undefined),
    ...(restoredDates ? buildTubEdits(snapshot, key.tubId, restoredDates) : []),
  ]);
}
