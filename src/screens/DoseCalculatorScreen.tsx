import { useState, type ReactElement } from 'react';
import { Calculator } from '@/components/calculator/Calculator';
import { ProductPicker } from '@/components/calculator/ProductPicker';
import { ChoiceGroup, Screen, StackHeader, type Choice } from '@/components/ui';
import {
  getInitialSelection,
  getSubject,
  listAdjustableParameters,
  type CalculatorSelection,
} from '@/domain/calculator/subjects';
import { isProductForSanitizer } from '@/domain/content/catalogue';
import { formatVolume } from '@/domain/format/units';
import { SHORT_PARAMETER_LABELS } from '@/domain/readings/parameters';
import { useUnits } from '@/hooks/useAccount';
import { useWaterState } from '@/hooks/useWaterState';
import type { ScreenProps } from '@/navigation/routes';

const MODE_CHOICES: Choice<CalculatorSelection['mode']>[] = [
  { value: 'reading', label: 'By reading' },
  { value: 'product', label: 'By product' },
];

export function DoseCalculatorScreen({ route }: ScreenProps<'DoseCalculator'>): ReactElement {
  const units = useUnits();
  const water = useWaterState();
  const { tub, content, currentTest } = water;
  const [selection, setSelection] = useState(() => getInitialSelection(route.params ?? {}, water));
  const subject = getSubject(selection, water);
  const formKey = [selection.mode, selection.parameter, selection.productId, currentTest?.id].join(
    '/',
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Dose calculator"
          subtitle={`${formatVolume(tub.volumeLitres, units)} · ${tub.name}`}
        />
      }
    >
      <ChoiceGroup
        label="Calculate"
        choices={MODE_CHOICES}
        value={selection.mode}
        onChange={(mode) => setSelection({ ...selection, mode })}
      />
      {subject.mode === 'reading' ? (
        <ChoiceGroup
          label="Reading"
          variant="chips"
          choices={listAdjustableParameters(tub.sanitizer).map((value) => ({
            value,
            label: SHORT_PARAMETER_LABELS[value],
          }))}
          value={subject.parameter}
          onChange={(parameter) => setSelection({ ...selection, parameter })}
        />
      ) : (
        <ProductPicker
          products={content.products.filter((product) =>
            isProductForSanitizer(product, tub.sanitizer),
          )}
          selectedProduct={subject.product}
          onSelect={(productId) => setSelection({ ...selection, productId })}
        />
      )}
      <Calculator key={formKey} subject={subject} />
    </Screen>
  );
}
