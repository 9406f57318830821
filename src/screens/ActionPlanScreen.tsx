import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { BalancedSummary } from '@/components/plan/BalancedSummary';
import { ClosedPlanSteps } from '@/components/plan/ClosedPlanSteps';
import { OpenPlanSteps } from '@/components/plan/OpenPlanSteps';
import { PlanFooter } from '@/components/plan/PlanFooter';
import { ProgressRing, Screen, StackHeader, StateView } from '@/components/ui';
import { formatDayAndTime, formatDuration } from '@/domain/format/dates';
import { isTickable, sumWaitMinutes } from '@/domain/plan/planProgress';
import { useContent } from '@/hooks/useAccount';
import { useActiveTub } from '@/hooks/useActiveTub';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePlanDetails } from '@/hooks/usePlanDetails';
import { useNow } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';

export function ActionPlanScreen({ navigation, route }: ScreenProps<'ActionPlan'>): ReactElement {
  const details = usePlanDetails(route.params.planId);
  const tub = useActiveTub();
  const content = useContent();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  if (!details) {
    return (
      <Screen header={<StackHeader title="Action plan" />}>
        <StateView
          icon="document-outline"
          title="This plan is gone"
          message="Its test was deleted."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const { plan, test, steps } = details;
  const tickableSteps = steps.filter(isTickable);
  const hasSteps = plan.outcome === 'needsBalancing';
  const testedText = formatDayAndTime(new Date(test.testedAt), now);
  const openRetest = (): void => navigation.replace('NewTest');

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader
          title="Action plan"
          subtitle={
            tickableSteps.length > 0 && !isNarrow
              ? `${testedText} · takes ${formatDuration(sumWaitMinutes(tickableSteps))}`
              : testedText
          }
          trailing={
            tickableSteps.length > 0 && (
              <ProgressRing
                doneCount={tickableSteps.filter((step) => step.done).length}
                totalCount={tickableSteps.length}
              />
            )
          }
        />
      }
      footer={<PlanFooter details={details} onRetest={openRetest} onClose={navigation.goBack} />}
    >
      {!hasSteps && (
        <BalancedSummary plan={plan} test={test} sanitizer={tub.sanitizer} content={content} />
      )}
      {hasSteps && plan.status === 'open' && (
        <OpenPlanSteps
          details={details}
          onRetest={openRetest}
          onStepTicked={() => scrollRef.current?.scrollTo({ y: 0 })}
        />
      )}
      {hasSteps && plan.status !== 'open' && <ClosedPlanSteps details={details} />}
    </Screen>
  );
}
