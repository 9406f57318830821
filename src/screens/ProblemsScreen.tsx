import type { ReactElement } from 'react';
import { ProblemGrid } from '@/components/problems/ProblemGrid';
import { Screen, SectionCaption, StackHeader } from '@/components/ui';
import { useActiveTub } from '@/hooks/useActiveTub';

export function ProblemsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Fix a problem" subtitle={useActiveTub().name} />}>
      <SectionCaption>What have you noticed?</SectionCaption>
      <ProblemGrid />
    </Screen>
  );
}
