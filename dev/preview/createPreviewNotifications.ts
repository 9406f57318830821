import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '@/services/platform/types';
import { PERMISSION_KEY, SCHEDULED_KEY, TAP_EVENT } from './notificationNames';

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
}

function readScheduled(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULED_KEY) ?? '[]');
}

function writeScheduled(notifications: LocalNotification[]): void {
  localStorage.setItem(SCHEDULED_KEY, JSON.stringify(notifications));
}

function listScheduledExcept(id: string): LocalNotification[] {
  return readScheduled().filter((notification) => notification.id !== id);
}

/** Records the schedule in localStorage and delivers nothing. */
export function createPreviewNotifications(): Notifications {
  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
      return readPermission();
    },
    getScheduledIds: async () => readScheduled().map((notification) => notification.id),
    schedule: async (notification) =>
      writeScheduled([...listScheduledExcept(notification.id), notification]),
    cancel: async (id) => writeScheduled(listScheduledExcept(id)),
    cancelAll: async () => writeScheduled([]),
    subscribeToTaps(listener) {
      const handleTap = (event: Event): void =>
        listener((event as CustomEvent<NotificationTarget>).detail);
      window.addEventListener(TAP_EVENT, handleTap);
      return () => window.removeEventListener(TAP_EVENT, handleTap);
    },
  };
}
