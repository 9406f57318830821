import type { Catalogue } from '@/domain/content/catalogue';
import { deriveId } from '@/domain/deriveId';
import { findOutdatedReason } from '@/domain/plan/findOutdatedReason';
import { formatStepTitle, listPlanSteps, listRemainingSteps } from '@/domain/plan/planProgress';
import type { Settings } from '@/domain/types';
import { getVerdict } from '@/domain/verdict/getVerdict';
import { findAnnouncedWaitEnd } from './findAnnouncedWaitEnd';
import type { LocalNotification, TubHistory } from './types';

type NotificationDraft = Omit<LocalNotification, 'id'>;
type ReminderSettings = Pick<Settings, 'remindersOn' | 'reminderDay' | 'reminderTime'>;

function buildWeeklyReminder(settings: ReminderSettings): NotificationDraft {
  return {
    title: 'Time for your weekly tub care',
    body: "Test the water, then tick off this week's plan.",
    target: { screen: 'Weekly' },
    trigger: { type: 'weekly', day: settings.reminderDay, time: settings.reminderTime },
  };
}

/** Returns the title of the open plan's next step, unless the plan is outdated by `time`. */
function findNextStepTitle(
  { tub, tests, plans, steps, doses }: TubHistory,
  content: Catalogue,
  time: Date,
): string | undefined {
  const openPlan = plans.find((plan) => plan.status === 'open');
  const test = tests.find(({ id }) => id === openPlan?.testId);
  const planSteps = listPlanSteps(steps, openPlan?.id);
  const [nextStep] = listRemainingSteps(planSteps);
  if (!test || !nextStep) return undefined;
  const input = { test, planSteps, tub, content, doseRecords: doses, now: time };
  return findOutdatedReason(input) ? undefined : formatStepTitle(nextStep, planSteps);
}

function describeNextAction(history: TubHistory, content: Catalogue, waitEnd: Date): string {
  const { tub, tests, doses } = history;
  const { cause } = getVerdict({ tub, tests, doseRecords: doses, content, now: waitEnd });
  if (cause === 'lineCleaner') return 'Drain and refill before anyone gets in.';
  const nextStepTitle = findNextStepTitle(history, content, waitEnd);
  return nextStepTitle ? `Next step: ${nextStepTitle}` : 'Retest the water before anyone gets in.';
}

function buildWaitNotification(
  history: TubHistory,
  content: Catalogue,
  now: Date,
): NotificationDraft | undefined {
  const waitEnd = findAnnouncedWaitEnd(history, content, now);
  if (!waitEnd) return undefined;
  return {
    title: `${history.tub.name}: the wait is over`,
    body: describeNextAction(history, content, waitEnd),
    target: { screen: 'Home', tubId: history.tub.id },
    trigger: { type: 'date', date: waitEnd },
  };
}

interface NotificationInput {
  settings: ReminderSettings | undefined;
  tubHistories: readonly TubHistory[];
  content: Catalogue | undefined;
  now: Date;
}

/**
 * Returns every notification that should be scheduled. An id derives from all other fields, so
 * comparing ids is enough to find what changed.
 */
export function listNotifications({
  settings,
  tubHistories,
  content,
  now,
}: NotificationInput): LocalNotification[] {
  const hasReminder = settings?.remindersOn && tubHistories.length > 0;
  const drafts = [
    hasReminder ? buildWeeklyReminder(settings) : undefined,
    ...tubHistories.map((history) => content && buildWaitNotification(history, content, now)),
  ];
  return drafts
    .filter((draft) => draft !== undefined)
    .map((draft) => ({ ...draft, id: deriveId('notification', JSON.stringify(draft)) }));
}
