import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import type { DatePickerProps } from './types';

/** Opens once, on mount. The library's own component resets its dialog on every re-render. */
function DialogDatePicker({ mode, value, maximumDate, onChange, onClose }: DatePickerProps): null {
  const handleValueChange = useEffectEvent((chosenValue: Date) => {
    onChange(chosenValue);
    onClose();
  });
  const handleDismiss = useEffectEvent(onClose);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_, chosenValue) => handleValueChange(chosenValue),
      onDismiss: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function InlineDatePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_, chosenValue) => onChange(chosenValue)}
      accentColor={theme.tones.accent.text}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      style={styles.inlinePicker}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({ inlinePicker: { width: '100%' } });
