import { useEffect } from 'react';
import { listNotifications } from '@/domain/notifications/listNotifications';
import { showToast } from '@/services/feedback/toast';
import type { LocalNotification } from '@/services/platform/types';
import type { Account } from '@/stores/account';
import { selectTubRecords } from '@/stores/selectors';
import { useAccount } from './useAccount';
import { useNotificationPermission } from './useNotificationPermission';
import { useRuntime } from './useRuntime';

function listAccountNotifications(account: Account): LocalNotification[] {
  const snapshot = account.recordStore.getState();
  return listNotifications({
    settings: snapshot.settings,
    tubHistories: snapshot.tubs.map((tub) => ({ tub, ...selectTubRecords(snapshot, tub.id) })),
    content: account.contentStore.getState().content,
    now: account.getNow(),
  });
}

/** Keeps the scheduled notifications equal to what the records call for. Mount it once. */
export function useNotificationSchedule(): void {
  const account = useAccount();
  const { notificationScheduler } = useRuntime();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission === undefined) return undefined;

    function reconcileSchedule(): void {
      notificationScheduler
        .reconcile(() => (permission === 'granted' ? listAccountNotifications(account) : []))
        .catch(() => showToast("Your phone couldn't update your reminders.", 'error'));
    }

    reconcileSchedule();
    const unsubscribeFromRecords = account.recordStore.subscribe(reconcileSchedule);
    const unsubscribeFromContent = account.contentStore.subscribe(reconcileSchedule);
    return () => {
      unsubscribeFromRecords();
      unsubscribeFromContent();
    };
  }, [account, notificationScheduler, permission]);
}
