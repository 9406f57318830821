import type { DoseWarning } from '@/domain/doses/doseGuards';
import { findStepDose } from '@/domain/plan/describeStep';
import { isForOtherSanitizer } from '@/domain/plan/findOutdatedReason';
import { getPlanDoseId, isUrgentStep, listSplitSteps } from '@/domain/plan/planProgress';
import type { PlanStep } from '@/domain/types';
import { useAccount, useContent } from '@/hooks/useAccount';
import { useActiveTub } from '@/hooks/useActiveTub';
import { useConfirmDose } from '@/hooks/useConfirmDose';
import type { PlanDetails } from '@/hooks/usePlanDetails';
import { awaitSave } from '@/services/feedback/toast';
import { createTickEdit, tickStep, untickStep } from '@/stores/actions/planActions';

interface PlanStepToggle {
  listStepWarnings: (step: PlanStep) => DoseWarning[];
  /** False for an unticked step of the sanitizer that the tub no longer uses. */
  canToggleStep: (step: PlanStep) => boolean;
  /** Resolves to true when the step was ticked. */
  toggleStep: (step: PlanStep) => Promise<boolean>;
}

export function usePlanStepToggle({
  steps,
  remainingSteps,
  outdatedReason,
  wait,
}: PlanDetails): PlanStepToggle {
  const account = useAccount();
  const content = useContent();
  const tub = useActiveTub();
  const { listWarnings, confirmDose } = useConfirmDose();

  function listSplitDoseIds(step: PlanStep): string[] {
    return listSplitSteps(step, steps).map(({ id }) => getPlanDoseId(id));
  }

  function listPlanWarnings(step: PlanStep): string[] {
    if (outdatedReason) return [`${outdatedReason} Retest first.`];
    // The dose guards cover the wait of a dose.
    if (wait && !wait.dose) return ['Your last step has not had its full time yet.'];
    const [nextStep] = remainingSteps;
    const isInOrder = !nextStep || nextStep.productId === step.productId || isUrgentStep(step);
    return isInOrder
      ? []
      : [`"${nextStep.title}" comes first. Each step works best after the one before it.`];
  }

  return {
    canToggleStep: (step) => step.done || !isForOtherSanitizer(step, tub, content),
    listStepWarnings(step) {
      const dose = findStepDose(step, content);
      return dose ? listWarnings(dose.product, listSplitDoseIds(step)) : [];
    },
    async toggleStep(step) {
      if (step.done) {
        await awaitSave(untickStep(account, step));
        return false;
      }
      const dose = findStepDose(step, content);
      if (!dose) return awaitSave(tickStep(account, step));
      return confirmDose(
        { id: getPlanDoseId(step.id), ...dose, source: 'plan', waitMinutes: step.waitMinutes },
        {
          splitDoseIds: listSplitDoseIds(step),
          extraWarnings: listPlanWarnings(step),
          buildRelatedEdits: () => [createTickEdit(step, account.getNow())],
        },
      );
    },
  };
}
