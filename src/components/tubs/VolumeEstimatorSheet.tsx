import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  AppText,
  Button,
  ChoiceGroup,
  Column,
  LiveRegion,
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
import { useIsNarrow } from '@/hooks/useIsNarrow';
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
  const errorMessage = findEstimateError(measurements, units);
  const isAccepted = isVolumeAccepted(litres);
  const advice = errorMessage ?? 'Enter each measurement to see the volume.';
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isNarrow = useIsNarrow();

  return (
    <Sheet title="Estimate volume" isVisible={isVisible} onClose={onClose}>
      <ChoiceGroup
        label="Shape"
        choices={SHAPE_CHOICES}
        value={shape}
        onChange={(nextShape) => setMeasurements({ ...measurements, shape: nextShape })}
      />
      {/* With the keyboard open, this help would push the fields out of view. */}
      {!isKeyboardVisible && <TubDiagram shape={shape} />}
      {!(isKeyboardVisible && isNarrow) && (
        <AppText variant="small" color="secondary">
          Measure inside the tub, at the waterline, in {LENGTH_UNIT_NAMES[units]}. For the average
          depth, go halfway between the depth over a seat and the depth at the deepest part.
        </AppText>
      )}
      <Row align="flex-end">
        {listDimensions(shape).map((dimension) => (
          <Column key={dimension} fill gap="xs">
            <AppText variant="smallStrong" maxFontSizeMultiplier={1.3}>
              {getDimensionLabel(dimension, shape)} ({LENGTH_UNIT_LABELS[units]})
            </AppText>
            <NumericField
              label={getDimensionLabel(dimension, shape)}
              returnKeyType={dimension === 'depth' ? 'done' : 'next'}
              value={measurements[dimension]}
              onChangeText={(text) => setMeasurements({ ...measurements, [dimension]: text })}
              frameStyle={styles.field}
            />
          </Column>
        ))}
      </Row>
      <LiveRegion
        announcement={isAccepted ? formatVolume(litres, units) : advice}
        justify="center"
        style={styles.result}
      >
        {isAccepted ? (
          <Row justify="space-between">
            <AppText color="secondary" style={styles.resultText}>
              Your tub holds about
            </AppText>
            <AppText variant="display26">{formatVolume(litres, units)}</AppText>
          </Row>
        ) : (
          <AppText variant="small" color={errorMessage ? 'amber' : 'secondary'}>
            {advice}
          </AppText>
        )}
      </LiveRegion>
      <Button label="Use this volume" isDisabled={!isAccepted} onPress={() => onApply(litres)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.sm },
  // Fits two lines, so that the fields stay in position while the result changes.
  result: { minHeight: 36 },
  resultText: { flexShrink: 1 },
});
