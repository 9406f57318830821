import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, Column, FieldError, Row, SectionCaption } from '@/components/ui';
import {
  parseResetCode,
  RESET_CODE_LENGTH,
  type ResetConfirmValues,
} from '@/domain/account/authForms';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const CELL_INDEXES = Array.from({ length: RESET_CODE_LENGTH }, (_, index) => index);

interface ResetCodeFieldProps {
  control: Control<ResetConfirmValues>;
  onComplete: () => void;
}

/** One invisible input covers the cells, so that paste and autofill work as in any field. */
export function ResetCodeField({ control, onComplete }: ResetCodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value: code, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const activeIndex = Math.min(code.length, RESET_CODE_LENGTH - 1);

  function changeCode(text: string): void {
    const nextCode = parseResetCode(text);
    onChange(nextCode);
    if (nextCode.length === RESET_CODE_LENGTH && nextCode !== code) onComplete();
  }

  return (
    <Column gap="sm">
      <SectionCaption>Code</SectionCaption>
      <View>
        <Row aria-hidden>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error && styles.invalidCell,
                isFocused && index === activeIndex && styles.activeCell,
              ]}
            >
              <AppText variant="display26">{code[index]}</AppText>
            </View>
          ))}
        </Row>
        {/* No `maxLength`: it would truncate a pasted "123 456" before the space is removed. */}
        <TextInput
          ref={ref}
          aria-label="Code"
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectTextOnFocus={code.length === RESET_CODE_LENGTH}
          style={styles.input}
        />
      </View>
      <FieldError message={error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  activeCell: { borderColor: theme.tones.accent.mark },
  invalidCell: { borderColor: theme.tones.red.mark },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
