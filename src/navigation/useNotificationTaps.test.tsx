import { act, screen } from '@testing-library/react-native';
import { buildTub, getHoursAgo } from '../../dev/testing/fixtures';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';

const gardenTub = buildTub();
const cabinTub = buildTub({ name: 'Cabin tub', createdAt: getHoursAgo(1) });
const tubs = [gardenTub, cabinTub];
const CABIN_TARGET = { screen: 'Home', tubId: cabinTub.id };

async function tapNotification({ services }, target) {
  act(() => services.notifications.emitTap(target));
  await advanceTime();
}

async function launchByTap(target) {
  const { services, restartApp } = await renderApp({ tubs });
  jest.spyOn(services.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(target);
    return () => undefined;
  });
  await restartApp();
}

async function tapOverChangedForm() {
  const app = await renderApp({ tubs });
  await app.user.press(screen.getByRole('button', { name: 'New test' }));
  await app.user.type(screen.getByLabelText(/^pH$/), '7.4');
  await tapNotification(app, CABIN_TARGET);
  return app;
}

function getTubSwitcher({ name }) {
  return screen.getByRole('button', { name: `${name}, switch tub` });
}

it('opens Weekly from a screen above the tabs', async () => {
  const app = await renderApp({ tubs });
  await app.user.press(screen.getByRole('button', { name: 'New test' }));
  await tapNotification(app, { screen: 'Weekly' });
  expect(screen.getByRole('tab', { name: 'Weekly' })).toBeSelected();
});

it('opens Home on the tub of the notification', async () => {
  const app = await renderApp({ tubs });
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await tapNotification(app, CABIN_TARGET);
  expect(getTubSwitcher(cabinTub)).toBeOnTheScreen();
});

it('keeps the active tub when the tub of the notification is deleted', async () => {
  const app = await renderApp({ tubs });
  await tapNotification(app, CABIN_TARGET);
  await tapNotification(app, { screen: 'Home', tubId: buildTub().id });
  expect(getTubSwitcher(cabinTub)).toBeOnTheScreen();
});

it('opens Weekly on a cold start', async () => {
  await launchByTap({ screen: 'Weekly' });
  expect(screen.getByRole('tab', { name: 'Weekly' })).toBeSelected();
});

it('opens the tub of the notification on a cold start', async () => {
  await launchByTap(CABIN_TARGET);
  expect(getTubSwitcher(cabinTub)).toBeOnTheScreen();
});

it('keeps a changed form when the user keeps editing', async () => {
  const { user } = await tapOverChangedForm();
  await user.press(screen.getByRole('button', { name: 'Keep editing' }));
  await advanceTime(1000);
  expect(screen.getByDisplayValue('7.4')).toBeOnTheScreen();
});

it('opens the tub after the user discards a changed form', async () => {
  const { user } = await tapOverChangedForm();
  await user.press(screen.getByRole('button', { name: 'Discard changes' }));
  await advanceTime(1000);
  expect(getTubSwitcher(cabinTub)).toBeOnTheScreen();
});
