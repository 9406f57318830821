import type { StoreApi } from 'zustand';
import {
  createNotificationScheduler,
  type NotificationScheduler,
} from '@/services/notifications/createNotificationScheduler';
import type { PlatformServices } from '@/services/platform/types';
import { createClockStore, type ClockState } from './clockStore';
import {
  createNotificationPermissionStore,
  type NotificationPermissionState,
} from './notificationPermissionStore';
import { createSessionStore, type SessionState } from './sessionStore';

/** The state that lives as long as the app does. */
export interface Runtime {
  services: PlatformServices;
  clockStore: StoreApi<ClockState>;
  notificationScheduler: NotificationScheduler;
  notificationPermissionStore: StoreApi<NotificationPermissionState>;
  sessionStore: StoreApi<SessionState>;
}

export function createRuntime(
  services: PlatformServices,
  onRejected: (rejectedCount: number) => void,
): Runtime {
  const getNow = (): Date => new Date();
  const notificationScheduler = createNotificationScheduler(services.notifications);
  return {
    services,
    clockStore: createClockStore(getNow),
    notificationScheduler,
    notificationPermissionStore: createNotificationPermissionStore(services.notifications),
    sessionStore: createSessionStore({ services, notificationScheduler, getNow, onRejected }),
  };
}
