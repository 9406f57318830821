import { createStore, type StoreApi } from 'zustand';
import type { NotificationPermission, Notifications } from '@/services/platform/types';

export interface NotificationPermissionState {
  /** Undefined until the first check resolves. */
  permission: NotificationPermission | undefined;
  /** Reads the permission from the system without prompting. */
  checkPermission: () => Promise<void>;
  /** Shows the system prompt if the system still allows it, and returns the outcome. */
  requestPermission: () => Promise<NotificationPermission>;
}

export function createNotificationPermissionStore(
  notifications: Notifications,
): StoreApi<NotificationPermissionState> {
  return createStore<NotificationPermissionState>((setState) => ({
    permission: undefined,
    async checkPermission() {
      setState({ permission: await notifications.getPermission() });
    },
    async requestPermission() {
      const permission = await notifications.requestPermission();
      setState({ permission });
      return permission;
    },
  }));
}
