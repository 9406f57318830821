import type { ReactElement } from 'react';
import { ProblemOutcome } from '@/components/problems/ProblemOutcome';
import { ProblemQuestion } from '@/components/problems/ProblemQuestion';
import { Screen, StackHeader, StateView } from '@/components/ui';
import { findNode } from '@/domain/problems/problemTree';
import { useContent } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';

/** Each node is a stack entry, so that every way of going back returns to the previous question. */
export function ProblemScreen({ navigation, route }: ScreenProps<'Problem'>): ReactElement {
  const { problemId, nodeId } = route.params;
  const problem = useContent().problemGuides.find((candidate) => candidate.id === problemId);
  const node = problem && findNode(problem, nodeId);

  if (!problem || !node) {
    return (
      <Screen header={<StackHeader title="Fix a problem" />}>
        <StateView
          icon="help-buoy-outline"
          title="This advice has changed"
          message="Choose your problem again to get the latest steps."
          action={{ label: 'See all problems', onPress: () => navigation.popTo('Problems') }}
        />
      </Screen>
    );
  }
  return node.type === 'question' ? (
    <ProblemQuestion problem={problem} question={node} />
  ) : (
    <ProblemOutcome problem={problem} outcome={node} />
  );
}
