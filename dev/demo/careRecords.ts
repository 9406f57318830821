import { addHours } from 'date-fns/addHours';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { getProduct } from '@/domain/content/catalogue';
import { matchesCondition } from '@/domain/content/tailoring';
import { calculateAmount } from '@/domain/doses/doseAmount';
import type { Content, DoseRecord, TaskCompletion, Tub } from '@/domain/types';
import { getCompletionId, getWeeklyDoseId } from '@/domain/weekly/completions';
import { getWeekStart } from '@/domain/weekly/weeks';
import type { DrawNumber } from './random';

/** Care is done on Monday mornings, so the current week has some on any later day. */
const CARE_START_HOUR = 8;
const SKIP_PROBABILITY = 0.1;
const WEEKS_PER_MONTH = 4;
/** The monthly tasks were last done this many weeks ago, so none is due. */
const MONTHLY_WEEK_OFFSET = 2;
const CURRENT_WEEK_DONE_IDS = ['balance', 'protect', 'rinse-filters'];

interface CareOptions {
  tub: Tub;
  content: Content;
  refillTimes: readonly Date[];
  endTime: Date;
  drawNumber: DrawNumber;
}

export function buildCompletionAt(tub: Tub, taskId: string, time: Date): TaskCompletion {
  const key = { tubId: tub.id, taskId, weekStart: getWeekStart(time) };
  const completedAt = time.toISOString();
  return { ...key, id: getCompletionId(key), completedAt, updatedAt: completedAt };
}

function listTaskIds({ tub, content }: CareOptions, frequency: string): string[] {
  return content.careTasks
    .filter((task) => task.frequency === frequency && matchesCondition(tub, task.condition))
    .map((task) => task.id);
}

function listDoneIds(options: CareOptions, weeksAgo: number): string[] {
  if (weeksAgo === 0) return CURRENT_WEEK_DONE_IDS;
  const weeklyIds = [
    ...options.content.careSteps.map((step) => step.id),
    ...listTaskIds(options, 'weekly'),
  ];
  const isMonthlyWeek = weeksAgo % WEEKS_PER_MONTH === MONTHLY_WEEK_OFFSET;
  return [
    ...weeklyIds.filter(() => options.drawNumber(0, 1) > SKIP_PROBABILITY),
    ...(isMonthlyWeek ? listTaskIds(options, 'monthly') : []),
  ];
}

/** Returns the completions from the creation of the tub to `endTime`, oldest week first. */
export function buildCompletions(options: CareOptions): TaskCompletion[] {
  const { tub, refillTimes, endTime } = options;
  const startTime = new Date(tub.createdAt);
  const mondays = eachWeekOfInterval({ start: startTime, end: endTime }, { weekStartsOn: 1 });
  const routineWork = mondays.flatMap((monday, weekIndex) =>
    listDoneIds(options, mondays.length - 1 - weekIndex).map((taskId, taskIndex) => ({
      taskId,
      time: addHours(monday, CARE_START_HOUR + taskIndex / 2),
    })),
  );
  const refillWork = refillTimes.flatMap((time) =>
    listTaskIds(options, 'quarterly').map((taskId) => ({ taskId, time })),
  );
  return [...routineWork, ...refillWork]
    .filter(({ time }) => time > startTime && addHours(time, 1) < endTime)
    .map(({ taskId, time }) => buildCompletionAt(tub, taskId, time));
}

/** Returns the dose that each completed care step logged. */
export function buildCareDoses(
  tub: Tub,
  content: Content,
  completions: readonly TaskCompletion[],
): DoseRecord[] {
  return completions.flatMap((completion) => {
    const productId = content.careSteps.find((step) => step.id === completion.taskId)?.productId;
    if (!productId) return [];
    const product = getProduct(content, productId);
    return {
      id: getWeeklyDoseId(completion),
      tubId: tub.id,
      productId,
      amount: calculateAmount(product, tub),
      unit: product.doseUnit,
      source: 'weekly',
      waitMinutes: product.waitMinutes,
      addedAt: completion.updatedAt,
      updatedAt: completion.updatedAt,
    };
  });
}
