import type { ReactElement } from 'react';
import { Button, Footer } from '@/components/ui';
import { getWaitEnd } from '@/domain/doses/doseLog';
import { formatTimeInSentence } from '@/domain/format/dates';
import type { GuideRun, RunStep } from '@/domain/guides/guideRun';

interface GuideFooterProps {
  run: GuideRun;
  now: Date;
  onStepDone: (step: RunStep) => void;
  onSkip: (step: RunStep) => void;
  onFinish: () => void;
}

/** Describes the wait of the step before the current one, while it lasts. */
function describeWait({ steps, currentStep }: GuideRun, now: Date): string | undefined {
  const previousStep = currentStep && steps[steps.indexOf(currentStep) - 1];
  if (!previousStep?.dose || !previousStep.loggedDose) return undefined;
  const waitEnd = getWaitEnd(previousStep.loggedDose);
  if (waitEnd <= now) return undefined;
  return `First let ${previousStep.dose.product.name} work until ${formatTimeInSentence(waitEnd, now)}`;
}

export function GuideFooter({
  run,
  now,
  onStepDone,
  onSkip,
  onFinish,
}: GuideFooterProps): ReactElement {
  const step = run.currentStep;
  if (!step) {
    return (
      <Footer>
        <Button label="Finish the guide" icon="checkmark" onPress={onFinish} />
      </Footer>
    );
  }
  return (
    <Footer hint={describeWait(run, now)}>
      <Button label={step.dose ? "I've added it" : 'Next step'} onPress={() => onStepDone(step)} />
      {step.dose && <Button label="Skip this step" variant="link" onPress={() => onSkip(step)} />}
    </Footer>
  );
}
