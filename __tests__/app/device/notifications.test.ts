import type * as Notifications from '../../../src/device/notifications';

// Notifee's own JavaScript runs here, with all its validation. Only its native half is a stand-in.
jest.unmock('@notifee/react-native');
// It remarks on every setting that is meant for the other platform.
jest.spyOn(console, 'debug').mockImplementation();

const [DENIED, AUTHORIZED] = [{ authorizationStatus: 0 }, { authorizationStatus: 1 }];
const target = { kind: 'order', id: 'order-1' } as const;
const message = { key: 'order-1-ready', title: '<b>A&B', body: 'Kawakaze\nCounter 2', target };

function startOn(platform: 'ios' | 'android', launchedBy: object | null = null) {
  jest.resetModules();
  const answers = (answer?: unknown) => jest.fn().mockResolvedValue(answer);
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: answers(),
    removeListeners: answers(),
    getNotificationSettings: answers(AUTHORIZED),
    requestPermission: answers(AUTHORIZED),
    createChannel: answers(),
    deleteChannel: answers(),
    displayNotification: answers(),
    cancelDisplayedNotifications: answers(),
    cancelDisplayedNotificationsWithIds: answers(),
    getInitialNotification: answers(launchedBy),
  };
  const { NativeModules, Platform, DeviceEventEmitter } = jest.requireActual('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = native;
  const app = jest.requireActual<typeof Notifications>('../../../src/device/notifications');
  const { watchNotificationTaps } = jest.requireActual('../../../src/device/notificationTaps');
  return { ...app, native, watchNotificationTaps, DeviceEventEmitter };
}

test('iOS is handed the words as they are, with a sound, to show over the open app too', async () => {
  const { native, showNotification } = startOn('ios');
  await showNotification(message, 'Order updates');
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    id: message.key,
    title: message.title,
    body: message.body,
    data: target,
    ios: { sound: 'default', foregroundPresentationOptions: { banner: true, sound: true } },
  });
});

test('Android is handed words that stay text, and a tap that opens the app', async () => {
  const { native, showNotification } = startOn('android');
  await showNotification(message, 'Order updates');
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    title: '&lt;b>A&amp;B',
    body: 'Kawakaze<br>Counter 2',
    data: target,
    android: { smallIcon: 'ic_notification', pressAction: { launchActivity: 'default' } },
  });
});

test.each([
  ['order', 4],
  ['board', 4],
  ['menu', 4],
  ['notice', 3],
] as const)(
  'Android’s %s channel sounds, under an id that no silent one has had',
  async (kind, importance) => {
    const { native, showNotification } = startOn('android');
    await showNotification({ ...message, body: '', target: { kind, id: '' } }, 'Its name');
    const id = `${kind}-audible`;
    expect(native.deleteChannel.mock.calls).toEqual([[kind]]);
    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id,
      name: 'Its name',
      importance,
      sound: 'default',
    });
    expect(native.displayNotification.mock.lastCall[0].android.channelId).toBe(id);
  },
);

test('an Android too old for channels takes the sound and the urgency from the message', async () => {
  const { native, showNotification } = startOn('android');
  native.ANDROID_API_LEVEL = 24;
  await showNotification(message, 'Order updates');
  expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
    sound: 'default',
    importance: 4,
  });
});

test('nothing is shown to someone who has refused', async () => {
  const { native, showNotification } = startOn('android');
  native.getNotificationSettings.mockResolvedValue(DENIED);
  await showNotification(message, 'Order updates');
  expect(native.displayNotification).not.toHaveBeenCalled();
});

test('a permission that is held is not asked for again', async () => {
  const { native, askToNotify } = startOn('android');
  native.getNotificationSettings.mockResolvedValueOnce(DENIED);
  expect([await askToNotify(), await askToNotify()]).toEqual([true, true]);
  expect(native.requestPermission).toHaveBeenCalledTimes(1);
});

test('one message can be taken back without the others', async () => {
  const { native, clearNotifications } = startOn('ios');
  await clearNotifications(message.key);
  expect(native.cancelDisplayedNotificationsWithIds).toHaveBeenCalledWith([message.key]);
  expect(native.cancelDisplayedNotifications).not.toHaveBeenCalled();
  await clearNotifications();
  expect(native.cancelDisplayedNotifications).toHaveBeenCalled();
});

test('a tap is followed, and a swipe is not', () => {
  const { watchNotificationTaps, DeviceEventEmitter } = startOn('ios');
  const { EventType } = jest.requireActual('@notifee/react-native');
  const open = jest.fn();
  watchNotificationTaps(open);
  for (const type of [EventType.DISMISSED, EventType.PRESS])
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification: { data: target } },
    });
  expect(open.mock.calls).toEqual([[target]]);
});

test('the tap that started the app waits for the first screen, and is followed once', async () => {
  const { watchNotificationTaps } = startOn('android', { notification: { data: target } });
  await new Promise((resolve) => setTimeout(resolve));
  const open = jest.fn();
  watchNotificationTaps(open);
  watchNotificationTaps(open);
  expect(open.mock.calls).toEqual([[target]]);
});
