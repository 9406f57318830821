import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Illustration } from '@/components/illustrations';
import { AccentCard, AppText, LiveRegion, StateView } from '@/components/ui';
import { calculateResult } from '@/domain/calculator/calculateResult';
import type { CalculatorForm } from '@/domain/calculator/calculatorForm';
import type { CalculatorSubject } from '@/domain/calculator/types';
import { useWaterState } from '@/hooks/useWaterState';
import { CalculatedDose } from './CalculatedDose';

interface LiveResultProps {
  control: Control<CalculatorForm>;
  subject: CalculatorSubject;
}

/** Recalculates on every keystroke. */
export function LiveResult({ control, subject }: LiveResultProps): ReactElement {
  const result = calculateResult(subject, useWatch({ control }), useWaterState());

  switch (result.type) {
    case 'dose':
      return <CalculatedDose result={result} />;
    case 'advice':
      return (
        <AccentCard testID="calculator-result">
          <LiveRegion announcement={result.title}>
            <AppText variant="display26" color="onAccent" role="heading">
              {result.title}
            </AppText>
          </LiveRegion>
          <AppText variant="bodyMedium" color="onAccent">
            {result.message}
          </AppText>
        </AccentCard>
      );
    case 'incomplete':
      return (
        <StateView
          title={result.title}
          message={result.message}
          illustration={<Illustration name="spoon" height={120} />}
        />
      );
  }
}
