import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildTub } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';
import { returnToForeground } from '../../dev/testing/returnToForeground';

async function renderWithReminder(permission, prepareNotifications = () => undefined) {
  const app = await renderApp({
    tubs: [buildTub()],
    settings: { remindersOn: true },
    beforeRender({ services }) {
      services.notifications.permission = permission;
      prepareNotifications(services.notifications);
    },
  });
  return { ...app, notifications: app.services.notifications };
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('schedules the reminder that the first pull brings', async () => {
  const { notifications } = await renderWithReminder('granted');
  expect([...notifications.scheduled.values()]).toMatchObject([{ target: { screen: 'Weekly' } }]);
});

it('neither prompts nor schedules while permission is undetermined', async () => {
  const { notifications } = await renderWithReminder('undetermined');
  expect(notifications.permission).toBe('undetermined');
  expect(notifications.scheduled.size).toBe(0);
});

it('schedules after permission is granted in the system settings', async () => {
  const { notifications } = await renderWithReminder('denied');
  notifications.permission = 'granted';
  await returnToForeground();
  expect(notifications.scheduled.size).toBe(1);
});

it('cancels after permission is revoked in the system settings', async () => {
  const { notifications } = await renderWithReminder('granted');
  notifications.permission = 'denied';
  await returnToForeground();
  expect(notifications.scheduled.size).toBe(0);
});

it('does not schedule again after a restart', async () => {
  const { notifications, restartApp } = await renderWithReminder('granted');
  jest.spyOn(notifications, 'schedule');
  await restartApp();
  expect(notifications.schedule).not.toHaveBeenCalled();
});

it('tells the user when scheduling fails', async () => {
  await renderWithReminder('granted', (notifications) =>
    jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('scheduling failed')),
  );
  expect(screen.getByText("Your phone couldn't update your reminders.")).toBeOnTheScreen();
});
