import { latinName } from '../catalogue/names';
import type { Sake } from '../catalogue/records';
import { localised, type Locale } from '../language';
import { offerOn } from '../menu/offers';
import type { Menu, Offer } from '../menu/records';
import { shortPours, takeStock } from '../menu/stock';
import { refuse } from '../refusal';
import type { Visit } from '../visits/records';
import type { Order, OrderLine } from './records';
import { totalsOf } from './totals';

export type RequestedLine = Pick<OrderLine, 'sakeId' | 'menuItemId' | 'qty' | 'temperature'>;

export interface OrderRequest {
  orderId: string;
  lines: readonly RequestedLine[];
  note: string;
  /** The total that the guest saw. */
  expectedTotalJpy: number;
}

/** The bar at the moment of ordering, with the number that comes next. */
export interface BarState extends Pick<Order, 'number' | 'businessDay' | 'createdAt'> {
  menu: Menu;
  sakes: readonly Pick<Sake, 'id' | 'nameJa' | 'nameEn' | 'reading' | 'abv' | 'temperatures'>[];
  seats: readonly string[];
}

type NamedLine = Omit<OrderLine, 'servingMl' | 'unitPriceJpy'>;

export const sakeIdsOf = (lines: readonly { sakeId: string }[]): string[] => [
  ...new Set(lines.map((line) => line.sakeId)),
];

export const linesOf = <Line extends { sakeId: string }>({ sakeId }: Offer, lines: readonly Line[]): Line[] =>
  lines.filter((line) => line.sakeId === sakeId);

const itemFor = (menu: Menu, { sakeId, menuItemId }: RequestedLine) =>
  offerOn(menu, sakeId)?.items.find((item) => item.id === menuItemId);

/** Refuses the whole order if there are any such lines, naming them in both languages. */
function refuseAny(code: 'sold_out' | 'temperature_unavailable', lines: NamedLine[], menu: Menu): void {
  if (lines.length === 0) return;
  const label = (line: NamedLine, locale: Locale) => {
    const item = itemFor(menu, line);
    return localised(line.nameSnapshot, 'name', locale) + (item ? ` ${item.servingMl} ml` : '');
  };
  const joined = (part: (line: NamedLine) => string, comma: string) =>
    [...new Set(lines.map(part))].join(comma);
  refuse(code, {
    namesJa: joined((line) => label(line, 'ja'), '、'),
    namesEn: joined((line) => label(line, 'en'), ', '),
    menuItemIds: joined((line) => line.menuItemId, ','),
  });
}

/** Prices a request from the menu and reserves its stock, or refuses all of it. */
export function decideOrder(
  { orderId, lines: requested, note, expectedTotalJpy }: OrderRequest,
  visit: Visit,
  { menu, sakes, seats, ...stamp }: BarState,
): { order: Order; offers: Offer[] } {
  if (visit.seat === null && seats.length > 0) refuse('seat_required');
  const sakeOf = (line: RequestedLine) => sakes.find(({ id }) => id === line.sakeId) ?? refuse('not_found');
  const named = requested.map((line, index): NamedLine => {
    const sake = sakeOf(line);
    const nameSnapshot = { nameJa: sake.nameJa, nameEn: latinName(sake) };
    return { ...line, id: `${orderId}-${index + 1}`, orderId, nameSnapshot, abv: sake.abv };
  });
  const lines = named.flatMap((line): OrderLine[] => {
    const item = itemFor(menu, line);
    return item ? [{ ...line, servingMl: item.servingMl, unitPriceJpy: item.priceJpy }] : [];
  });
  const offers = sakeIdsOf(lines).flatMap((sakeId) => offerOn(menu, sakeId) ?? []);

  const offMenu = named.filter((line) => !itemFor(menu, line));
  const short = offers.flatMap((offer) => shortPours(offer, linesOf(offer, lines)));
  refuseAny('sold_out', [...offMenu, ...short], menu);
  const notOffered = lines.filter(
    (line) => line.temperature && !sakeOf(line).temperatures.includes(line.temperature),
  );
  refuseAny('temperature_unavailable', notOffered, menu);
  const totals = totalsOf(lines);
  if (totals.totalJpy !== expectedTotalJpy) refuse('price_changed', { totalJpy: totals.totalJpy });

  return {
    offers: offers.map((offer) => takeStock(offer, linesOf(offer, lines))),
    order: {
      id: orderId,
      userId: visit.userId,
      guestName: visit.guestName,
      visitId: visit.id,
      seat: visit.seat,
      walkIn: visit.userId === null,
      firstVisit: visit.firstVisit,
      lines,
      note,
      status: 'in_preparation',
      paymentStatus: 'unpaid',
      paymentRef: null,
      cancelReason: null,
      open: true,
      readyAt: null,
      servedAt: null,
      cancelledAt: null,
      counterRequestedAt: null,
      paidAt: null,
      receipt: null,
      writeOff: null,
      refund: null,
      ...stamp,
      ...totals,
    },
  };
}
