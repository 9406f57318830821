import type { TaskCompletion, Tub } from '@/domain/types';
import type { WeeklyPlanInput } from '@/domain/weekly/types';
import { getWeekStart } from '@/domain/weekly/weeks';
import { buildCompletionAt } from '../demo/careRecords';
import { buildTub, NOW } from './fixtures';
import { seedContent } from './seedContent';

export function buildCompletion(tub: Tub, taskId: string, time: Date = NOW): TaskCompletion {
  return buildCompletionAt(tub, taskId, time);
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
