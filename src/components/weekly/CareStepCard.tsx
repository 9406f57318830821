import { useState, type ReactElement } from 'react';
import { DoseWarnings } from '@/components/doses/DoseWarnings';
import { TextList } from '@/components/guides/TextList';
import { AppText, Notice, TaskCard } from '@/components/ui';
import type { DoseWarning } from '@/domain/doses/doseGuards';
import { formatDoseSummary } from '@/domain/doses/measure';
import type { Units } from '@/domain/types';
import type { WeeklyCareStep } from '@/domain/weekly/types';

interface CareStepCardProps {
  step: WeeklyCareStep;
  units: Units;
  warnings: readonly DoseWarning[];
  onToggle: () => void;
}

/** A step of the care system that adds a product. */
export function CareStepCard({ step, units, warnings, onToggle }: CareStepCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { dose, holds } = step;
  const notice =
    holds.length > 0 ? (
      <Notice
        tone="amber"
        icon="pause-circle"
        title="On hold"
        message={holds.map((hold) => hold.message).join(' ')}
      />
    ) : (
      warnings.length > 0 && <DoseWarnings warnings={warnings} />
    );
  return (
    <TaskCard
      testID={`task-${step.id}`}
      title={step.title}
      subtitle={dose ? formatDoseSummary(dose, units) : step.summary}
      isDone={step.completedAt !== undefined}
      onToggle={onToggle}
      dose={dose && { amount: dose.amount, unit: dose.product.doseUnit }}
      notice={notice}
      isExpanded={isExpanded}
      onToggleExpanded={() => setIsExpanded(!isExpanded)}
    >
      <AppText>{`${step.summary}.`}</AppText>
      <TextList isNumbered items={step.steps} />
      {dose && (
        <AppText variant="small" color="secondary">
          {dose.product.safety}
        </AppText>
      )}
    </TaskCard>
  );
}
