import { buildWeeklyPlan } from '@/domain/weekly/buildWeeklyPlan';
import type { WeeklyPlan } from '@/domain/weekly/types';
import { useContent, useUnits } from './useAccount';
import { useActiveTub, useCurrentTest, useTubRecords } from './useActiveTub';
import { useNow } from './useRuntime';

/** Returns the active tub's plan for the week that starts on `weekStart`. */
export function useWeeklyPlan(weekStart: string): WeeklyPlan {
  return buildWeeklyPlan({
    tub: useActiveTub(),
    units: useUnits(),
    content: useContent(),
    completions: useTubRecords('completions'),
    doseRecords: useTubRecords('doses'),
    currentTest: useCurrentTest(),
    weekStart,
    now: useNow(),
  });
}
