import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { PhonePush } from '../PhonePush';

const CONTENT = { title: 'Midpath', body: 'Hello', data: { type: 'diary' } };

let push;

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  push = new PhonePush();
});

async function scheduleTrigger(trigger) {
  await push.schedule({ id: 'evening', content: CONTENT, trigger });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function buildResponse(date, data = CONTENT.data) {
  return { notification: { date, request: { identifier: 'evening', content: { data } } } };
}

function observeTaps() {
  const listener = jest.fn();
  push.observeTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

it('creates the Android channel before it requests permission', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  expect(await push.requestPermission()).toBe(true);
  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

it('schedules a daily reminder under its id', async () => {
  expect(await scheduleTrigger({ type: 'daily', time: '20:05' })).toMatchObject({
    identifier: 'evening',
    content: CONTENT,
    trigger: { type: 'daily', channelId: 'reminders', hour: 20, minute: 5 },
  });
});

it('numbers Sunday as weekday 1', async () => {
  const { trigger } = await scheduleTrigger({ type: 'weekly', time: '08:00', weekday: 0 });

  expect(trigger).toMatchObject({ type: 'weekly', weekday: 1, hour: 8, minute: 0 });
});

it('schedules a single occurrence by wall clock on iOS, and by instant on Android', async () => {
  const { trigger } = await scheduleTrigger({
    type: 'once',
    date: '2026-03-04',
    time: '09:30',
    dueAt: 1000,
  });

  expect(trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2026, month: 3, day: 4, hour: 9, minute: 30 },
      android: { type: 'date', channelId: 'reminders', date: 1000 },
    }),
  );
});

it('cancels by id', async () => {
  await push.cancel('evening');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('evening');
});

it('returns the platform’s own device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await push.getToken()).toEqual({
    service: Platform.select({ ios: 'apns', android: 'fcm' }),
    token: 'abc',
  });
});

it('returns null when the platform issues no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await push.getToken()).toBeNull();
});

it('reports the tap that launched the app once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(1));
  const { listener, emitResponse } = observeTaps();

  emitResponse(buildResponse(1));

  expect(listener.mock.calls).toEqual([[{ type: 'diary' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports each day’s tap on a repeating reminder', () => {
  const { listener, emitResponse } = observeTaps();

  emitResponse(buildResponse(1));
  emitResponse(buildResponse(2));

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([[null], [{}], [{ type: 'other' }]])('ignores a tap with the payload %j', (data) => {
  const { listener, emitResponse } = observeTaps();

  emitResponse(buildResponse(1, data));

  expect(listener).not.toHaveBeenCalled();
});

it('clears delivered notifications as well as pending ones', async () => {
  await push.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it.each([
  [30, false],
  [31, Platform.OS === 'android'],
])('at platform version %d, hasExactAlarmSetting is %j', (version, expectedResult) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(new PhonePush().hasExactAlarmSetting).toBe(expectedResult);
});

it('opens the app’s settings on a phone without a page for exact alarms', async () => {
  Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await push.openExactAlarmSetting();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('shows a notification that is due while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
