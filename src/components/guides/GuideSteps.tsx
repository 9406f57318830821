import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { InstructionStepCard } from '@/components/doses/InstructionStepCard';
import { Illustration } from '@/components/illustrations';
import { Button, Card, ProgressRing, Row, Screen } from '@/components/ui';
import type { TailoringContext } from '@/domain/content/tailoring';
import { formatTimeInSentence } from '@/domain/format/dates';
import type { GuideRun, RunStep } from '@/domain/guides/guideRun';
import type { Guide } from '@/domain/types';
import { useNow } from '@/hooks/useRuntime';
import { PAGE_MARGIN, SPACING } from '@/theme/metrics';
import { GuideFooter } from './GuideFooter';
import { GuideHeader } from './GuideHeader';
import { SupplyList } from './SupplyList';
import { useGuideSteps } from './useGuideSteps';
import { useScrollToStep } from './useScrollToStep';

/** Below this height, scaled by the text size, a pinned illustration would crowd out the step. */
const MIN_HEIGHT_TO_PIN = 720;

interface GuideStepsProps {
  guide: Guide;
  run: GuideRun;
  context: TailoringContext;
  onFinish: () => void;
}

function describeStatus({ doneAt, isSkipped, isLocked }: RunStep, now: Date): string | undefined {
  if (doneAt) return `added at ${formatTimeInSentence(new Date(doneAt), now)}`;
  if (isLocked) return 'never add it after draining';
  return isSkipped ? 'skipped' : undefined;
}

/** A guide in progress. */
export function GuideSteps({ guide, run, context, onFinish }: GuideStepsProps): ReactElement {
  const { steps, currentStep, doneCount } = run;
  const { listStepWarnings, toggleStep, skipDose, restartGuide } = useGuideSteps(guide, run);
  const { height, fontScale } = useWindowDimensions();
  const now = useNow();
  const isPinned = height / fontScale >= MIN_HEIGHT_TO_PIN;
  // A tall screen also has room for the step before the current one.
  const topStep =
    currentStep && steps[Math.max(steps.indexOf(currentStep) - (isPinned ? 1 : 0), 0)];
  const { scrollRef, contentRef, stepRef } = useScrollToStep(topStep?.id);
  const illustration = (
    <Card style={[styles.illustration, isPinned && styles.pinned]}>
      <Illustration
        name={(currentStep ?? steps.at(-1))?.illustration ?? guide.illustration}
        height={136}
      />
    </Card>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <GuideHeader
            guide={guide}
            tub={context.tub}
            trailing={<ProgressRing doneCount={doneCount} totalCount={steps.length} />}
          />
          {isPinned && illustration}
        </>
      }
      footer={
        <GuideFooter
          run={run}
          now={now}
          onStepDone={toggleStep}
          onSkip={skipDose}
          onFinish={onFinish}
        />
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.steps}>
        {!isPinned && illustration}
        {steps.map((step) => (
          <View key={step.id} ref={step === topStep ? stepRef : undefined} collapsable={false}>
            <InstructionStepCard
              step={step}
              units={context.units}
              isDone={step.doneAt !== undefined}
              isCurrent={step === currentStep}
              statusText={describeStatus(step, now)}
              warnings={listStepWarnings(step)}
              onToggle={step.isLocked ? undefined : () => toggleStep(step)}
            />
          </View>
        ))}
      </View>
      <Row wrap gap="xl" justify="center">
        <Button label="Start over" variant="link" icon="refresh" onPress={restartGuide} />
        {currentStep && (
          <Button label="Finish early" variant="link" icon="checkmark-done" onPress={onFinish} />
        )}
      </Row>
      <SupplyList guide={guide} context={context} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: SPACING.sm },
  pinned: { marginHorizontal: PAGE_MARGIN, marginBottom: SPACING.sm },
  steps: { gap: SPACING.sm },
});
