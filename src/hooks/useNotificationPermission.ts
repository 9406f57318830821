import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { NotificationPermissionState } from '@/stores/notificationPermissionStore';
import { useOnForeground } from './useOnForeground';
import { useRuntime } from './useRuntime';

/** Every caller sees one state, which is checked on mount and on each return to the foreground. */
export function useNotificationPermission(): Omit<NotificationPermissionState, 'checkPermission'> {
  const { notificationPermissionStore } = useRuntime();
  const { permission, checkPermission, requestPermission } = useStore(notificationPermissionStore);

  useEffect(() => {
    void checkPermission();
  }, [checkPermission]);
  useOnForeground(checkPermission);

  return { permission, requestPermission };
}
