import type { ReactElement } from 'react';
import { Button, Footer } from '@/components/ui';
import { formatCount } from '@/domain/format/numbers';
import { useAccount } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import type { PlanDetails } from '@/hooks/usePlanDetails';
import { useServices } from '@/hooks/useRuntime';
import { awaitSave } from '@/services/feedback/toast';
import { completePlan } from '@/stores/actions/planActions';

interface PlanFooterProps {
  details: PlanDetails;
  onRetest: () => void;
  onClose: () => void;
}

export function PlanFooter({
  details: { plan, remainingSteps },
  onRetest,
  onClose,
}: PlanFooterProps): ReactElement {
  const account = useAccount();
  const { haptics } = useServices();
  const requestConfirmation = useConfirm();

  async function markComplete(): Promise<void> {
    const isConfirmed =
      remainingSteps.length === 0 ||
      (await requestConfirmation({
        title: `Finish with ${formatCount(remainingSteps.length, 'step')} left?`,
        message:
          "Steps that you haven't ticked won't be logged as doses, and the plan can't be reopened.",
        confirmLabel: 'Finish anyway',
        cancelLabel: 'Keep going',
      }));
    if (isConfirmed && (await awaitSave(completePlan(account, plan)))) haptics.playSuccess();
  }

  if (plan.status === 'open') {
    return (
      <Footer>
        <Button label="Mark plan complete" variant="secondary" onPress={markComplete} />
      </Footer>
    );
  }
  const needsRetest = plan.status === 'completed' && plan.outcome !== 'balanced';
  return (
    <Footer>
      {needsRetest && <Button label="Log a new test" variant="secondary" onPress={onRetest} />}
      <Button label="Done" onPress={onClose} />
    </Footer>
  );
}
