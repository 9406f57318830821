import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { PlanDetails } from '@/hooks/usePlanDetails';
import { PlanStepCard } from './PlanStepCard';

/** A completed or superseded plan, read-only. */
export function ClosedPlanSteps({
  details: { plan, steps },
}: {
  details: PlanDetails;
}): ReactElement {
  return (
    <>
      {plan.status === 'completed' ? (
        <Notice
          tone="green"
          title="Plan completed"
          message="Test again to check the result before anyone gets in."
        />
      ) : (
        <Notice
          icon="archive-outline"
          title="Superseded"
          message="A newer test or a refill replaced this plan. Don't add these doses."
        />
      )}
      {steps
        .filter((step) => step.kind !== 'retest')
        .map((step) => (
          <PlanStepCard key={step.id} step={step} steps={steps} />
        ))}
    </>
  );
}
