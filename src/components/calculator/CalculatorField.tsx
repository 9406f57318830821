import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '@/components/readings/StatusBadge';
import { AppText, Column, FieldError, NumericField, Row } from '@/components/ui';
import type { CalculatorForm } from '@/domain/calculator/calculatorForm';
import { formatReading } from '@/domain/format/numbers';
import { isLoneSeparator, parseNumberInput } from '@/domain/format/parseNumberInput';
import { assessValue } from '@/domain/readings/assessReading';
import { parseAcceptedReading } from '@/domain/readings/waterTestForm';
import type { ParameterRange } from '@/domain/types';

interface CalculatorFieldProps {
  control: Control<CalculatorForm>;
  name: keyof CalculatorForm;
  label: string;
  hint: string;
  range: ParameterRange;
}

/** A labelled number. A reading shows its live status in place of the hint. */
export function CalculatorField({
  control,
  name,
  label,
  hint,
  range,
}: CalculatorFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const isMeasured = name === 'currentValue' || name === 'ph';
  const value = isMeasured ? parseAcceptedReading(field.value, range) : undefined;
  const reading = value === undefined ? undefined : assessValue(value, range);
  const error = isFocused && isLoneSeparator(field.value) ? undefined : fieldState.error?.message;

  function formatOnBlur(): void {
    setIsFocused(false);
    const parsedValue = parseNumberInput(field.value);
    if (parsedValue !== undefined && !Number.isNaN(parsedValue)) {
      field.onChange(formatReading(range.parameter, parsedValue));
    }
  }

  return (
    <Column gap="xs">
      <Row gap="md">
        <Column fill>
          <AppText variant="bodyStrong">{label}</AppText>
          {reading ? (
            <StatusBadge reading={reading} variant="plain" />
          ) : (
            <AppText variant="small" color="secondary">
              {hint}
            </AppText>
          )}
        </Column>
        <NumericField
          label={label}
          unit={range.unit}
          returnKeyType={name === 'currentValue' ? 'next' : 'done'}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={formatOnBlur}
          tone={error ? 'red' : reading?.status}
          frameStyle={styles.frame}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { width: 132 } });
