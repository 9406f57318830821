import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDayAndTime } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/numbers';
import type { WaterTest } from '@/domain/types';

/** Formats "Today, 18:05", "Yesterday, 18:05" or "5 days ago". */
export function formatTestAge({ testedAt }: Pick<WaterTest, 'testedAt'>, now: Date): string {
  const dayCount = differenceInCalendarDays(now, new Date(testedAt));
  return dayCount < 2
    ? formatDayAndTime(new Date(testedAt), now)
    : `${formatCount(dayCount, 'day')} ago`;
}
