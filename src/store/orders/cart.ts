import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pricing } from '../../../domain/menu/records';
import { sumOf } from '../../../domain/numbers';
import { sakeIdsOf, type RequestedLine } from '../../../domain/orders/lines';
import { MAX_LINES, MAX_QTY, type Order, type OrderLine } from '../../../domain/orders/records';
import { feedsDelivered } from '../sync/feeds';

/** The size and price are as they were when the line was chosen, kept so that a change can be pointed out. */
export type CartLine = RequestedLine & Pricing & Pick<OrderLine, 'servingMl' | 'unitPriceJpy'>;

type LineIdentity = Omit<RequestedLine, 'qty'>;

interface CartState {
  lines: CartLine[];
  note: string;
  /** Chosen before the first attempt and kept until its order is seen, so that no retry can order twice. */
  orderId: string | null;
  /** The order that this cart last became, and whether the cart had been changed since it was sent. */
  placed: { orderId: string; number: number; changedSince: boolean } | null;
}

const initialState: CartState = { lines: [], note: '', orderId: null, placed: null };

export const keyOfLine = ({ menuItemId, sakeIds, temperature }: LineIdentity): string =>
  [menuItemId, ...sakeIds, temperature].join('/');

export const findLine = <Line extends LineIdentity>(lines: readonly Line[], wanted: LineIdentity) =>
  lines.find((line) => keyOfLine(line) === keyOfLine(wanted));

/** What was chosen for an order, as lines of a cart. Nobody chooses the cover. */
export const reorderOf = ({
  lines,
  pricesIncludeTax,
}: Pick<Order, 'lines' | 'pricesIncludeTax'>): CartLine[] =>
  lines
    .filter(({ kind }) => kind !== 'cover')
    .map((line) => {
      const { menuItemId, servingMl, unitPriceJpy, qty, temperature } = line;
      return {
        menuItemId,
        sakeIds: sakeIdsOf([line]),
        servingMl,
        unitPriceJpy,
        pricesIncludeTax,
        qty,
        temperature,
      };
    });

/** Takes what was ordered out of the cart and leaves the rest. */
function settle(cart: CartState, order: Order): void {
  if (order.id !== cart.orderId) return;
  const ordered = reorderOf(order);
  const sameNote = cart.note.trim() === order.note;
  const sameLines =
    cart.lines.length === ordered.length &&
    cart.lines.every((line) => findLine(ordered, line)?.qty === line.qty);
  cart.lines = cart.lines
    .map((line) => ({ ...line, qty: line.qty - (findLine(ordered, line)?.qty ?? 0) }))
    .filter((line) => line.qty > 0);
  if (sameNote || cart.lines.length === 0) cart.note = '';
  cart.orderId = null;
  cart.placed = { orderId: order.id, number: order.number, changedSince: !sameLines || !sameNote };
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    lineAdded(cart, { payload }: PayloadAction<CartLine>) {
      if (cart.lines.length === 0) cart.placed = null;
      const held = findLine(cart.lines, payload);
      if (held) Object.assign(held, payload, { qty: Math.min(MAX_QTY, held.qty + payload.qty) });
      else if (cart.lines.length < MAX_LINES) cart.lines.push(payload);
    },
    /** A line that reaches zero leaves the cart. */
    quantityChanged(cart, { payload }: PayloadAction<{ line: LineIdentity; qty: number }>) {
      const held = findLine(cart.lines, payload.line);
      if (held) held.qty = payload.qty;
      cart.lines = cart.lines.filter((line) => line.qty > 0);
      if (cart.lines.length === 0) cart.note = '';
    },
    temperatureChanged(
      cart,
      { payload }: PayloadAction<{ line: LineIdentity; to: CartLine['temperature'] }>,
    ) {
      const held = findLine(cart.lines, payload.line);
      const twin = findLine(cart.lines, { ...payload.line, temperature: payload.to });
      if (!held || held === twin) return;
      if (!twin) return void (held.temperature = payload.to);
      const moved = Math.min(held.qty, MAX_QTY - twin.qty);
      twin.qty += moved;
      held.qty -= moved;
      cart.lines = cart.lines.filter((line) => line.qty > 0);
    },
    noteChanged(cart, { payload }: PayloadAction<string>) {
      cart.note = payload;
    },
    orderIdChosen(cart, { payload }: PayloadAction<string>) {
      cart.orderId = payload;
    },
    orderPlaced: (cart, { payload }: PayloadAction<Order>) => settle(cart, payload),
  },
  // When the reply is lost, the order still arrives by its feed.
  extraReducers: (builder) =>
    builder.addCase(feedsDelivered, (cart, { payload }) => {
      const orders = payload.deliveries.find(({ feed }) => feed === 'orders')?.records;
      const order = cart.orderId && orders?.[cart.orderId];
      if (order) settle(cart, order as Order);
    }),
  selectors: {
    selectCartLines: (cart) => cart.lines,
    selectCartSize: (cart) => sumOf(cart.lines, (line) => line.qty),
    selectCartNote: (cart) => cart.note,
    selectPlaced: (cart) => cart.placed,
  },
});

export const { lineAdded, quantityChanged, temperatureChanged, noteChanged, orderIdChosen, orderPlaced } =
  cartSlice.actions;
export const { selectCartLines, selectCartSize, selectCartNote, selectPlaced } = cartSlice.selectors;
