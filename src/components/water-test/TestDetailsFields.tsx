import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateTimeRow, FieldError, FormTextField, ListGroup, SectionCaption } from '@/components/ui';
import { formatDay, formatTime } from '@/domain/format/dates';
import type { WaterTestForm } from '@/domain/readings/waterTestForm';
import { useNow } from '@/hooks/useRuntime';

interface FieldProps {
  control: Control<WaterTestForm>;
}

export function TestedAtField({ control }: FieldProps): ReactElement {
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'testedAt' });
  const value = field.value ?? now;
  return (
    <>
      <SectionCaption>When you tested</SectionCaption>
      <ListGroup>
        <DateTimeRow
          mode="date"
          icon="calendar-outline"
          label="Date"
          value={value}
          valueText={formatDay(value, now)}
          maximumDate={now}
          onChange={field.onChange}
        />
        <DateTimeRow
          mode="time"
          icon="time-outline"
          label="Time"
          value={value}
          valueText={field.value ? formatTime(value) : 'Now'}
          onChange={field.onChange}
        />
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function NotesField({ control }: FieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="notes"
      label="Notes"
      placeholder="Party last night, new strips…"
      multiline
    />
  );
}
