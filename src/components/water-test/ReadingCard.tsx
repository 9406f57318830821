import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '@/components/readings/StatusBadge';
import { AppText, Card, Column, FieldError, NumericField, Row } from '@/components/ui';
import { formatReading } from '@/domain/format/numbers';
import { isLoneSeparator, parseNumberInput } from '@/domain/format/parseNumberInput';
import type { AssessedReading } from '@/domain/readings/assessReading';
import {
  parseAcceptedReading,
  READING_FIELD_LABELS,
  type ReadingField,
  type WaterTestForm,
} from '@/domain/readings/waterTestForm';
import type { ParameterRange } from '@/domain/types';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { SPACING } from '@/theme/metrics';
import { SWATCH_COLORS } from '@/theme/swatchColors';
import { SwatchRow } from './SwatchRow';

interface ReadingCardProps {
  control: Control<WaterTestForm>;
  field: ReadingField;
  range: ParameterRange;
  hint: string;
  previousValue: number | undefined;
  assessValue: (value: number) => AssessedReading | undefined;
}

export function ReadingCard({
  control,
  field: name,
  range,
  hint,
  previousValue,
  assessValue,
}: ReadingCardProps): ReactElement {
  const rules = name === 'freeChlorine' ? { deps: 'totalChlorine' as const } : undefined;
  const {
    field: { value: text, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);

  const isNarrow = useIsNarrow();

  const label = READING_FIELD_LABELS[name];
  const value = parseAcceptedReading(text, range);
  const error = isFocused && isLoneSeparator(text) ? undefined : fieldState.error?.message;
  const reading = value === undefined || error ? undefined : assessValue(value);
  const hintText =
    previousValue === undefined || reading
      ? hint
      : `${hint} · last ${formatReading(range.parameter, previousValue)}`;

  function showParsedValue(): void {
    setIsFocused(false);
    if (value !== undefined) onChange(formatReading(range.parameter, value));
  }

  return (
    <Card testID={`reading-${name}`} style={styles.card}>
      <Row>
        <Column fill>
          <AppText variant="bodyStrong">{label}</AppText>
          {/* In a narrow layout the status replaces the hint, so that the swatches never move. */}
          {reading && isNarrow ? (
            <StatusBadge reading={reading} variant="plain" />
          ) : (
            <AppText variant="small" color="secondary">
              {hintText}
            </AppText>
          )}
        </Column>
        {reading && !isNarrow && <StatusBadge reading={reading} />}
        <NumericField
          label={label}
          unit={range.unit}
          returnKeyType="next"
          value={text}
          tone={error ? 'red' : reading?.status}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={showParsedValue}
          frameStyle={styles.field}
        />
      </Row>
      <FieldError message={error} />
      <SwatchRow
        label={label}
        values={range.swatchValues}
        colors={SWATCH_COLORS[name]}
        selectedValue={parseNumberInput(text)}
        onSelect={(selected) => onChange(String(selected ?? ''))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2, paddingTop: SPACING.md },
  field: { width: 122 },
});
