import type { ReactElement } from 'react';
import { DoseFigure } from '@/components/doses/DoseFigure';
import { DoseWarnings } from '@/components/doses/DoseWarnings';
import { InstructionStepCard } from '@/components/doses/InstructionStepCard';
import { AccentCard, AppText, Badge, Button, Column, Row } from '@/components/ui';
import { formatVolume } from '@/domain/format/units';
import type { InstructionStep } from '@/domain/types';
import { useTailoringContext } from '@/hooks/useActiveTub';
import { useRemedy } from '@/hooks/useRemedy';

/** The step that a problem offers before its first question. It collapses to a row once done. */
export function QuickFixCard({
  openingStep,
}: {
  openingStep: InstructionStep;
}): ReactElement | null {
  const { tub, units } = useTailoringContext();
  const [item] = useRemedy([openingStep]);
  if (!item) return null;

  const { step, isDone, warnings, onToggle } = item;
  if (isDone || !step.dose || !onToggle) {
    return <InstructionStepCard {...item} units={units} isCurrent={false} />;
  }
  return (
    <>
      {warnings.length > 0 && <DoseWarnings warnings={warnings} />}
      <AccentCard testID="quick-fix">
        <Row justify="space-between" wrap>
          <AppText variant="overline" color="onAccentSecondary">
            {step.title}
          </AppText>
          <Badge variant="onAccent" label={`For ${formatVolume(tub.volumeLitres, units)}`} />
        </Row>
        <Column>
          <AppText variant="display22" color="onAccent" role="heading">
            {step.dose.product.name}
          </AppText>
          <DoseFigure dose={step.dose} units={units} />
        </Column>
        <AppText variant="bodyMedium" color="onAccent">
          {step.body}
        </AppText>
        <Button variant="onAccent" icon="checkmark" label="I've added it" onPress={onToggle} />
      </AccentCard>
    </>
  );
}
