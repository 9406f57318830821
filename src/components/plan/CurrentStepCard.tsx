import type { ReactElement } from 'react';
import { DoseFigure } from '@/components/doses/DoseFigure';
import {
  AccentCard,
  AccentCardHeader,
  AppText,
  Badge,
  Button,
  Column,
  Quantity,
} from '@/components/ui';
import type { Dose } from '@/domain/doses/doseAmount';
import { formatDuration } from '@/domain/format/dates';
import { formatNumber } from '@/domain/format/numbers';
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
  const tickableSteps = steps.filter(isTickable);
  const change = formatStepChange(step);
  const isDose = step.amount !== undefined;
  return (
    <AccentCard testID={`plan-step-${step.order}`}>
      <AccentCardHeader
        caption={`Step ${tickableSteps.indexOf(step) + 1} of ${tickableSteps.length}`}
        badge={change && <Badge label={change} variant="onAccent" />}
      />
      <Column>
        <AppText variant={isDose ? 'display22' : 'display26'} color="onAccent" role="heading">
          {formatStepTitle(step, steps)}
        </AppText>
        {dose && <DoseFigure dose={dose} units={units} />}
        {!dose && step.amount !== undefined && (
          <Quantity
            value={formatNumber(step.amount)}
            unit={step.unit}
            size="display64"
            color="onAccent"
          />
        )}
      </Column>
      <AppText variant="bodyMedium" color="onAccent">
        {isDose
          ? `${step.instruction} Then wait ${formatDuration(step.waitMinutes)}.`
          : step.instruction}
      </AppText>
      <Button
        variant="onAccent"
        icon="checkmark"
        label={isDose ? "I've added it" : "I've done this"}
        onPress={onConfirm}
      />
    </AccentCard>
  );
}
