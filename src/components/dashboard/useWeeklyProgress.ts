import type { WeeklyProgress } from '@/domain/weekly/types';
import { getWeekStart } from '@/domain/weekly/weeks';
import { useNow } from '@/hooks/useRuntime';
import { useWeeklyPlan } from '@/hooks/useWeeklyPlan';

export function useWeeklyProgress(): WeeklyProgress {
  const { doneCount, totalCount } = useWeeklyPlan(getWeekStart(useNow()));
  return { doneCount, totalCount };
}
