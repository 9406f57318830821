import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Illustration } from '@/components/illustrations';
import { AppText, Card, Column, Screen, StackHeader } from '@/components/ui';
import { tailorText } from '@/domain/content/tailoring';
import { formatTimeInSentence } from '@/domain/format/dates';
import { formatReading } from '@/domain/format/numbers';
import { findNode } from '@/domain/problems/problemTree';
import { suggestAnswer, type AnswerSuggestion } from '@/domain/problems/suggestAnswer';
import { PARAMETER_LABELS } from '@/domain/readings/parameters';
import type { ProblemGuide, QuestionNode } from '@/domain/types';
import { useTailoringContext } from '@/hooks/useActiveTub';
import { useWaterState } from '@/hooks/useWaterState';
import { SPACING } from '@/theme/metrics';
import { AnswerCard } from './AnswerCard';
import { QuickFixCard } from './QuickFixCard';

/** Leaves room for the answers on a short screen. */
const ILLUSTRATION_HEIGHT_RATIO = 0.16;

interface ProblemQuestionProps {
  problem: ProblemGuide;
  question: QuestionNode;
}

function formatSuggestion({ reading, testedAt }: AnswerSuggestion, now: Date): string {
  const { parameter, value, level } = reading;
  const time = formatTimeInSentence(new Date(testedAt), now);
  return `Suggested: ${PARAMETER_LABELS[parameter]} was ${level} (${formatReading(parameter, value)}) at ${time}`;
}

export function ProblemQuestion({ problem, question }: ProblemQuestionProps): ReactElement {
  const navigation = useNavigation();
  const context = useTailoringContext();
  const water = useWaterState();
  const illustrationHeight = useWindowDimensions().height * ILLUSTRATION_HEIGHT_RATIO;
  const suggestion = suggestAnswer(question, water);
  const openingStep = question === findNode(problem) ? problem.openingStep : undefined;

  return (
    <Screen header={<StackHeader title={problem.title} subtitle={context.tub.name} />}>
      {openingStep ? (
        <QuickFixCard openingStep={openingStep} />
      ) : (
        <Card style={styles.illustration}>
          <Illustration name={problem.illustration} height={illustrationHeight} />
        </Card>
      )}
      <Column gap="sm" style={styles.question}>
        <AppText variant="display26" role="heading">
          {tailorText(question.text, context)}
        </AppText>
        {question.help && <AppText color="secondary">{tailorText(question.help, context)}</AppText>}
      </Column>
      {question.answers.map(({ label, nodeId }, index) => (
        <AnswerCard
          key={label}
          label={tailorText(label, context)}
          suggestionText={
            suggestion?.answerIndex === index ? formatSuggestion(suggestion, water.now) : undefined
          }
          onPress={() => navigation.navigate('Problem', { problemId: problem.id, nodeId })}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  question: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
