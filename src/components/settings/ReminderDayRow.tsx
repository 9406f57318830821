import { useState, type ReactElement } from 'react';
import { Column, ListRow, RadioRow, Sheet } from '@/components/ui';
import { REMINDER_DAYS } from '@/domain/account/reminderSchedule';

interface ReminderDayRowProps {
  value: number;
  onChange: (day: number) => void;
}

export function ReminderDayRow({ value, onChange }: ReminderDayRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectDay(day: number): void {
    setIsSheetVisible(false);
    onChange(day);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title="Day"
        value={REMINDER_DAYS.find(({ day }) => day === value)?.name}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title="Remind me on"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <Column role="radiogroup" aria-label="Reminder day">
          {REMINDER_DAYS.map(({ day, name }) => (
            <RadioRow
              key={day}
              title={name}
              isSelected={day === value}
              onSelect={() => selectDay(day)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
