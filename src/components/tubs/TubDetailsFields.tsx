import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DateTimeRow, FieldError, ListGroup, Notice, SectionCaption } from '@/components/ui';
import { formatCalendarDate, formatDay, parseCalendarDate } from '@/domain/format/dates';
import { MAX_FILTER_COUNT, MAX_SEAT_COUNT } from '@/domain/tubs/limits';
import { findSeatWarning } from '@/domain/tubs/seatCheck';
import { useNow } from '@/hooks/useRuntime';
import { StepperRow } from './StepperRow';
import type { TubFormControl } from './useTubForm';

export function TubDetailsFields({ control }: { control: TubFormControl }): ReactElement {
  const now = useNow();
  const seats = useController({ control, name: 'seatCount' });
  const filters = useController({ control, name: 'filterCount' });
  const fill = useController({ control, name: 'fillDate' });
  const fillDate = parseCalendarDate(fill.field.value);
  const seatWarning = useWatch({
    control,
    compute: ({ volume, seatCount }) => findSeatWarning(volume, seatCount),
  });

  return (
    <>
      <SectionCaption>Details</SectionCaption>
      <ListGroup>
        <StepperRow
          icon="people-outline"
          title="Seats"
          subtitle={seats.field.value === 0 ? 'Optional' : undefined}
          value={seats.field.value}
          minValue={0}
          maxValue={MAX_SEAT_COUNT}
          onChange={seats.field.onChange}
        />
        <StepperRow
          icon="funnel-outline"
          title="Filters"
          value={filters.field.value}
          minValue={1}
          maxValue={MAX_FILTER_COUNT}
          onChange={filters.field.onChange}
        />
        <DateTimeRow
          icon="calendar-outline"
          mode="date"
          label="Last filled"
          value={fillDate}
          valueText={formatDay(fillDate, now)}
          maximumDate={now}
          onChange={(date) => fill.field.onChange(formatCalendarDate(date))}
        />
      </ListGroup>
      <FieldError message={fill.fieldState.error?.message} />
      {seatWarning && <Notice tone="amber" title="Check the volume" message={seatWarning} />}
    </>
  );
}
