import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { applyOpacity, type Tone } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { Row } from './Layout';

/** Android paints `selectionColor` as given, so an opaque one would hide the selected text. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

const NEXT_FIELD_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface InputFrameProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  /** Colours the border, which otherwise shows the focus. */
  tone?: Tone;
  /** Use `raised` inside a card or sheet. */
  surface?: 'card' | 'raised';
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/**
 * The bordered text input that TextField and NumericField share. With `returnKeyType="next"`, the
 * return key focuses the following field. On iOS, a `returnKeyType` adds that key to a number pad.
 */
export function InputFrame({
  label,
  tone,
  surface = 'card',
  trailing,
  frameStyle,
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...inputProps
}: InputFrameProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = theme.tones.accent.mark;
  const borderTone = tone ?? (isFocused ? 'accent' : undefined);
  const borderColor = borderTone ? theme.tones[borderTone].mark : theme.border;
  return (
    <Row
      gap="xs"
      style={[styles.frame, { backgroundColor: theme[surface], borderColor }, frameStyle]}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.secondaryText}
        selectionColor={applyOpacity(accentColor, SELECTION_OPACITY)}
        selectionHandleColor={accentColor}
        cursorColor={accentColor}
        // While it is set, Android also selects on a layout change, so typing would lose a digit.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: theme.text }, style]}
        {...(inputProps.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    paddingHorizontal: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 0,
    paddingHorizontal: 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
