import { latinName } from '../catalogue/names';
import type { Sake } from '../catalogue/records';
import { localised, type Bilingual, type Locale } from '../language';
import { shortOf, takeStock, withBottlesOpened } from '../menu/draws';
import { glassOf, portionOf, wareOn } from '../menu/portions';
import { COVER_ID, type Menu } from '../menu/records';
import { refuse } from '../refusal';
import { withCoversCharged } from '../visits/covers';
import type { Visit } from '../visits/records';
import { coverDue, coversIn, sakeIdsOf, type RequestedLine } from './lines';
import type { Order, OrderLine } from './records';
import { totalsOf } from './totals';

export interface OrderRequest {
  orderId: string;
  lines: readonly RequestedLine[];
  note: string;
  /** The total that the guest saw. */
  expectedTotalJpy: number;
  spoken?: boolean;
}

/** The bar at the moment of ordering, with the number that comes next. */
export interface BarState extends Pick<Order, 'number' | 'businessDay' | 'createdAt'> {
  menu: Menu;
  sakes: readonly Pick<Sake, 'id' | 'nameJa' | 'nameEn' | 'reading' | 'abv' | 'temperatures'>[];
  seats: readonly string[];
}

type Named = Pick<OrderLine, 'menuItemId' | 'nameSnapshot'>;

const isLine = (line: Named): line is OrderLine => 'kind' in line;

const sakeIn = ({ sakes }: BarState, sakeId: string) =>
  sakes.find(({ id }) => id === sakeId) ?? refuse('not_found');

function snapshotOf(bar: BarState, sakeId: string) {
  const sake = sakeIn(bar, sakeId);
  return { nameSnapshot: { nameJa: sake.nameJa, nameEn: latinName(sake) }, abv: sake.abv };
}

function nameOf(bar: BarState, wanted: RequestedLine): Bilingual<'name'> {
  const ware = wareOn(bar.menu, wanted.menuItemId);
  if (ware) return { nameJa: ware.nameJa, nameEn: ware.nameEn };
  return snapshotOf(bar, glassOf(wanted) ?? refuse('off_menu')).nameSnapshot;
}

/** Only a name, if the bar no longer sells it. */
function lineFor(
  bar: BarState,
  wanted: RequestedLine,
  ids: Pick<OrderLine, 'id' | 'orderId'>,
): OrderLine | Named {
  const { menuItemId, qty, temperature } = wanted;
  const nameSnapshot = nameOf(bar, wanted);
  const portion = portionOf(bar.menu, wanted);
  if (!portion) return { menuItemId, nameSnapshot };
  const pours = portion.pours.map((pour) => ({ ...pour, ...snapshotOf(bar, pour.sakeId) }));
  const sakeId = portion.kind === 'glass' ? glassOf(wanted) : null;
  return { ...portion, ...ids, sakeId, nameSnapshot, pours, qty, compedQty: 0, temperature };
}

const isOffered = (bar: BarState, { sakeId, temperature }: OrderLine): boolean =>
  temperature === null || (sakeId !== null && sakeIn(bar, sakeId).temperatures.includes(temperature));

/** Refuses the whole order if there are any such lines, naming them in both languages. */
function refuseAny(code: 'sold_out' | 'temperature_unavailable', lines: Named[]): void {
  if (lines.length === 0) return;
  const label = (line: Named, locale: Locale) =>
    localised(line.nameSnapshot, 'name', locale) +
    (isLine(line) && line.sakeId ? ` ${line.servingMl} ml` : '');
  const joined = (part: (line: Named) => string, comma: string) => [...new Set(lines.map(part))].join(comma);
  refuse(code, {
    namesJa: joined((line) => label(line, 'ja'), '、'),
    namesEn: joined((line) => label(line, 'en'), ', '),
    menuItemIds: joined((line) => line.menuItemId, ','),
  });
}

/**
 * Prices a request from the menu, adds any cover that is due and reserves the stock, or refuses all of it.
 * The menu and the visit come back the very same if nothing in them changed.
 */
export function decideOrder(
  { orderId, lines: requested, note, expectedTotalJpy, spoken = false }: OrderRequest,
  visit: Visit,
  bar: BarState,
): { order: Order; menu: Menu; visit: Visit } {
  const { menu, sakes, seats, ...stamp } = bar;
  // Staff know where a guest who spoke to them is, even one who has chosen no seat.
  if (!spoken && visit.seat === null && seats.length > 0) refuse('seat_required');
  if (requested.some(({ menuItemId }) => menuItemId === COVER_ID)) refuse('invalid_input');
  const named = [...requested, ...coverDue(menu, visit.covers)].map((line, index) =>
    lineFor(bar, line, { id: `${orderId}-${index + 1}`, orderId }),
  );
  const lines = named.filter(isLine);

  refuseAny('sold_out', [...named.filter((line) => !isLine(line)), ...shortOf(menu, lines)]);
  const notOffered = lines.filter((line) => !isOffered(bar, line));
  refuseAny('temperature_unavailable', notOffered);
  const totals = totalsOf(lines, menu);
  if (totals.totalJpy !== expectedTotalJpy) refuse('price_changed', { totalJpy: totals.totalJpy });

  return {
    menu: withBottlesOpened(takeStock(menu, lines), sakeIdsOf(lines), stamp.createdAt),
    visit: withCoversCharged(visit, coversIn(lines)),
    order: {
      id: orderId,
      userId: visit.userId,
      guestName: visit.guestName,
      visitId: visit.id,
      seat: visit.seat,
      walkIn: visit.userId === null,
      spoken,
      firstVisit: visit.firstVisit,
      lines,
      pricesIncludeTax: menu.pricesIncludeTax,
      discountJpy: 0,
      note,
      status: 'in_preparation',
      paymentStatus: 'unpaid',
      paymentRef: null,
      cancelReason: null,
      cancellationUnseenBy: null,
      open: true,
      readyAt: null,
      servedAt: null,
      cancelledAt: null,
      counterRequestedAt: null,
      paidAt: null,
      takenOff: [],
      receipt: null,
      voidedReceipts: [],
      writeOff: null,
      reinstatements: 0,
      refund: null,
      ...stamp,
      ...totals,
    },
  };
}
