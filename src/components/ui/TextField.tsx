import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { FieldError } from './FieldError';
import { InputFrame, type InputFrameProps } from './InputFrame';
import { Column } from './Layout';
import { SectionCaption } from './SectionCaption';

export interface TextFieldProps extends Omit<InputFrameProps, 'tone'> {
  error?: string;
}

export function TextField({ error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionCaption>{inputProps.label}</SectionCaption>
      <InputFrame
        tone={error ? 'red' : undefined}
        maxFontSizeMultiplier={2}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.regular, fontSize: 17 },
  multiline: {
    minHeight: 88,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
