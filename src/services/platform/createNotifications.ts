import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from './types';

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = ExpoNotifications;

/** One Android channel for each trigger type, so that the user can silence either. */
const CHANNELS = {
  weekly: { id: 'weekly-reminder', name: 'Weekly reminder', importance: AndroidImportance.DEFAULT },
  date: { id: 'wait-timers', name: 'Wait timers', importance: AndroidImportance.HIGH },
};

/** Idempotent. Android 13 shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, ...channel } of Object.values(CHANNELS)) {
    await ExpoNotifications.setNotificationChannelAsync(id, channel);
  }
}

function convertTrigger(
  trigger: LocalNotification['trigger'],
): ExpoNotifications.SchedulableNotificationTriggerInput {
  const channelId = CHANNELS[trigger.type].id;
  if (trigger.type === 'date') {
    return { type: SchedulableTriggerInputTypes.DATE, channelId, date: trigger.date };
  }
  const [hour, minute] = trigger.time.split(':');
  return {
    type: SchedulableTriggerInputTypes.WEEKLY,
    channelId,
    // expo-notifications counts Sunday as 1.
    weekday: trigger.day + 1,
    hour: Number(hour),
    minute: Number(minute),
  };
}

/** The notification may come from another version of the app, so its data is not trusted. */
function parseTarget({ notification }: ExpoNotifications.NotificationResponse): NotificationTarget {
  const { screen, tubId } = notification.request.content.data ?? {};
  return {
    screen: screen === 'Weekly' ? 'Weekly' : 'Home',
    tubId: typeof tubId === 'string' ? tubId : undefined,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before its first prompt, so `canAskAgain` decides.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannels();
  const { status } = await ExpoNotifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    ExpoNotifications.clearLastNotificationResponse();
    listener(parseTarget(response));
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    subscribeToTaps,
    async getScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async schedule({ id, title, body, target, trigger }) {
      await createChannels();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: 'default', data: { ...target } },
        trigger: convertTrigger(trigger),
      });
    },
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
  };
}
