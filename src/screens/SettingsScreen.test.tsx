import { screen } from '@testing-library/react-native';
import { MAX_TUB_COUNT } from '@/domain/tubs/limits';
import { buildTub } from '../../dev/testing/fixtures';
import { pressControl } from '../../dev/testing/pressControl';
import { renderApp } from '../../dev/testing/renderApp';

async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ tubs: [buildTub()], ...options });
  await pressControl('tab', 'Settings');
  return app;
}

describe('Settings', () => {
  it('opens without downloaded content', async () => {
    await renderSettings({
      beforeRender: ({ api }) => api.setFault({ path: '/content', status: 500 }),
    });

    expect(screen.getByRole('button', { name: /Garden tub/ })).toBeOnTheScreen();
  });

  it('does not offer another tub at the account limit', async () => {
    await renderSettings({ tubs: Array.from({ length: MAX_TUB_COUNT }, () => buildTub()) });

    expect(screen.getByText("You've reached 50 tubs")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a tub' })).toBeNull();
  });
});

describe('reminders', () => {
  it('does not request permission when Settings opens', async () => {
    const { services } = await renderSettings();

    expect(services.notifications.permission).toBe('undetermined');
  });

  it('stays off when the permission prompt is refused', async () => {
    const { services, serverAccount } = await renderSettings();
    services.notifications.promptAnswer = 'denied';

    await pressControl('switch', /Weekly reminder/);

    expect(serverAccount.records.listRecords('settings')).toMatchObject([{ remindersOn: false }]);
  });

  it('opens the system settings from the denied state', async () => {
    const { services } = await renderSettings({
      beforeRender: ({ services }) => (services.notifications.permission = 'denied'),
    });

    await pressControl('button', 'Open system settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('offers the permission prompt when another phone switched reminders on', async () => {
    const { services } = await renderSettings({ settings: { remindersOn: true } });

    await pressControl('button', 'Allow notifications');

    expect(services.notifications.permission).toBe('granted');
  });
});

describe('sign-out', () => {
  it('syncs pending changes before it offers a plain sign-out', async () => {
    const { api, serverAccount } = await renderSettings();
    api.setFault({ status: 500 });
    await pressControl('radio', 'Imperial');
    api.clearFault();

    await pressControl('button', 'Sign out');

    expect(serverAccount.records.listRecords('settings')).toMatchObject([{ units: 'imperial' }]);
    expect(screen.getByText(/Your records are saved to your account/)).toBeOnTheScreen();
  });

  it('completes while the sync request has no response', async () => {
    const { api } = await renderSettings();
    api.setFault({ delayMs: 60_000 });
    await pressControl('radio', 'Imperial');
    await pressControl('button', 'Sign out');

    await pressControl('button', 'Sign out anyway');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('keeps the session and reports the cause when the server is unreachable', async () => {
    const { api, services } = await renderSettings();
    api.setFault({ drop: 'request' });
    await pressControl('button', 'Delete account');

    await pressControl('button', 'Delete everything');

    expect(screen.getByText("Can't connect")).toBeOnTheScreen();
    expect(await services.tokenStorage.getToken()).toBeDefined();
  });
});
