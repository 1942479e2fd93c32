import type { PushTarget } from '../../domain/notices/push';
import type * as native from './notifications';
import { reportTap } from './notificationTaps';

// On a phone only the worker may show one. An iPhone has no Notification until the app is on its Home Screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;

const worker = async () => (supported ? navigator.serviceWorker.getRegistration() : undefined);

if (supported)
  navigator.serviceWorker.addEventListener('message', ({ data }) => reportTap(data as PushTarget));

export const notificationsAllowed: typeof native.notificationsAllowed = async () =>
  (await worker()) !== undefined && Notification.permission === 'granted';

export const askToNotify: typeof native.askToNotify = async () => {
  if (supported) await Notification.requestPermission();
  return notificationsAllowed();
};

export const offerToNotify: typeof native.offerToNotify = () => undefined;

export const needsTapToAsk: typeof native.needsTapToAsk = () =>
  supported && Notification.permission === 'default';

export const openNotificationSettings: typeof native.openNotificationSettings = null;

export const showNotification: typeof native.showNotification = async ({ key, title, body, target }) => {
  if (await notificationsAllowed())
    await (await worker())?.showNotification(title, { body, tag: key, data: target, icon: '/icon-192.png' });
};

export const clearNotifications: typeof native.clearNotifications = async (tag) => {
  for (const notification of (await (await worker())?.getNotifications({ tag })) ?? []) notification.close();
};
