import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  ChoiceGroup,
  Column,
  FieldError,
  NumericField,
  Row,
  SectionCaption,
  type Choice,
} from '@/components/ui';
import { VOLUME_UNIT_LABELS } from '@/domain/format/units';
import { changeVolumeUnits, createVolumeInput, parseVolumeInput } from '@/domain/tubs/volumeInput';
import type { Units } from '@/domain/types';
import { SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import type { TubFormControl } from './useTubForm';
import { VolumeEstimatorSheet } from './VolumeEstimatorSheet';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: VOLUME_UNIT_LABELS.metric, accessibilityLabel: 'Litres' },
  { value: 'imperial', label: VOLUME_UNIT_LABELS.imperial, accessibilityLabel: 'US gallons' },
];

export function VolumeField({ control }: { control: TubFormControl }): ReactElement {
  const [isEstimatorVisible, setIsEstimatorVisible] = useState(false);
  const {
    field: { ref, value: volume, onChange, onBlur },
    fieldState: { error, isTouched },
  } = useController({ control, name: 'volume' });
  // Choosing the unit before typing validates an empty field, which is no mistake yet.
  const errorMessage = isTouched || volume.text !== '' ? error?.message : undefined;

  function applyEstimate(litres: number): void {
    onChange(createVolumeInput(litres, volume.units));
    setIsEstimatorVisible(false);
  }

  return (
    <>
      <SectionCaption>Water volume</SectionCaption>
      <Card style={styles.card}>
        <Column gap="xs">
          <NumericField
            ref={ref}
            label="Water volume"
            size="large"
            placeholder="0"
            maxFontSizeMultiplier={1}
            style={styles.input}
            frameStyle={styles.frame}
            value={volume.text}
            tone={errorMessage ? 'red' : undefined}
            onChangeText={(text) => onChange(parseVolumeInput(text, volume.units))}
            onBlur={onBlur}
            trailing={
              <ChoiceGroup
                label="Volume unit"
                variant="inline"
                choices={UNIT_CHOICES}
                value={volume.units}
                onChange={(units) => onChange(changeVolumeUnits(volume, units))}
              />
            }
          />
          <FieldError message={errorMessage} />
          <Row justify="space-between">
            <Column fill>
              <AppText variant="small" color="secondary">
                See the manual or label
              </AppText>
            </Column>
            <Button
              label="Help me estimate"
              variant="link"
              onPress={() => setIsEstimatorVisible(true)}
              style={styles.link}
            />
          </Row>
        </Column>
      </Card>
      {/* Keyed by units, so that centimetres are never read as inches. */}
      <VolumeEstimatorSheet
        key={volume.units}
        units={volume.units}
        isVisible={isEstimatorVisible}
        onClose={() => setIsEstimatorVisible(false)}
        onApply={applyEstimate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  // Sized so that "4,800" fits beside the unit choice on a 320-point screen.
  input: { fontFamily: FONTS.display, fontSize: 38 },
  frame: { paddingRight: SPACING.sm },
  link: { maxWidth: '60%' },
});
