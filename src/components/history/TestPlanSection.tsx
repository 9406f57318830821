import type { ReactElement } from 'react';
import { ClosedPlanSteps } from '@/components/plan/ClosedPlanSteps';
import { PlanStepCard } from '@/components/plan/PlanStepCard';
import { Button, Notice, Row, SectionCaption } from '@/components/ui';
import { getPlanDisplayStatus } from '@/domain/history/labels';
import type { PlanDetails } from '@/hooks/usePlanDetails';
import { PlanStatusBadge } from './PlanStatusBadge';

interface TestPlanSectionProps {
  details: PlanDetails;
  onOpenPlan: () => void;
}

function PlanContent({ details }: { details: PlanDetails }): ReactElement {
  const { plan, steps, outdatedReason } = details;
  if (plan.outcome !== 'needsBalancing') {
    return <Notice tone="green" message="Everything that you tested was in its ideal range." />;
  }
  if (plan.status !== 'open') return <ClosedPlanSteps details={details} />;
  return (
    <>
      {outdatedReason && <Notice tone="amber" message={outdatedReason} />}
      {steps.map((step) => (
        <PlanStepCard key={step.id} step={step} steps={steps} />
      ))}
    </>
  );
}

/** The read-only plan of a test. */
export function TestPlanSection({ details, onOpenPlan }: TestPlanSectionProps): ReactElement {
  const status = getPlanDisplayStatus(details.plan);
  return (
    <>
      <Row align="flex-end" justify="space-between">
        <SectionCaption>Action plan</SectionCaption>
        <PlanStatusBadge status={status} />
      </Row>
      <PlanContent details={details} />
      <Button
        label={status === 'open' ? 'Continue the plan' : 'View the plan'}
        variant={status === 'open' ? 'primary' : 'secondary'}
        onPress={onOpenPlan}
      />
    </>
  );
}
