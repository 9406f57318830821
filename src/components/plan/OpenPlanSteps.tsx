import { Fragment, useState, type ReactElement } from 'react';
import { DoseWarnings } from '@/components/doses/DoseWarnings';
import { Button, ListGroup, ListRow, Notice } from '@/components/ui';
import { formatTimeInSentence } from '@/domain/format/dates';
import { findStepDose } from '@/domain/plan/describeStep';
import { isTickable, isUrgentStep } from '@/domain/plan/planProgress';
import { estimateRetestTime, isHeldByWait } from '@/domain/plan/runningWait';
import type { PlanStep } from '@/domain/types';
import { useContent, useUnits } from '@/hooks/useAccount';
import type { PlanDetails } from '@/hooks/usePlanDetails';
import { useNow } from '@/hooks/useRuntime';
import { CurrentStepCard } from './CurrentStepCard';
import { PlanStepCard } from './PlanStepCard';
import { RetestPromptCard } from './RetestPromptCard';
import { usePlanStepToggle } from './usePlanStepToggle';
import { WaitCard } from './WaitCard';

interface OpenPlanStepsProps {
  details: PlanDetails;
  onRetest: () => void;
  /** Called when a card appears above the steps, so that the screen can scroll to it. */
  onStepTicked: () => void;
}

export function OpenPlanSteps({
  details,
  onRetest,
  onStepTicked,
}: OpenPlanStepsProps): ReactElement {
  const { steps, remainingSteps, outdatedReason, wait } = details;
  const content = useContent();
  const units = useUnits();
  const now = useNow();
  const { canToggleStep, listStepWarnings, toggleStep } = usePlanStepToggle(details);
  const [isUrgentStepFirst, setIsUrgentStepFirst] = useState(false);

  const urgentStep = outdatedReason ? undefined : remainingSteps.find(isUrgentStep);
  const nextStep = (isUrgentStepFirst && urgentStep) || remainingSteps[0];
  const isHeld = wait !== undefined && isHeldByWait(nextStep, wait);
  const currentStep = isHeld || outdatedReason ? undefined : nextStep;
  const retestStep = steps.find((step) => step.kind === 'retest');

  async function handleToggle(step: PlanStep): Promise<void> {
    if (await toggleStep(step)) onStepTicked();
  }

  function renderStep(step: PlanStep): ReactElement {
    if (step !== currentStep)
      return (
        <PlanStepCard
          key={step.id}
          step={step}
          steps={steps}
          onToggle={canToggleStep(step) ? () => handleToggle(step) : undefined}
        />
      );
    const warnings = listStepWarnings(step);
    const dose = findStepDose(step, content);
    return (
      <Fragment key={step.id}>
        {warnings.length > 0 && <DoseWarnings warnings={warnings} />}
        <CurrentStepCard
          step={step}
          steps={steps}
          dose={dose}
          units={units}
          onConfirm={() => handleToggle(step)}
        />
        {dose && <Notice isPlain icon="hand-left-outline" message={dose.product.safety} />}
      </Fragment>
    );
  }

  const listedSteps = steps.filter((step) => step !== retestStep);
  const orderedSteps =
    isUrgentStepFirst && urgentStep
      ? [urgentStep, ...listedSteps.filter((step) => step !== urgentStep)]
      : listedSteps;

  return (
    <>
      {urgentStep && (
        <Notice
          tone="red"
          title="Stay out of the water"
          message="There is too little sanitizer to kill germs."
        >
          {urgentStep !== nextStep && !wait && (
            <Button
              variant="link"
              label="Add sanitizer first"
              trailingIcon="arrow-forward"
              onPress={() => setIsUrgentStepFirst(true)}
            />
          )}
        </Notice>
      )}
      {outdatedReason && wait && (
        <>
          <Notice tone="amber" title="Retest before the next dose" message={outdatedReason} />
          <WaitCard wait={wait} hasNextStep={false} />
        </>
      )}
      {outdatedReason && !wait && (
        <RetestPromptCard
          title="Retest before the next dose"
          message={outdatedReason}
          onRetest={onRetest}
        />
      )}
      {!outdatedReason && isHeld && <WaitCard wait={wait} hasNextStep={nextStep !== undefined} />}
      {!wait && !nextStep && (
        <RetestPromptCard
          title={steps.some(isTickable) ? 'Every step is done' : 'Nothing to add for now'}
          message="Test again before anyone gets in."
          onRetest={onRetest}
        />
      )}
      {orderedSteps.map(renderStep)}
      {!outdatedReason && (wait || nextStep) && (
        <ListGroup>
          <ListRow
            icon="flask"
            title="Retest after"
            subtitle={`Around ${formatTimeInSentence(estimateRetestTime(remainingSteps, wait, now), now)}, before anyone gets in.${retestStep ? ' Your next plan carries on from there.' : ''}`}
            onPress={onRetest}
          />
        </ListGroup>
      )}
      <Notice
        isPlain
        icon="shield-checkmark-outline"
        message="One product at a time, never mixed, with nobody in the tub. Keep the cover open and children away. No jets? Run the filter pump with the bubbles off."
      />
    </>
  );
}
