import { localised, type Locale } from '../language';
import { sakeIdsOf } from '../orders/lines';
import type { Order } from '../orders/records';
import { japanTime, type Instant } from '../time';
import type { PushMessage } from './push';
import type { EventChange, Notice } from './records';

// The server and the phone word a message alike, so it reads the same whichever of them tells the guest first.

type Wording = Record<Order['status'], (order: Order) => [title: string, body: string]>;

const ORDER_WORDING: Record<Locale, Wording> = {
  en: {
    in_preparation: ({ number }) => [`Order ${number} is in preparation`, 'We’ll tell you when it’s ready.'],
    ready: ({ number, seat }) => [
      `Order ${number} is ready`,
      seat ? `It’s on its way to ${seat}.` : 'Please collect it at the counter.',
    ],
    served: ({ number, lines }) => [
      `Order ${number} has been served`,
      sakeIdsOf(lines).length > 0 ? 'Enjoy. It’s in your sake list, ready to rate.' : 'Enjoy.',
    ],
    cancelled: ({ number, cancelReason }) => [
      `Order ${number} was cancelled`,
      cancelReason || 'You won’t be charged for it.',
    ],
  },
  ja: {
    in_preparation: ({ number }) => [`ご注文${number}番を準備しています`, 'ご用意ができたらお知らせします。'],
    ready: ({ number, seat }) => [
      `ご注文${number}番のご用意ができました`,
      seat ? `${seat}までお持ちします。` : 'カウンターでお受け取りください。',
    ],
    served: ({ number, lines }) => [
      `ご注文${number}番をお出ししました`,
      sakeIdsOf(lines).length > 0 ? 'ごゆっくりどうぞ。飲んだ記録にも追加しました。' : 'ごゆっくりどうぞ。',
    ],
    cancelled: ({ number, cancelReason }) => [
      `ご注文${number}番はキャンセルされました`,
      cancelReason || 'お代はかかりません。',
    ],
  },
};

export function orderMessage(order: Order, locale: Locale): PushMessage {
  const [title, body] = ORDER_WORDING[locale][order.status](order);
  return { key: `order-${order.id}-${order.status}`, title, body, target: { kind: 'order', id: order.id } };
}

export const noticeKey = (noticeId: string): string => `notice-${noticeId}`;

export const noticeMessage = (notice: Notice, locale: Locale): PushMessage => ({
  key: noticeKey(notice.id),
  title: localised(notice, 'title', locale),
  body: localised(notice, 'body', locale),
  target: { kind: 'notice', id: notice.id },
});

const EVENT_WORDING: Record<
  Locale,
  Record<EventChange['kind'], (event: string) => [title: string, body: string]>
> = {
  en: {
    calledOff: (event) => [`“${event}” has been called off`, 'We’re sorry. We hope to see you another time.'],
    moved: (event) => [
      `“${event}” has moved to another day`,
      'We’ve kept your place. Tap to see the new date.',
    ],
  },
  ja: {
    calledOff: (event) => [
      `「${event}」は中止になりました`,
      'ご参加を予定いただいていたところ、申し訳ございません。',
    ],
    moved: (event) => [
      `「${event}」の開催日が変わりました`,
      '参加予定はそのままです。新しい日程をご確認ください。',
    ],
  },
};

export function eventChangeMessage(change: EventChange, locale: Locale): PushMessage {
  const { id, kind, date } = change;
  const [title, body] = EVENT_WORDING[locale][kind](localised(change, 'title', locale));
  return { key: `event-${id}-${kind}-${date}`, title, body, target: { kind: 'event', id } };
}

const LAST_ORDERS_WORDING: Record<Locale, (time: string) => [title: string, body: string]> = {
  en: (time) => [`Last orders are at ${time}`, 'After that, the app takes no more orders tonight.'],
  ja: (time) => [`ラストオーダーは${time}です`, '以降、アプリからはご注文いただけません。'],
};

export function lastOrdersMessage(at: Instant, locale: Locale): PushMessage {
  const [title, body] = LAST_ORDERS_WORDING[locale](japanTime(at));
  return { key: `last-orders-${at}`, title, body, target: { kind: 'menu', id: '' } };
}
