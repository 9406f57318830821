import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/services/platform/types';
import { FONTS } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const theme = useTheme();
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      type={mode}
      aria-label={`Choose ${label}`}
      defaultValue={format(value, pattern)}
      max={mode === 'date' && maximumDate ? format(maximumDate, pattern) : undefined}
      onChange={(event) => {
        const parsed = parse(event.target.value, pattern, value);
        if (isValid(parsed)) onChange(parsed);
      }}
      style={{
        marginBottom: 12,
        padding: 14,
        border: 0,
        borderRadius: 18,
        font: `17px ${FONTS.regular}`,
        color: theme.text,
        background: theme.raised,
        colorScheme: theme.isDark ? 'dark' : 'light',
      }}
    />
  );
}
