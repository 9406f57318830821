import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { parseCalendarDate } from '@/domain/format/dates';
import { getWeekStart, shiftWeek } from '@/domain/weekly/weeks';
import { useActiveTub, useTubRecords } from '@/hooks/useActiveTub';
import { useLoadRecordsSince } from '@/hooks/useHistoryTasks';
import { useNow } from '@/hooks/useRuntime';

export interface WeekSelection {
  weekStart: string;
  isCurrentWeek: boolean;
  hasEarlierWeek: boolean;
  /** Moves by `weekCount` weeks, once the records of that week are loaded. */
  moveSelection: (weekCount: number) => Promise<void>;
  selectCurrentWeek: () => void;
}

/** Follows the current week until an earlier one is chosen, and again after the screen is left. */
export function useWeekSelection(): WeekSelection {
  const tub = useActiveTub();
  const completions = useTubRecords('completions');
  const currentWeekStart = getWeekStart(useNow());
  const loadRecordsSince = useLoadRecordsSince();
  const [earlierWeekStart, setEarlierWeekStart] = useState<string>();
  const weekStart = earlierWeekStart ?? currentWeekStart;

  const selectCurrentWeek = (): void => setEarlierWeekStart(undefined);
  const isFocused = useIsFocused();
  if (!isFocused && earlierWeekStart) selectCurrentWeek();

  async function moveSelection(weekCount: number): Promise<void> {
    const nextWeekStart = shiftWeek(weekStart, weekCount);
    await loadRecordsSince.run(parseCalendarDate(nextWeekStart));
    setEarlierWeekStart(nextWeekStart < currentWeekStart ? nextWeekStart : undefined);
  }

  return {
    weekStart,
    isCurrentWeek: weekStart === currentWeekStart,
    hasEarlierWeek:
      getWeekStart(new Date(tub.createdAt)) < weekStart ||
      completions.some((completion) => completion.weekStart < weekStart),
    moveSelection,
    selectCurrentWeek,
  };
}
