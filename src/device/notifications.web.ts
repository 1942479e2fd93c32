import type { PushTarget } from '../../domain/notices/push';
import type * as native from './notifications';

// Safari on an iPhone has no Notification at all.
const supported = typeof Notification !== 'undefined';

const shown = new Map<string, Notification>();
let onTap: ((target: PushTarget) => void) | undefined;

export const notificationsAllowed: typeof native.notificationsAllowed = () =>
  Promise.resolve(supported && Notification.permission === 'granted');

export const askToNotify: typeof native.askToNotify = async () =>
  supported && (await Notification.requestPermission()) === 'granted';

export const openNotificationSettings: typeof native.openNotificationSettings = null;

export const showNotification: typeof native.showNotification = async ({ key, title, body, target }) => {
  if (!(await notificationsAllowed())) return;
  const notification = new Notification(title, { body, tag: key });
  shown.set(key, notification);
  notification.addEventListener('click', () => {
    window.focus();
    onTap?.(target);
  });
};

export const clearNotifications: typeof native.clearNotifications = (only) => {
  for (const key of only ? [only] : [...shown.keys()]) {
    shown.get(key)?.close();
    shown.delete(key);
  }
  return Promise.resolve();
};

export const watchNotificationTaps: typeof native.watchNotificationTaps = (listener) => {
  onTap = listener;
  return () => (onTap = undefined);
};
