import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/hooks/useRuntime';
import type { DatePickerProps } from '@/services/platform/types';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface DateTimeRowProps extends Omit<DatePickerProps, 'onClose'> {
  icon: IconName;
  valueText: string;
}

/** A row that opens the platform's picker: a dialog on Android, inline below the row on iOS. */
export function DateTimeRow({ icon, valueText, ...pickerProps }: DateTimeRowProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <>
      <ListRow icon={icon} title={pickerProps.label} value={valueText} onPress={togglePicker} />
      {isOpen && <DatePicker {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
