import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const removeListener = jest.fn();

const REMINDER = {
  id: 'reminder',
  title: 'Title',
  body: 'Body',
  target: { screen: 'Weekly' },
  trigger: { type: 'weekly', day: 3, time: '18:00' },
};
const TIMER = { ...REMINDER, trigger: { type: 'date', date: new Date(2027, 0, 13, 18, 30) } };

async function captureRequest(notification) {
  await createNotifications().schedule(notification);
  return expo.scheduleNotificationAsync.mock.lastCall[0];
}

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function emitResponse(data) {
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));
}

function setLaunchResponse(data) {
  expo.getLastNotificationResponse.mockReturnValue(buildResponse(data));
  expo.clearLastNotificationResponse.mockImplementation(() =>
    expo.getLastNotificationResponse.mockReturnValue(null),
  );
}

function subscribeListener() {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  jest.resetAllMocks();
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

describe('scheduling', () => {
  it.each([
    [0, 1],
    [1, 2],
    [6, 7],
  ])('converts day %i to weekday %i', async (day, weekday) => {
    const request = await captureRequest({ ...REMINDER, trigger: { ...REMINDER.trigger, day } });
    expect(request.trigger).toMatchObject({ type: 'weekly', weekday });
  });

  it('converts the time to an hour and a minute', async () => {
    const trigger = { ...REMINDER.trigger, time: '08:05' };
    expect((await captureRequest({ ...REMINDER, trigger })).trigger).toMatchObject({
      hour: 8,
      minute: 5,
    });
  });

  it('schedules a timer for its date', async () => {
    expect((await captureRequest(TIMER)).trigger).toMatchObject(TIMER.trigger);
  });

  it('passes the id, the text and the target', async () => {
    expect(await captureRequest(REMINDER)).toMatchObject({
      identifier: 'reminder',
      content: { title: 'Title', body: 'Body', data: { screen: 'Weekly' } },
    });
  });

  it.each([
    ['weekly-reminder', REMINDER],
    ['wait-timers', TIMER],
  ])('posts to the %s channel', async (channelId, notification) => {
    expect((await captureRequest(notification)).trigger.channelId).toBe(channelId);
  });

  it('creates the channels on Android only', async () => {
    await createNotifications().schedule(REMINDER);
    expect(expo.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
      Platform.select({ android: ['weekly-reminder', 'wait-timers'], ios: [] }),
    );
  });

  it('lists the identifiers of the scheduled requests', async () => {
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'reminder' }]);
    expect(await createNotifications().getScheduledIds()).toEqual(['reminder']);
  });

  it('shows a notification that arrives in the foreground', async () => {
    createNotifications();
    const [handler] = expo.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('cancellation', () => {
  it('cancels one notification by id', async () => {
    await createNotifications().cancel('reminder');
    expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
  });

  it('removes both scheduled and delivered notifications when all are cancelled', async () => {
    await createNotifications().cancelAll();
    expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('reads status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
    expo.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await createNotifications().getPermission()).toBe(expected);
  });

  it.each(['granted', 'denied'])('returns %s from the prompt', async (status) => {
    expo.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
    expect(await createNotifications().requestPermission()).toBe(status);
  });

  it('creates the Android channels before the prompt', async () => {
    let channelCountAtPrompt;
    expo.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = expo.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });
    await createNotifications().requestPermission();
    expect(channelCountAtPrompt).toBe(Platform.select({ android: 2, ios: 0 }));
  });
});

describe('taps', () => {
  it('reports a tap while the app runs', () => {
    const listener = subscribeListener();
    emitResponse({ screen: 'Home', tubId: 'tub-1' });
    expect(listener.mock.calls).toEqual([[{ screen: 'Home', tubId: 'tub-1' }]]);
  });

  it('reports the tap that launched the app', () => {
    setLaunchResponse({ screen: 'Weekly' });
    expect(subscribeListener().mock.calls).toEqual([[{ screen: 'Weekly' }]]);
  });

  it('does not repeat the launch tap for a later subscriber', () => {
    setLaunchResponse({ screen: 'Weekly' });
    subscribeListener();
    expect(subscribeListener()).not.toHaveBeenCalled();
  });

  it('targets Home when the data is unknown', () => {
    const listener = subscribeListener();
    emitResponse({ screen: 'Removed', tubId: 7 });
    expect(listener).toHaveBeenCalledWith({ screen: 'Home' });
  });

  it('removes its listener on unsubscribe', () => {
    const unsubscribe = createNotifications().subscribeToTaps(jest.fn());
    unsubscribe();
    expect(removeListener).toHaveBeenCalled();
  });
});
