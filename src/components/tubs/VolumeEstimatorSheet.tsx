import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ChoiceGroup,
  Column,
  FieldError,
  NumericField,
  Row,
  Sheet,
  type Choice,
} from '@/components/ui';
import { formatVolume } from '@/domain/format/units';
import {
  estimateVolume,
  findEstimateError,
  getDimensionLabel,
  LENGTH_UNIT_LABELS,
  LENGTH_UNIT_NAMES,
  listDimensions,
  type Measurements,
  type TubShape,
} from '@/domain/tubs/estimateVolume';
import { isVolumeAccepted } from '@/domain/tubs/volumeInput';
import type { Units } from '@/domain/types';
import { SPACING } from '@/theme/metrics';
import { TubDiagram } from './TubDiagram';

const SHAPE_CHOICES: Choice<TubShape>[] = [
  { value: 'rectangular', label: 'Rectangular' },
  { value: 'round', label: 'Round' },
];

const EMPTY_MEASUREMENTS: Measurements = { shape: 'rectangular', length: '', width: '', depth: '' };

interface VolumeEstimatorSheetProps {
  units: Units;
  isVisible: boolean;
  onClose: () => void;
  onApply: (litres: number) => void;
}

export function VolumeEstimatorSheet({
  units,
  isVisible,
  onClose,
  onApply,
}: VolumeEstimatorSheetProps): ReactElement {
  const [measurements, setMeasurements] = useState(EMPTY_MEASUREMENTS);
  const { shape } = measurements;
  const litres = estimateVolume(measurements, units);

  return (
    <Sheet title="Estimate the volume" isVisible={isVisible} onClose={onClose}>
      <ChoiceGroup
        label="Shape"
        choices={SHAPE_CHOICES}
        value={shape}
        onChange={(nextShape) => setMeasurements({ ...measurements, shape: nextShape })}
      />
      <TubDiagram shape={shape} />
      <AppText variant="small" color="secondary">
        Measure inside the tub, at the waterline, in {LENGTH_UNIT_NAMES[units]}. For the average
        depth, go halfway between the depth over a seat and the depth at the deepest part.
      </AppText>
      <Row align="flex-end">
        {listDimensions(shape).map((dimension) => (
          <Column key={dimension} fill gap="xs">
            <AppText variant="smallStrong" maxFontSizeMultiplier={1.3}>
              {getDimensionLabel(dimension, shape)} ({LENGTH_UNIT_LABELS[units]})
            </AppText>
            <NumericField
              label={getDimensionLabel(dimension, shape)}
              value={measurements[dimension]}
              onChangeText={(text) => setMeasurements({ ...measurements, [dimension]: text })}
              frameStyle={styles.field}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={findEstimateError(measurements, units)} />
      <Row justify="space-between" aria-live="polite">
        <Column fill>
          <AppText color="secondary">
            {Number.isNaN(litres) ? 'Enter each measurement' : 'Your tub holds about'}
          </AppText>
        </Column>
        <AppText variant="display26">
          {Number.isNaN(litres) ? '–' : formatVolume(litres, units)}
        </AppText>
      </Row>
      <Button
        label="Use this volume"
        isDisabled={!isVolumeAccepted(litres)}
        onPress={() => onApply(litres)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.sm } });
