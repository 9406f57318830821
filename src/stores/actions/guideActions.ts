import type { TailoringContext } from '@/domain/content/tailoring';
import { buildGuideRun, listCompletedTasks, type GuideProgress } from '@/domain/guides/guideRun';
import { calculateRefillTime } from '@/domain/guides/refillTime';
import type { Content, Guide } from '@/domain/types';
import type { Account } from '@/stores/account';
import type { DeviceState } from '@/stores/deviceStore';
import { selectTubRecords } from '@/stores/selectors';
import { completeTasks } from './weeklyActions';

interface GuideKey {
  tubId: string;
  guideId: string;
}

function formatGuideKey({ tubId, guideId }: GuideKey): string {
  return `${tubId}/${guideId}`;
}

export function selectGuideProgress(state: DeviceState, key: GuideKey): GuideProgress | undefined {
  return state.guideProgress[formatGuideKey(key)];
}

function saveProgress(
  account: Account,
  key: GuideKey,
  buildProgress: (progress: GuideProgress | undefined) => GuideProgress | undefined,
): Promise<void> {
  return account.deviceStore.saveState((state) => ({
    guideProgress: {
      ...state.guideProgress,
      [formatGuideKey(key)]: buildProgress(selectGuideProgress(state, key)),
    },
  }));
}

export function startGuide(account: Account, key: GuideKey): Promise<void> {
  return saveProgress(account, key, () => ({
    runId: account.createId(),
    startedAt: account.getNow().toISOString(),
    doneAtByStepId: {},
    skippedStepIds: [],
  }));
}

/** The doses of the run stay in the log. */
export function clearGuideProgress(account: Account, key: GuideKey): Promise<void> {
  return saveProgress(account, key, () => undefined);
}

export function setStepDone(
  account: Account,
  key: GuideKey,
  stepId: string,
  isDone: boolean,
): Promise<void> {
  const doneAt = isDone ? account.getNow().toISOString() : undefined;
  return saveProgress(
    account,
    key,
    (progress) =>
      progress && { ...progress, doneAtByStepId: { ...progress.doneAtByStepId, [stepId]: doneAt } },
  );
}

export function skipStep(account: Account, key: GuideKey, stepId: string): Promise<void> {
  return saveProgress(
    account,
    key,
    (progress) => progress && { ...progress, skippedStepIds: [...progress.skippedStepIds, stepId] },
  );
}

/** Ticks the guide's tasks, resets its date and ends its run. The guide need not have a run. */
export async function finishGuide(
  account: Account,
  guide: Guide,
  context: TailoringContext & { content: Content },
): Promise<void> {
  const { tub, content } = context;
  const key = { tubId: tub.id, guideId: guide.id };
  const { tests, doses } = selectTubRecords(account.recordStore.getState(), tub.id);
  const progress = selectGuideProgress(account.deviceStore.getState(), key);
  const run = progress && buildGuideRun(guide, progress, doses, context);
  const now = account.getNow();

  await completeTasks(account, {
    tub,
    tasks: listCompletedTasks(guide, run?.steps ?? [], content.careTasks),
    resetsDate: guide.resetsDate,
    time:
      guide.resetsDate === 'fillDate'
        ? calculateRefillTime({ run, tests, doseRecords: doses, content, now })
        : now,
  });
  await clearGuideProgress(account, key);
}
