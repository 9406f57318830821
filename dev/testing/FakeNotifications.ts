import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '@/services/platform/types';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt, which shows only while permission is undetermined. */
  promptAnswer: NotificationPermission = 'granted';
  readonly scheduled = new Map<string, LocalNotification>();
  private readonly tapListeners = new Set<(target: NotificationTarget) => void>();

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  };

  getScheduledIds = async () => [...this.scheduled.keys()];

  schedule = async (notification: LocalNotification) => {
    this.scheduled.set(notification.id, notification);
  };

  cancel = async (id: string) => {
    this.scheduled.delete(id);
  };

  cancelAll = async () => this.scheduled.clear();

  subscribeToTaps = (listener: (target: NotificationTarget) => void) => {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  };

  emitTap(target: NotificationTarget) {
    this.tapListeners.forEach((listener) => listener(target));
  }
}
