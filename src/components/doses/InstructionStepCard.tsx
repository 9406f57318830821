import { useState, type ReactElement } from 'react';
import { AppText, TaskCard } from '@/components/ui';
import type { TailoredStep } from '@/domain/content/tailoring';
import type { DoseWarning } from '@/domain/doses/doseGuards';
import { formatDoseSummary } from '@/domain/doses/measure';
import type { Units } from '@/domain/types';
import { DoseWarnings } from './DoseWarnings';
import { StepLinks } from './StepLinks';

interface InstructionStepCardProps {
  step: TailoredStep;
  units: Units;
  isDone: boolean;
  /** The current step is outlined and starts expanded. */
  isCurrent: boolean;
  warnings: readonly DoseWarning[];
  /** Replaces the measure of the dose, such as "Added at 18:05". */
  statusText?: string;
  /** Omit while the step cannot be ticked. */
  onToggle?: () => void;
}

/** One step of a guide or of a problem's remedy. */
export function InstructionStepCard({
  step,
  units,
  isDone,
  isCurrent,
  warnings,
  statusText,
  onToggle,
}: InstructionStepCardProps): ReactElement {
  // A manual choice holds until the step becomes, or stops being, the current one.
  const [choice, setChoice] = useState({ isCurrent, isExpanded: isCurrent });
  const isExpanded = choice.isCurrent === isCurrent ? choice.isExpanded : isCurrent;
  const { dose } = step;
  const doseSummary =
    dose && (statusText ? `${dose.product.name} · ${statusText}` : formatDoseSummary(dose, units));

  return (
    <TaskCard
      testID={`step-${step.id}`}
      title={step.title}
      subtitle={doseSummary ?? (isExpanded ? undefined : step.summary)}
      isDone={isDone}
      onToggle={onToggle}
      dose={dose && { amount: dose.amount, unit: dose.product.doseUnit }}
      isSafety={step.isSafety && !dose}
      notice={!isDone && warnings.length > 0 && <DoseWarnings warnings={warnings} />}
      isCurrent={isCurrent}
      isExpanded={isExpanded}
      onToggleExpanded={() => setChoice({ isCurrent, isExpanded: !isExpanded })}
    >
      <AppText color="secondary">{step.body}</AppText>
      {dose && (
        <AppText variant="small" color={step.isSafety ? 'amber' : 'secondary'}>
          {dose.product.safety}
        </AppText>
      )}
      <StepLinks step={step} />
    </TaskCard>
  );
}
