import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Column } from '@/components/ui';
import type { InstructionStep } from '@/domain/types';

interface StepLinksProps {
  step: Pick<InstructionStep, 'guideId' | 'problemId' | 'opensNewTest'>;
}

export function StepLinks({ step }: StepLinksProps): ReactElement | null {
  const navigation = useNavigation();
  const { guideId, problemId, opensNewTest } = step;
  if (!guideId && !problemId && !opensNewTest) return null;
  const linkProps = {
    variant: 'secondary',
    isCompact: true,
    trailingIcon: 'arrow-forward',
  } as const;
  return (
    <Column gap="sm" align="flex-start">
      {opensNewTest && (
        <Button {...linkProps} label="Log a test" onPress={() => navigation.navigate('NewTest')} />
      )}
      {guideId && (
        <Button
          {...linkProps}
          label="Open the guide"
          onPress={() => navigation.navigate('Guide', { guideId })}
        />
      )}
      {problemId && (
        <Button
          {...linkProps}
          label="Solve that problem"
          onPress={() => navigation.navigate('Problem', { problemId })}
        />
      )}
    </Column>
  );
}
