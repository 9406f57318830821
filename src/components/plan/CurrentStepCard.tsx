import type { ReactElement } from 'react';
import { OfferCard } from '@/components/doses/OfferCard';
import type { Dose } from '@/domain/doses/doseAmount';
import { formatDuration } from '@/domain/format/dates';
import { formatAmount } from '@/domain/format/units';
import { formatStepChange } from '@/domain/plan/describeStep';
import { formatStepTitle, isTickable } from '@/domain/plan/planProgress';
import type { PlanStep, Units } from '@/domain/types';

interface CurrentStepCardProps {
  step: PlanStep;
  steps: readonly PlanStep[];
  dose: Dose | undefined;
  units: Units;
  onConfirm: () => void;
}

export function CurrentStepCard({
  step,
  steps,
  dose,
  units,
  onConfirm,
}: CurrentStepCardProps): ReactElement {
  const { amount, unit, instruction } = step;
  const tickableSteps = steps.filter(isTickable);
  const title = formatStepTitle(step, steps);
  // A stored amount still shows after its product has left the catalogue.
  const amountText = !dose && amount && unit ? `: ${formatAmount(amount, unit, units)}` : '';
  return (
    <OfferCard
      testID={`plan-step-${step.order}`}
      caption={`Step ${tickableSteps.indexOf(step) + 1} of ${tickableSteps.length}`}
      badgeLabel={formatStepChange(step)}
      title={title + amountText}
      dose={dose}
      units={units}
      instruction={
        amount ? `${instruction} Then wait ${formatDuration(step.waitMinutes)}.` : instruction
      }
      onConfirm={onConfirm}
    />
  );
}
