import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { listActiveDoses } from '@/domain/doses/doseLog';
import type { DoseRecord, WaterTest } from '@/domain/types';

export type HistoryEntry =
  | { type: 'test'; id: string; time: Date; test: WaterTest }
  | { type: 'dose'; id: string; time: Date; dose: DoseRecord };

export type TimelineItem = HistoryEntry | { type: 'month'; id: string; time: Date };

/** Merges the tests and active doses, newest first. On a tie the dose counts as the later one. */
export function listHistoryEntries(
  tests: readonly WaterTest[],
  doses: readonly DoseRecord[],
): HistoryEntry[] {
  const doseEntries = listActiveDoses(doses).map((dose): HistoryEntry => ({
    type: 'dose',
    id: dose.id,
    time: new Date(dose.addedAt),
    dose,
  }));
  const testEntries = tests.map((test): HistoryEntry => ({
    type: 'test',
    id: test.id,
    time: new Date(test.testedAt),
    test,
  }));
  return [...doseEntries, ...testEntries].sort(
    (first, second) => second.time.getTime() - first.time.getTime(),
  );
}

/** Returns the history entries with a heading before the first entry of each local month. */
export function buildTimeline(
  tests: readonly WaterTest[],
  doses: readonly DoseRecord[],
): TimelineItem[] {
  return listHistoryEntries(tests, doses).flatMap((entry, index, entries): TimelineItem[] => {
    const newerEntry = entries[index - 1];
    if (newerEntry && isSameMonth(newerEntry.time, entry.time)) return [entry];
    return [{ type: 'month', id: format(entry.time, 'yyyy-MM'), time: entry.time }, entry];
  });
}

/** Formats "January" or, in another year, "December 2026". */
export function formatMonth(time: Date, now: Date): string {
  return format(time, time.getFullYear() === now.getFullYear() ? 'MMMM' : 'MMMM yyyy');
}
