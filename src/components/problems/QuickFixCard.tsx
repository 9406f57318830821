import type { ReactElement } from 'react';
import { DoseWarnings } from '@/components/doses/DoseWarnings';
import { InstructionStepCard } from '@/components/doses/InstructionStepCard';
import { OfferCard } from '@/components/doses/OfferCard';
import { formatVolume } from '@/domain/format/units';
import type { InstructionStep } from '@/domain/types';
import { useTailoringContext } from '@/hooks/useActiveTub';
import { useRemedy } from './useRemedy';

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
      <OfferCard
        testID="quick-fix"
        caption={step.title}
        badgeLabel={`For ${formatVolume(tub.volumeLitres, units)}`}
        title={step.dose.product.name}
        dose={step.dose}
        units={units}
        instruction={step.body}
        onConfirm={onToggle}
      />
    </>
  );
}
