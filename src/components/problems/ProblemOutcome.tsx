import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { InstructionStepCard } from '@/components/doses/InstructionStepCard';
import {
  AccentCard,
  AccentCardHeader,
  AppText,
  Badge,
  Button,
  Footer,
  ListGroup,
  ListRow,
  Notice,
  ProgressRing,
  Screen,
  SectionCaption,
  StackHeader,
} from '@/components/ui';
import { GUIDE_IDS } from '@/domain/content/guideIds';
import { tailorText } from '@/domain/content/tailoring';
import { formatVolume } from '@/domain/format/units';
import { findPlanForTest } from '@/domain/plan/findSupersededPlans';
import type { OutcomeNode, ProblemGuide } from '@/domain/types';
import { useCurrentTest, useTailoringContext, useTubRecords } from '@/hooks/useActiveTub';
import { useRemedy } from './useRemedy';

interface ProblemOutcomeProps {
  problem: ProblemGuide;
  outcome: OutcomeNode;
}

export function ProblemOutcome({ problem, outcome }: ProblemOutcomeProps): ReactElement {
  const navigation = useNavigation();
  const context = useTailoringContext();
  const { tub, units } = context;
  const plan = findPlanForTest(useTubRecords('plans'), useCurrentTest()?.id);
  const items = useRemedy(outcome.steps);
  // A user who comes back continues after the last logged dose.
  const lastDoseIndex = items.findLastIndex(({ step }) => step.loggedDose);
  const currentItem = items.slice(lastDoseIndex + 1).find((item) => !item.isDone);
  const doneCount = items.filter((item) => item.isDone).length;
  // A dose from this remedy changes the water that the plan was calculated for.
  const isPlanCurrent = plan?.status === 'open' && lastDoseIndex === -1;
  const hasDose = items.some(({ step }) => step.dose);

  return (
    <Screen
      header={
        <StackHeader
          title={problem.title}
          subtitle={tub.name}
          trailing={<ProgressRing doneCount={doneCount} totalCount={items.length} />}
        />
      }
      footer={
        <Footer>
          <Button
            label="Done"
            variant={currentItem ? 'secondary' : 'primary'}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </Footer>
      }
    >
      <AccentCard testID="problem-outcome">
        <AccentCardHeader
          caption="The likely cause"
          badge={
            outcome.stayOut && (
              <Badge variant="onAccent" tone="red" icon="hand-left" label="Stay out for now" />
            )
          }
        />
        <AppText variant="display26" color="onAccent" role="heading">
          {tailorText(outcome.title, context)}
        </AppText>
        <AppText variant="bodyMedium" color="onAccent">
          {tailorText(outcome.explanation, context)}
        </AppText>
      </AccentCard>

      <SectionCaption>
        {hasDose ? `What to do · dosed for ${formatVolume(tub.volumeLitres, units)}` : 'What to do'}
      </SectionCaption>
      {items.map((item) => (
        <InstructionStepCard
          key={item.step.id}
          {...item}
          units={units}
          isCurrent={item === currentItem}
        />
      ))}
      {isPlanCurrent && (
        <ListGroup>
          <ListRow
            icon="flask-outline"
            title="Open your action plan"
            subtitle="It has the doses for your latest test"
            onPress={() => navigation.navigate('ActionPlan', { planId: plan.id })}
          />
        </ListGroup>
      )}

      <SectionCaption>If that doesn&apos;t fix it</SectionCaption>
      <ListGroup>
        <ListRow
          icon="repeat"
          title="When to drain"
          subtitle={tailorText(outcome.whenToDrain, context)}
          onPress={() => navigation.navigate('Guide', { guideId: GUIDE_IDS.drainAndRefill })}
        />
      </ListGroup>
      {problem.medicalNote && <Notice icon="medkit-outline" message={problem.medicalNote} />}
    </Screen>
  );
}
