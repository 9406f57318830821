import { isSameDay } from 'date-fns/isSameDay';
import { getRefillTime } from '@/domain/tubs/refill';
import type { CareTask, TaskCompletion, Tub } from '@/domain/types';

/** Returns the time of the tub's last refill and of each drain task completed on another day. */
export function listRefillTimes(
  tub: Tub,
  completions: readonly TaskCompletion[],
  careTasks: readonly CareTask[],
): Date[] {
  const lastRefillTime = getRefillTime(tub);
  const drainTaskIds = careTasks
    .filter((task) => task.resetsDate === 'fillDate')
    .map((task) => task.id);
  const completedTimes = completions.flatMap(({ taskId, completedAt }) =>
    completedAt && drainTaskIds.includes(taskId) ? new Date(completedAt) : [],
  );
  return [...completedTimes.filter((time) => !isSameDay(time, lastRefillTime)), lastRefillTime];
}
