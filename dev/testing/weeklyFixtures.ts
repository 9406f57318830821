import type { TaskCompletion, Tub } from '@/domain/types';
import { getCompletionId } from '@/domain/weekly/completions';
import type { WeeklyPlanInput } from '@/domain/weekly/types';
import { getWeekStart } from '@/domain/weekly/weeks';
import { buildTub, NOW } from './fixtures';
import { seedContent } from './seedContent';

export function buildCompletion(tub: Tub, taskId: string, time: Date = NOW): TaskCompletion {
  const key = { tubId: tub.id, taskId, weekStart: getWeekStart(time) };
  const completedAt = time.toISOString();
  return { ...key, id: getCompletionId(key), completedAt, updatedAt: completedAt };
}

/** Defaults to the week of `now`, for a tub without records. */
export function buildWeeklyInput(overrides: Partial<WeeklyPlanInput> = {}): WeeklyPlanInput {
  const { now = NOW } = overrides;
  return {
    tub: buildTub(),
    units: 'metric',
    content: seedContent,
    completions: [],
    doseRecords: [],
    currentTest: undefined,
    weekStart: getWeekStart(now),
    now,
    ...overrides,
  };
}
