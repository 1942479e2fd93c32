import { seatName } from '../bar/forms';
import { TEMPERATURES } from '../catalogue/vocabulary';
import type { HistoryEntry } from '../journal/records';
import { MAX_FLIGHT_SAKES } from '../menu/records';
import { returns, type OperationTable } from '../operation';
import { choice, flag, id, instant, list, shape, text, whole } from '../schema';
import { MAX_HEADS } from '../visits/covers';
import { MAX_LINES, MAX_QTY, type Order } from './records';

export type OrderRefusal =
  | 'sold_out'
  | 'off_menu'
  | 'price_changed'
  | 'temperature_unavailable'
  | 'ordering_paused'
  | 'past_last_orders'
  | 'too_much_unserved'
  | 'tab_closed'
  | 'cover_charged'
  | 'order_cancelled'
  | 'order_written_off'
  | 'order_not_ready'
  | 'too_late_to_cancel'
  | 'reason_required';

export interface Placement {
  order: Order;
  /** The id had been used already, and `order` is what was ordered then. */
  repeated: boolean;
}

export interface GuestRecord {
  visits: number;
  /** Newest first. */
  glasses: Pick<HistoryEntry, 'id' | 'sakeId' | 'businessDay'>[];
}

const MAX_ORDER_NOTE = 100;
export const MAX_REASON = 200;

export const orderNoteForm = shape({ note: text(0, MAX_ORDER_NOTE) });
export const reasonForm = shape({ reason: text(1, MAX_REASON) });

/** The sakes and wares that the bar has run out of, which must not go back on sale. */
export const soldOutIds = () => list(id(), 0, MAX_LINES * MAX_FLIGHT_SAKES).optional();

const cartLine = shape({
  menuItemId: id(),
  sakeIds: list(id(), 0, MAX_FLIGHT_SAKES),
  qty: whole(1, MAX_QTY),
  temperature: choice(TEMPERATURES).nullable(),
});
const cart = {
  orderId: id(),
  lines: list(cartLine, 1, MAX_LINES),
  note: text(0, MAX_ORDER_NOTE),
  expectedTotalJpy: whole(0, Number.MAX_SAFE_INTEGER),
};
/** `served` says that it is on the table already. */
const spokenCart = { ...cart, served: flag().optional() };

export const ORDERS_PER_PAGE = 50;

export const orderOperations = {
  /** The page of the guest's own orders that follows this one, newest first. */
  earlierOrders: {
    access: 'guest',
    input: shape({ createdAt: instant(), number: whole(1, Number.MAX_SAFE_INTEGER) }),
    result: returns<Order[]>(),
  },
  /** Null unless it is the guest's own. */
  ownOrder: { access: 'guest', input: shape({ orderId: id() }), result: returns<Order | null>() },
  placeOrder: { access: 'guest', input: shape(cart), result: returns<Placement>() },
  /** Always starts a party of its own, whoever else is or was at that seat. `heads` pay the cover. */
  placeWalkInOrder: {
    access: 'staff',
    input: shape({ ...spokenCart, seat: seatName().nullable(), heads: whole(0, MAX_HEADS).optional() }),
    result: returns<Placement>(),
  },
  placeTabOrder: {
    access: 'staff',
    input: shape({ ...spokenCart, holderId: id() }),
    result: returns<Placement>(),
  },
  /** How many of a party pay the cover. Once they have ordered, any more get an order of their own at once. */
  setHeadCount: {
    access: 'staff',
    input: shape({ holderId: id(), heads: whole(0, MAX_HEADS) }),
    result: returns(),
  },
  /** Bills, as served, whatever cover these parties have yet to be charged. */
  chargeCovers: { access: 'staff', input: shape({ holderIds: list(id(), 1, MAX_HEADS) }), result: returns() },
  advanceOrder: {
    access: 'staff',
    input: shape({ orderId: id(), to: choice(['ready', 'served'] as const) }),
    result: returns(),
  },
  /** Ready and Served in one commit, with one notification. */
  serveAtOnce: { access: 'staff', input: shape({ orderId: id() }), result: returns() },
  /** Staff must give a reason. A guest cancelling their own order sends an empty one. */
  cancelOrder: {
    access: 'guest',
    input: shape({ orderId: id(), reason: text(0, MAX_REASON), soldOutIds: soldOutIds() }),
    result: returns(),
  },
  markSoldOut: { access: 'staff', input: shape({ soldOutIds: soldOutIds() }), result: returns() },
  guestRecord: { access: 'staff', input: shape({ holderId: id() }), result: returns<GuestRecord>() },
  dismissCancellation: {
    access: 'guest',
    input: shape({ orderId: id(), side: choice(['guest', 'staff'] as const) }),
    result: returns(),
  },
} satisfies OperationTable;
