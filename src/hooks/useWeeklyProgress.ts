import type { WeeklyProgress } from '@/domain/weekly/types';
import { getWeekStart } from '@/domain/weekly/weeks';
import { useNow } from './useRuntime';
import { useWeeklyPlan } from './useWeeklyPlan';

export function useWeeklyProgress(): WeeklyProgress {
  const { doneCount, totalCount } = useWeeklyPlan(getWeekStart(useNow()));
  return { doneCount, totalCount };
}
