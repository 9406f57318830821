import { useState } from 'react';
import type { DoseWarning } from '@/domain/doses/doseGuards';
import { formatTimeInSentence } from '@/domain/format/dates';
import { buildRemedySteps, getRemedyDoseId, type RemedyStep } from '@/domain/problems/remedySteps';
import type { InstructionStep } from '@/domain/types';
import { useAccount, useUnits } from '@/hooks/useAccount';
import { useConfirmDose } from '@/hooks/useConfirmDose';
import { useWaterState } from '@/hooks/useWaterState';
import { awaitSave } from '@/services/feedback/toast';
import { withdrawDose } from '@/stores/actions/doseActions';

interface RemedyItem {
  step: RemedyStep;
  isDone: boolean;
  /** "Added at 18:05", once the dose of the step is logged. */
  statusText?: string;
  warnings: DoseWarning[];
  /** Undefined while the step requires a test. */
  onToggle?: () => void;
}

/** A step with a dose is done while that dose is in the log. Other ticks last for the visit. */
export function useRemedy(steps: readonly InstructionStep[]): RemedyItem[] {
  const account = useAccount();
  const units = useUnits();
  const water = useWaterState();
  const { listWarnings, confirmDose } = useConfirmDose();
  const [isTickedById, setIsTickedById] = useState<Record<string, boolean>>({});

  async function toggleStep({ id, dose, loggedDose, waitMinutes }: RemedyStep): Promise<void> {
    if (loggedDose) {
      await awaitSave(withdrawDose(account, loggedDose));
    } else if (dose) {
      const doseId = getRemedyDoseId(dose.product, water);
      await confirmDose({ ...dose, id: doseId, source: 'problem', waitMinutes });
    } else {
      setIsTickedById((previous) => ({ ...previous, [id]: !previous[id] }));
    }
  }

  return buildRemedySteps(steps, water, units).map((step) => {
    const { id, dose, loggedDose, requiresTest } = step;
    return {
      step,
      isDone: dose ? loggedDose !== undefined : isTickedById[id] === true,
      statusText:
        loggedDose && `Added at ${formatTimeInSentence(new Date(loggedDose.addedAt), water.now)}`,
      warnings: dose && !loggedDose ? listWarnings(dose.product) : [],
      onToggle: requiresTest ? undefined : () => toggleStep(step),
    };
  });
}
