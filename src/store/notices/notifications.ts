import { shallowEqual } from 'react-redux';
import type { FeedRecord } from '../../../domain/feeds';
import {
  eventChangeMessage,
  lastOrdersMessage,
  noticeKey,
  noticeMessage,
  orderMessage,
} from '../../../domain/notices/messages';
import type { PushMessage } from '../../../domain/notices/push';
import { SECOND } from '../../../domain/time';
import { offerToNotify, clearNotifications, showNotification } from '../../device/notifications';
import { i18n } from '../../i18n';
import { selectLocale, selectProfile } from '../account/profile';
import { selectLastOrdersAhead } from '../orders/lastOrders';
import { serverNow } from '../sync/device';
import { watch } from '../sync/watch';
import type { StoreAccess } from '../types';
import { selectSounding } from './alerts';
import { listenToPush } from './push';

const SWITCHES = {
  order: 'notifyOrders',
  menu: 'notifyOrders',
  board: 'notifyOrders',
  event: 'notifyOrders',
  notice: 'notifyContent',
} as const;

/**
 * Reports records that change after the feed has caught up, which it does anew in each edition. What changed while the
 * app was closed is old news. A record is `asked` if it came in a reply to this phone, as earlier orders do.
 */
function watchNews<Name extends 'orders' | 'notices' | 'profile'>(
  store: StoreAccess,
  feed: Name,
  onNews: (record: FeedRecord<Name>, before: FeedRecord<Name> | undefined, asked: boolean) => void,
): () => void {
  let caughtUp = false;
  return watch(
    store,
    ({ feeds }) => feeds[feed],
    ({ records, cursor, loaded }, previous) => {
      caughtUp = loaded && (caughtUp || previous.link === 'live' || previous.link === 'polling');
      if (!caughtUp) return;
      const asked = cursor === previous.cursor;
      for (const [id, record] of Object.entries(records)) {
        const before = previous.records[id];
        if (record !== before)
          onNews(record as FeedRecord<Name>, before as FeedRecord<Name> | undefined, asked);
      }
    },
  );
}

/** Tells the guest of each event once, whether the push channel or a listener brings it first. */
export function keepNotifying(store: StoreAccess): () => void {
  const { dispatch, getState } = store;
  const told = new Set<string>();
  const wants = (kind: keyof typeof SWITCHES) => selectProfile(getState())?.[SWITCHES[kind]] ?? false;

  function tell(message: PushMessage): void {
    const { kind } = message.target;
    if (told.has(message.key) || !wants(kind) || (kind === 'board' && selectSounding(getState()))) return;
    told.add(message.key);
    // Some phone browsers grant the permission and still refuse to show anything. The screens tell the same news.
    showNotification(message, i18n.t(`notices.settings.${kind}`)).catch(() => undefined);
  }

  // The server runs no clock, so each seated guest's phone calls last orders itself.
  const clock = setInterval(() => {
    const at = selectLastOrdersAhead(getState(), serverNow(getState()));
    if (at !== null) tell(lastOrdersMessage(at, selectLocale(getState())));
  }, 30 * SECOND);

  const stops = [
    () => clearInterval(clock),
    dispatch(listenToPush(tell)),
    watchNews(store, 'orders', (order, before, asked) => {
      if (order.status === before?.status || (asked && order.status !== 'in_preparation')) return;
      if (order.status !== 'in_preparation') tell(orderMessage(order, selectLocale(getState())));
      // Just after ordering is when the system's question makes sense.
      else if (wants('order')) offerToNotify();
    }),
    watchNews(store, 'notices', (notice, before) => {
      if (notice.withdrawn) clearNotifications(noticeKey(notice.id)).catch(() => undefined);
      else if (!before) tell(noticeMessage(notice, selectLocale(getState())));
    }),
    watchNews(store, 'profile', ({ eventChanges = [] }, before) => {
      for (const change of eventChanges) {
        if (!before?.eventChanges?.some((known) => shallowEqual(known, change)))
          tell(eventChangeMessage(change, selectLocale(getState())));
      }
    }),
  ];
  return () => stops.forEach((stop) => stop?.());
}
