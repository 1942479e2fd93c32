import { localised, type Locale } from '../language';
import { portionOf, type MenuChoice, type Portion, type Goods } from '../menu/portions';
import { COVER_ID } from '../menu/records';
import { sumOf } from '../numbers';
import type { PlainDate } from '../time';
import type { Covers } from '../visits/records';
import type { Order, OrderLine } from './records';
import { canWriteOff } from './tab';

/** All that the server accepts of a line: it does the pricing itself. */
export interface RequestedLine extends MenuChoice, Pick<OrderLine, 'qty' | 'temperature'> {}

/** Every sake that these lines pour, once each. */
export const sakeIdsOf = (lines: readonly Pick<Portion, 'pours'>[]): string[] => [
  ...new Set(lines.flatMap(({ pours }) => pours.map(({ sakeId }) => sakeId))),
];

/** The line that a party's next order gains, if any of them has yet to be charged the cover. */
export function coverDue(goods: Goods, { heads, charged }: Covers): (RequestedLine & Portion)[] {
  const line = { menuItemId: COVER_ID, sakeIds: [], qty: heads - charged, temperature: null };
  const portion = portionOf(goods, line);
  return portion && line.qty > 0 ? [{ ...line, ...portion }] : [];
}

export const coversIn = (lines: readonly OrderLine[]): number =>
  sumOf(lines, ({ kind, qty }) => (kind === 'cover' ? qty : 0));

/** Nobody chose anything in it. */
export const isCoverAlone = ({ lines }: Order): boolean => lines.every(({ kind }) => kind === 'cover');

export const guestMayCancel = (order: Order): boolean =>
  order.status === 'in_preparation' && !isCoverAlone(order);

/** The cover that could stay on the bill if the rest were written off: today's, of a party that still has a tab. */
export const coverToKeep = (order: Order, today: PlainDate): OrderLine | undefined =>
  canWriteOff(order) && order.businessDay === today && (order.walkIn || order.userId) && !isCoverAlone(order)
    ? order.lines.find(({ kind, qty, compedQty }) => kind === 'cover' && qty > compedQty)
    : undefined;

export const flightsOf = ({ lines, status }: Order): OrderLine[] =>
  status === 'cancelled' ? [] : lines.filter(({ kind }) => kind === 'flight');

export const linesInBrief = (
  lines: readonly Pick<OrderLine, 'nameSnapshot' | 'qty'>[],
  locale: Locale,
): string => lines.map((line) => `${localised(line.nameSnapshot, 'name', locale)} × ${line.qty}`).join(' · ');
