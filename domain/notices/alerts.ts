import type { Locale } from '../language';
import { linesInBrief } from '../orders/lines';
import type { Order } from '../orders/records';
import type { OpenCall } from '../visits/calls';
import type { CallReason } from '../visits/records';
import type { PushMessage } from './push';

/** Something that a guest has done, and that the staff must not miss. */
export type Alert = { kind: 'order' | 'cancellation'; order: Order } | { kind: 'call'; call: OpenCall };

type Wording = Record<'order' | 'cancellation', (who: string, number: number) => string> &
  Record<CallReason, (who: string) => string> & { someone: string };

const WORDING: Record<Locale, Wording> = {
  en: {
    order: (who, number) => `New order ${number}: ${who}`,
    cancellation: (who, number) => `${who} cancelled order ${number}`,
    advice: (who) => `${who} asks for advice`,
    water: (who) => `${who} asks for water`,
    bill: (who) => `${who} asks for the bill`,
    someone: 'A guest',
  },
  ja: {
    order: (who, number) => `新しい注文${number}番（${who}）`,
    cancellation: (who, number) => `${who}：お客様が注文${number}番をキャンセル`,
    advice: (who) => `${who}：お酒の相談`,
    water: (who) => `${who}：お水`,
    bill: (who) => `${who}：お会計`,
    someone: '退会済み',
  },
};

/** The same words for the console's strip, its notification and the server's push. */
export function alertMessage(alert: Alert, locale: Locale): PushMessage {
  const words = WORDING[locale];
  const { id, seat, guestName } = alert.kind === 'call' ? alert.call.visit : alert.order;
  const who = seat ?? guestName ?? words.someone;
  const target = { kind: 'board', id } as const;
  if (alert.kind === 'call') {
    const { reason, calledAt } = alert.call;
    return { key: `board-${id}-${reason}-${calledAt}`, title: words[reason](who), body: '', target };
  }
  const { number, lines } = alert.order;
  const body = linesInBrief(lines, locale);
  return { key: `board-${id}-${alert.kind}`, title: words[alert.kind](who, number), body, target };
}
