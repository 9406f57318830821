import type { ReactElement } from 'react';
import { Notice, SectionCaption } from '@/components/ui';
import type { DoseWarning } from '@/domain/doses/doseGuards';
import { formatVolume } from '@/domain/format/units';
import { getBalanceStatus } from '@/domain/weekly/balanceStatus';
import type { WeeklyCareStep } from '@/domain/weekly/types';
import { useCurrentTest, useTailoringContext, useTubRecords } from '@/hooks/useActiveTub';
import { useConfirm } from '@/hooks/useConfirm';
import { useConfirmDose } from '@/hooks/useConfirmDose';
import { useNow } from '@/hooks/useRuntime';
import { BalanceCard } from './BalanceCard';
import { CareStepCard } from './CareStepCard';

interface CareSystemSectionProps {
  steps: readonly WeeklyCareStep[];
  onToggle: (step: WeeklyCareStep) => void;
}

export function CareSystemSection({ steps, onToggle }: CareSystemSectionProps): ReactElement {
  const { tub, units, content } = useTailoringContext();
  const requestConfirmation = useConfirm();
  const { listWarnings } = useConfirmDose();
  const balanceStatus = getBalanceStatus({
    tub,
    content,
    currentTest: useCurrentTest(),
    plans: useTubRecords('plans'),
    planSteps: useTubRecords('steps'),
    doseRecords: useTubRecords('doses'),
    now: useNow(),
  });
  const nextDoseStep = steps.find(
    (step) => step.dose && !step.completedAt && step.holds.length === 0,
  );

  function listStepWarnings(step: WeeklyCareStep): DoseWarning[] {
    if (!step.dose || step.completedAt) return [];
    // A wait applies to every remaining dose, so only the next one shows it.
    return listWarnings(step.dose.product).filter(
      (warning) => warning.code !== 'waitInProgress' || step === nextDoseStep,
    );
  }

  async function toggleBalance(step: WeeklyCareStep): Promise<void> {
    if (!step.completedAt && balanceStatus?.hasPendingSteps) {
      const isConfirmed = await requestConfirmation({
        title: 'Your plan has steps left',
        message: 'This tick does not log any dose. Open your plan to log each one as you add it.',
        confirmLabel: 'Tick it anyway',
        cancelLabel: 'Not now',
      });
      if (!isConfirmed) return;
    }
    onToggle(step);
  }

  return (
    <>
      <SectionCaption>{`Care system · dosed for ${formatVolume(tub.volumeLitres, units)}`}</SectionCaption>
      {steps.map((step) =>
        step.productId ? (
          <CareStepCard
            key={step.id}
            step={step}
            units={units}
            warnings={listStepWarnings(step)}
            onToggle={() => onToggle(step)}
          />
        ) : (
          <BalanceCard
            key={step.id}
            step={step}
            status={balanceStatus}
            onToggle={() => toggleBalance(step)}
          />
        ),
      )}
      {steps.some((step) => step.holds.length > 0) && (
        <Notice
          isPlain
          message="A step on hold is left out of this week's count until the hold ends."
        />
      )}
    </>
  );
}
