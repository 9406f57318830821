import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Quantity, Row } from '@/components/ui';
import type { Dose } from '@/domain/doses/doseAmount';
import { countMeasures, formatEquivalents } from '@/domain/doses/measure';
import { formatNumber } from '@/domain/format/numbers';
import type { Units } from '@/domain/types';
import { MeasureSpoons } from './MeasureSpoons';

interface DoseFigureProps {
  dose: Dose;
  units: Units;
}

/** The large amount of an AccentCard, with its spoon measure. */
export function DoseFigure({ dose, units }: DoseFigureProps): ReactElement {
  const spoonCount = dose.product.measureName === 'teaspoon' ? countMeasures(dose) : undefined;
  return (
    <Row align="flex-end" justify="space-between" testID="dose-figure">
      <Quantity
        value={formatNumber(dose.amount)}
        unit={dose.product.doseUnit}
        size="display64"
        color="onAccent"
      />
      <Column fill gap="xs" align="flex-end" style={styles.measure}>
        {spoonCount !== undefined && <MeasureSpoons count={spoonCount} />}
        <AppText variant="smallStrong" color="onAccent" align="right">
          {formatEquivalents(dose, units)}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ measure: { paddingBottom: 10 } });
