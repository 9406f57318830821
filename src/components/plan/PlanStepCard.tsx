import { useState, type ReactElement } from 'react';
import { AppText, Notice, TaskCard } from '@/components/ui';
import { formatEquivalents } from '@/domain/doses/measure';
import { formatDuration, formatTimeInSentence } from '@/domain/format/dates';
import { findStepDose, formatStepChange } from '@/domain/plan/describeStep';
import { formatStepTitle, isTickable } from '@/domain/plan/planProgress';
import type { PlanStep } from '@/domain/types';
import { useContent, useUnits } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useRuntime';

interface PlanStepCardProps {
  step: PlanStep;
  /** All steps of the plan. */
  steps: readonly PlanStep[];
  /** Omit for a read-only card. */
  onToggle?: () => void;
}

export function PlanStepCard({ step, steps, onToggle }: PlanStepCardProps): ReactElement {
  const dose = findStepDose(step, useContent());
  const units = useUnits();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isTickable(step))
    return <Notice tone="accent" title={step.title} message={step.instruction} />;

  const { amount, unit, doneAt } = step;
  const effectText = [formatStepChange(step), `wait ${formatDuration(step.waitMinutes)}`]
    .filter(Boolean)
    .join(' · ');
  const pendingText = [dose && formatEquivalents(dose, units), effectText]
    .filter(Boolean)
    .join('\n');
  const doneText =
    doneAt && `${amount ? 'Added' : 'Done'} at ${formatTimeInSentence(new Date(doneAt), now)}`;

  return (
    <TaskCard
      testID={`plan-step-${step.order}`}
      title={formatStepTitle(step, steps)}
      subtitle={doneText ?? pendingText}
      isDone={step.done}
      onToggle={onToggle}
      dose={amount && unit ? { amount, unit } : undefined}
      isExpanded={isExpanded}
      onToggleExpanded={() => setIsExpanded(!isExpanded)}
    >
      <AppText color="secondary">{step.instruction}</AppText>
      {dose && (
        <AppText variant="small" color="secondary">
          {dose.product.safety}
        </AppText>
      )}
    </TaskCard>
  );
}
