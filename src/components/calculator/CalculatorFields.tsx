import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Card, Notice } from '@/components/ui';
import {
  isLoweringAlkalinity,
  parseCalculatorForm,
  type CalculatorForm,
} from '@/domain/calculator/calculatorForm';
import { describePrefill } from '@/domain/calculator/describePrefill';
import { isLoweringProduct } from '@/domain/calculator/subjects';
import type { AdjustableParameter, CalculatorSubject } from '@/domain/calculator/types';
import { getRange } from '@/domain/content/catalogue';
import { formatIdealRange } from '@/domain/format/numbers';
import { SHORT_PARAMETER_LABELS } from '@/domain/readings/parameters';
import { useWaterState } from '@/hooks/useWaterState';
import { CalculatorField } from './CalculatorField';

interface CalculatorFieldsProps {
  control: Control<CalculatorForm>;
  subject: CalculatorSubject;
  parameter: AdjustableParameter;
}

export function CalculatorFields({
  control,
  subject,
  parameter,
}: CalculatorFieldsProps): ReactElement {
  const water = useWaterState();
  const isPhRequired = useWatch({
    control,
    compute: (form) => isLoweringAlkalinity(subject, parseCalculatorForm(form)),
  });
  const range = getRange(water.content, parameter);
  const idealHint = `Ideal ${formatIdealRange(range)}`;
  const prefill = describePrefill(parameter, water);

  return (
    <Card>
      <CalculatorField
        control={control}
        name="currentValue"
        label={`${SHORT_PARAMETER_LABELS[parameter]} now`}
        hint="From a fresh test"
        range={range}
      />
      {subject.mode === 'reading' ? (
        <CalculatorField
          control={control}
          name="targetValue"
          label="Target"
          hint={idealHint}
          range={range}
        />
      ) : (
        <CalculatorField
          control={control}
          name="change"
          label={isLoweringProduct(subject.product) ? 'Lower it by' : 'Raise it by'}
          hint={idealHint}
          range={range}
        />
      )}
      {isPhRequired && (
        <CalculatorField
          control={control}
          name="ph"
          label="pH now"
          hint="Acid lowers it too"
          range={getRange(water.content, 'ph')}
        />
      )}
      {prefill && (
        <Notice
          isPlain
          tone={prefill.isOutdated ? 'amber' : 'neutral'}
          icon={prefill.isOutdated ? 'warning' : 'time-outline'}
          message={prefill.message}
        />
      )}
    </Card>
  );
}
