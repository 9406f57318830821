import type { ReactElement } from 'react';
import { DoseFigure } from '@/components/doses/DoseFigure';
import { AccentCard, AccentCardHeader, AppText, Badge, Button } from '@/components/ui';
import { calculateAmount } from '@/domain/doses/doseAmount';
import { describeDosedWater, describeEffect } from '@/domain/products/describeProduct';
import type { Product, Tub, Units } from '@/domain/types';

interface ProductDoseCardProps {
  product: Product;
  tub: Tub;
  units: Units;
  onOpenCalculator: () => void;
}

export function ProductDoseCard({
  product,
  tub,
  units,
  onOpenCalculator,
}: ProductDoseCardProps): ReactElement {
  const dose = { product, amount: calculateAmount(product, tub) };
  const effect = describeEffect(dose, tub);
  return (
    <AccentCard testID="product-dose">
      <AccentCardHeader
        caption="Your dose"
        badge={<Badge variant="onAccent" label={describeDosedWater(product, tub, units)} />}
      />
      <DoseFigure dose={dose} units={units} />
      {effect && (
        <AppText variant="bodyMedium" color="onAccent">
          {`${effect} How much you need depends on your test.`}
        </AppText>
      )}
      <Button
        variant="onAccent"
        icon="calculator-outline"
        label="Open the calculator"
        onPress={onOpenCalculator}
      />
    </AccentCard>
  );
}
