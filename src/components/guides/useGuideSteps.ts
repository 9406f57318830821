import type { DoseWarning } from '@/domain/doses/doseGuards';
import { getGuideDoseId, type GuideRun, type RunStep } from '@/domain/guides/guideRun';
import { findNewWaterTime } from '@/domain/guides/refillTime';
import type { Guide } from '@/domain/types';
import { useAccount, useContent } from '@/hooks/useAccount';
import { useActiveTub, useTubRecords } from '@/hooks/useActiveTub';
import { useConfirm } from '@/hooks/useConfirm';
import { useConfirmDose } from '@/hooks/useConfirmDose';
import { useNow } from '@/hooks/useRuntime';
import { awaitSave } from '@/services/feedback/toast';
import { withdrawDose } from '@/stores/actions/doseActions';
import { clearGuideProgress, setStepDone, skipStep } from '@/stores/actions/guideActions';

interface GuideSteps {
  listStepWarnings: (step: RunStep) => DoseWarning[];
  toggleStep: (step: RunStep) => Promise<boolean>;
  skipDose: (step: RunStep) => Promise<boolean>;
  restartGuide: () => Promise<void>;
}

export function useGuideSteps(guide: Guide, run: GuideRun): GuideSteps {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const key = { tubId: useActiveTub().id, guideId: guide.id };
  const newWaterTime = findNewWaterTime({
    run,
    tests: useTubRecords('tests'),
    doseRecords: useTubRecords('doses'),
    content: useContent(),
    now: useNow(),
  });
  const { listWarnings, confirmDose } = useConfirmDose(newWaterTime);

  function toggleStep({ id, dose, doneAt, loggedDose, waitMinutes }: RunStep): Promise<boolean> {
    if (!dose) return awaitSave(setStepDone(account, key, id, !doneAt));
    if (loggedDose) return awaitSave(withdrawDose(account, loggedDose));
    return confirmDose({
      ...dose,
      id: getGuideDoseId(run.runId, id),
      source: 'guide',
      waitMinutes,
    });
  }

  async function restartGuide(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Start this guide again?',
      message: 'Your ticks are cleared. Anything that you added stays in History.',
      confirmLabel: 'Clear my ticks',
      isDestructive: true,
    });
    if (isConfirmed) await awaitSave(clearGuideProgress(account, key));
  }

  return {
    // Until the old water has gone, its doses say nothing about a later step of the guide.
    listStepWarnings: (step) =>
      step.dose && step.id === run.currentStep?.id ? listWarnings(step.dose.product) : [],
    toggleStep,
    skipDose: (step) => awaitSave(skipStep(account, key, step.id)),
    restartGuide,
  };
}
