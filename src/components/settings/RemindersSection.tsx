import type { ReactElement } from 'react';
import { Button, DateTimeRow, ListGroup, Notice, SectionCaption } from '@/components/ui';
import { parseReminderTime } from '@/domain/account/reminderSchedule';
import { formatTime } from '@/domain/format/dates';
import { useSettings } from '@/hooks/useAccount';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useRuntime';
import { ReminderDayRow } from './ReminderDayRow';
import { SwitchRow } from './SwitchRow';
import { useUpdateSettings } from './useUpdateSettings';

export function RemindersSection(): ReactElement {
  const services = useServices();
  const { remindersOn, reminderDay, reminderTime } = useSettings();
  const saveSettings = useUpdateSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const isDenied = permission === 'denied';
  // `remindersOn` is shared by all phones, so a denial on this one must not overwrite it.
  const isOn = remindersOn && !isDenied;

  async function toggleReminders(shouldTurnOn: boolean): Promise<void> {
    if (shouldTurnOn && (await requestPermission()) !== 'granted') return;
    await saveSettings({ remindersOn: shouldTurnOn });
  }

  return (
    <>
      <SectionCaption>Reminders</SectionCaption>
      <ListGroup>
        <SwitchRow
          icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
          title="Weekly reminder"
          subtitle={isDenied ? 'Not allowed on this phone' : 'To test and care for your tub'}
          isOn={isOn}
          isDisabled={isDenied}
          onChange={toggleReminders}
        />
        {isOn && (
          <ReminderDayRow
            value={reminderDay}
            onChange={(day) => saveSettings({ reminderDay: day })}
          />
        )}
        {isOn && (
          <DateTimeRow
            icon="time-outline"
            mode="time"
            label="Time"
            value={parseReminderTime(reminderTime)}
            valueText={reminderTime}
            onChange={(time) => saveSettings({ reminderTime: formatTime(time) })}
          />
        )}
      </ListGroup>
      {isDenied && (
        <Notice
          tone="amber"
          title="Notifications are off for Evenwater"
          message="Allow them in your phone's settings to get reminders and hear when a wait is over."
        >
          <Button
            label="Open system settings"
            variant="link"
            trailingIcon="open-outline"
            onPress={() => services.openSystemSettings()}
          />
        </Notice>
      )}
      {isOn && permission === 'undetermined' && (
        <Notice
          tone="accent"
          title="This phone can't remind you yet"
          message="Reminders are on for your account, but each phone needs your permission."
        >
          <Button label="Allow notifications" variant="link" onPress={requestPermission} />
        </Notice>
      )}
    </>
  );
}
