import { act, render, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { writeJson } from '@/services/storage/jsonStorage';
import { SIGNED_IN_USER_KEY } from '@/services/storage/storageKeys';
import type { FakeApi } from '../fake-api/FakeApi';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { createSeededApi, type SeedRecords } from './createSeededApi';
import { NOW } from './fixtures';

export { TEST_CREDENTIALS } from './createSeededApi';

interface RenderAppOptions extends SeedRecords {
  /** When false, the app opens on Welcome and TEST_CREDENTIALS sign in to the seeded account. */
  isSignedIn?: boolean;
  now?: Date;
  /** Runs before the first render, to set a fault, a permission or connectivity. */
  beforeRender?: (context: { api: FakeApi; services: FakeServices }) => void;
}

/** Advances Jest's fake clock and lets storage, requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real app against the fake API, under fake timers, and resolves after the first sync.
 *
 * @example
 * const { user, serverAccount } = await renderApp({ tubs: [buildTub()] });
 * await user.press(screen.getByRole('tab', { name: 'Settings' }));
 * expect(serverAccount.records.listRecords('tubs')).toHaveLength(1);
 */
export async function renderApp({
  isSignedIn = true,
  now = NOW,
  beforeRender,
  ...records
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now });
  const { api, serverAccount } = createSeededApi(records);
  const services = createFakeServices(api);
  if (isSignedIn) {
    await services.tokenStorage.setToken(api.database.createSession(serverAccount).token);
    await writeJson(services.storage, SIGNED_IN_USER_KEY, serverAccount.user);
  }
  beforeRender?.({ api, services });

  let view = render(<App services={services} />);
  await advanceTime();

  /** Mounts a new app on the same storage, as after a cold start. */
  async function restartApp() {
    view.unmount();
    view = render(<App services={services} />);
    await advanceTime();
  }

  return { api, serverAccount, services, user: userEvent.setup(), restartApp };
}
