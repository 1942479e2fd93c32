import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { PushMessage, PushTarget } from '../../domain/notices/push';
import { colors } from '../theme/colors';
import { reportTap } from './notificationTaps';

const isAllowed = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const notificationsAllowed = async (): Promise<boolean> =>
  isAllowed(await notifee.getNotificationSettings());

/** The system prompts only someone who has not decided, but Android pauses the app at every request, so it looks first. */
export const askToNotify = async (): Promise<boolean> =>
  (await notificationsAllowed()) || notifee.requestPermission().then(isAllowed, () => false);

/** Asks at a moment that the app chooses. A browser does nothing, since it may ask only on a tap. */
export const offerToNotify = (): void => void askToNotify();

/** True in a browser whose user has not decided. */
export const needsTapToAsk = (): boolean => false;

/** Null where the app cannot open the system's settings. */
export const openNotificationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** Android 8 and later read this from the channel, and earlier ones from the message. */
const urgencyOf = (kind: PushTarget['kind']) => ({
  importance: kind === 'notice' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
  sound: 'default',
});

/**
 * An Android channel that names no sound is silent, and stays so under its id even if it is deleted and made again.
 * The bare kind is such an id on phones that ran 1.0.0.
 */
async function openChannel(kind: PushTarget['kind'], name: string): Promise<string> {
  await notifee.deleteChannel(kind);
  return notifee.createChannel({ id: `${kind}-audible`, name, ...urgencyOf(kind) });
}

/** `category` names this kind of message in Android's own notification settings. */
export async function showNotification(
  { key, title, body, target }: PushMessage,
  category: string,
): Promise<void> {
  if (!(await notificationsAllowed())) return;
  const channelId = await openChannel(target.kind, category);
  await notifee.displayNotification({
    id: key,
    title: asPlainText(title),
    body: asPlainText(body),
    data: target,
    android: {
      channelId,
      ...urgencyOf(target.kind),
      smallIcon: 'ic_notification',
      color: colors.brand,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Takes one message out of the tray by its key, or else all of them. */
export const clearNotifications = (only?: string): Promise<void> =>
  notifee.cancelDisplayedNotifications(only ? [only] : undefined);

// On Android, notifee reads titles and bodies as HTML.
const asPlainText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;

const tapped = (notification: Notification | undefined) =>
  reportTap(notification?.data as PushTarget | undefined);

function onEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) tapped(detail.notification);
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));
if (Platform.OS === 'android')
  void notifee.getInitialNotification().then((initial) => tapped(initial?.notification));
