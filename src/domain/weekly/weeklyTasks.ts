import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { estimateMinutes, matchesCondition, tailorText } from '@/domain/content/tailoring';
import { getResetDueDate } from '@/domain/tubs/dueDates';
import type { CareTask } from '@/domain/types';
import { findCompletedAt, findPreviousCompletedAt } from './completions';
import type { WeeklyPlanInput, WeeklyTask } from './types';
import { getWeekStart } from './weeks';

const INTERVAL_DAYS = { monthly: 30, quarterly: 90 };

function isTaskDue(task: WeeklyTask, input: WeeklyPlanInput): boolean {
  const { tub, completions, weekStart, now } = input;
  if (task.frequency === 'weekly') return true;
  // An undone task moves on to the current week, so an earlier week does not list it.
  if (weekStart !== getWeekStart(now)) return false;
  if (task.dueDate) return task.dueDate.daysLeft <= 0;

  const startTime = findPreviousCompletedAt(completions, task.id, weekStart) ?? tub.createdAt;
  return differenceInCalendarDays(now, new Date(startTime)) >= INTERVAL_DAYS[task.frequency];
}

function buildWeeklyTask(task: CareTask, input: WeeklyPlanInput): WeeklyTask {
  const { tub, completions, weekStart, now } = input;
  return {
    ...task,
    title: tailorText(task.title, input),
    steps: task.steps.map((text) => tailorText(text, input)),
    minutes: estimateMinutes(task, tub),
    completedAt: findCompletedAt(completions, task.id, weekStart),
    dueDate: task.resetsDate && getResetDueDate(tub, task.resetsDate, now),
  };
}

/** Returns the tasks that are due for this tub, and those that were done in the week. */
export function listWeeklyTasks(input: WeeklyPlanInput): WeeklyTask[] {
  return input.content.careTasks
    .map((task) => buildWeeklyTask(task, input))
    .filter(
      (task) =>
        task.completedAt !== undefined ||
        (matchesCondition(input.tub, task.condition) && isTaskDue(task, input)),
    );
}
