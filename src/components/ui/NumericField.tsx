import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS } from '@/theme/typography';
import { AppText } from './AppText';
import { InputFrame, type InputFrameProps } from './InputFrame';

interface NumericFieldProps extends InputFrameProps {
  unit?: string;
  size?: 'regular' | 'large';
}

/** `label` is only spoken: the caller shows the visible label and a FieldError. */
export function NumericField({
  unit,
  size = 'regular',
  trailing,
  frameStyle,
  ...inputProps
}: NumericFieldProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <InputFrame
      surface="raised"
      inputMode="decimal"
      placeholder="–"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      frameStyle={[isLarge && styles.largeFrame, frameStyle]}
      style={isLarge ? styles.largeInput : styles.regularInput}
      trailing={
        <>
          {unit ? (
            <AppText variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
              {unit}
            </AppText>
          ) : null}
          {trailing}
        </>
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  regularInput: { fontFamily: FONTS.display, fontSize: 26, textAlign: 'right' },
  largeInput: { fontFamily: FONTS.display, fontSize: 44 },
  largeFrame: { minHeight: 78 },
});
