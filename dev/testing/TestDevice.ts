import type { StoreApi } from 'zustand';
import type { WaterTest } from '@/domain/types';
import { createNotificationScheduler } from '@/services/notifications/createNotificationScheduler';
import { createDeletion } from '@/services/sync/edits';
import type { Draft } from '@/services/sync/types';
import { saveWaterTest } from '@/stores/actions/saveWaterTest';
import { selectTubRecords } from '@/stores/selectors';
import { createSessionStore, type SessionState } from '@/stores/sessionStore';
import type { FakeApi } from '../fake-api/FakeApi';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { createSeededApi, TEST_CREDENTIALS, type SeedRecords } from './createSeededApi';
import { NOW } from './fixtures';
import { seedContent } from './seedContent';

/** Advances Jest's fake clock and lets storage and requests finish. */
export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's real session, stores and sync code on fake services, without screens. */
export class TestDevice {
  readonly services: FakeServices;
  readonly onRejected = jest.fn();
  clockSkewMs = 0;
  private sessionStore: StoreApi<SessionState>;

  constructor(api: FakeApi) {
    this.services = createFakeServices(api);
    this.sessionStore = this.createSessionStore();
  }

  get session() {
    return this.sessionStore.getState();
  }

  get account() {
    if (!this.session.account) throw new Error('The TestDevice is not signed in');
    return this.session.account;
  }

  get snapshot() {
    return this.account.recordStore.getState();
  }

  getRecords(tubId: string) {
    return selectTubRecords(this.snapshot, tubId);
  }

  listStoredKeys() {
    return [...this.services.storage.values.keys()];
  }

  async signIn(credentials = TEST_CREDENTIALS) {
    await this.session.startSession(await this.session.authApi.logIn(credentials));
    await advanceClock();
  }

  /** Keeps only what is stored. */
  async restart() {
    await this.session.account?.close();
    this.sessionStore = this.createSessionStore();
    await this.session.restoreSession();
    await advanceClock();
  }

  async setOnline(isOnline: boolean) {
    this.services.connectivity.setOnline(isOnline);
    await advanceClock();
  }

  async sync() {
    await this.account.refresh();
    await advanceClock();
  }

  /** Saves a test and its plan as New Test does. */
  saveTest(test: Draft<WaterTest>) {
    return saveWaterTest(this.account, test, seedContent);
  }

  deleteTest({ id, tubId }: WaterTest) {
    return this.account.commit(() => [createDeletion('tests', id, tubId)]);
  }

  private createSessionStore() {
    return createSessionStore({
      services: this.services,
      notificationScheduler: createNotificationScheduler(this.services.notifications),
      getNow: () => new Date(Date.now() + this.clockSkewMs),
      onRejected: this.onRejected,
    });
  }
}

/** Starts fake timers and returns two devices that have pulled the seeded account. */
export async function setUpDevices(records?: SeedRecords) {
  jest.useFakeTimers({ now: NOW });
  const { api, serverAccount } = createSeededApi(records);
  const [device, otherDevice] = [new TestDevice(api), new TestDevice(api)];
  await device.signIn();
  await otherDevice.signIn();
  api.requests.length = 0;
  return { api, serverAccount, serverRecords: serverAccount.records, device, otherDevice };
}
