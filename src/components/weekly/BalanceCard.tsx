import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TextList } from '@/components/guides/TextList';
import { Button, TaskCard } from '@/components/ui';
import type { BalanceStatus } from '@/domain/weekly/balanceStatus';
import type { WeeklyCareStep } from '@/domain/weekly/types';

interface BalanceCardProps {
  step: WeeklyCareStep;
  /** Undefined when the water has not been tested this week. */
  status: BalanceStatus | undefined;
  onToggle: () => void;
}

function BalanceLink({ status }: Pick<BalanceCardProps, 'status'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={status ? 'Open your plan' : "Log this week's test"}
      variant="secondary"
      isCompact
      trailingIcon="arrow-forward"
      onPress={() =>
        status
          ? navigation.navigate('ActionPlan', { planId: status.planId })
          : navigation.navigate('NewTest')
      }
    />
  );
}

/** The step of the care system that tests the water. Its doses are logged in the plan. */
export function BalanceCard({ step, status, onToggle }: BalanceCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isDone = step.completedAt !== undefined;
  const needsAction = status ? status.hasPendingSteps : !isDone;
  const dose = status?.dose;
  return (
    <TaskCard
      testID={`task-${step.id}`}
      title={step.title}
      subtitle={status?.summary ?? step.summary}
      isDone={isDone}
      onToggle={onToggle}
      dose={dose && { amount: dose.amount, unit: dose.product.doseUnit }}
      notice={needsAction && <BalanceLink status={status} />}
      isExpanded={isExpanded}
      onToggleExpanded={() => setIsExpanded(!isExpanded)}
    >
      <TextList isNumbered items={step.steps} />
      {!needsAction && <BalanceLink status={status} />}
    </TaskCard>
  );
}
