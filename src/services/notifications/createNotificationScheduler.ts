import type { LocalNotification, Notifications } from '@/services/platform/types';
import { createMutex } from '@/services/storage/createMutex';

/** The only writer of the system's schedule. Its operations run one at a time, in call order. */
export interface NotificationScheduler {
  /**
   * Schedules and cancels until the system holds exactly the result of `listExpected`, which is
   * called when this operation's turn comes, so that it sees the latest records and time.
   */
  reconcile: (listExpected: () => readonly LocalNotification[]) => Promise<void>;
  cancelAll: () => Promise<void>;
}

export function createNotificationScheduler(notifications: Notifications): NotificationScheduler {
  const runExclusive = createMutex();
  return {
    reconcile: (listExpected) =>
      runExclusive(async () => {
        const scheduledIds = await notifications.getScheduledIds();
        const expected = listExpected();
        const expectedIds = expected.map(({ id }) => id);
        const obsoleteIds = scheduledIds.filter((id) => !expectedIds.includes(id));
        const missing = expected.filter(({ id }) => !scheduledIds.includes(id));
        for (const id of obsoleteIds) await notifications.cancel(id);
        for (const notification of missing) await notifications.schedule(notification);
      }),
    cancelAll: () => runExclusive(() => notifications.cancelAll()),
  };
}
