import { createSelector } from '@reduxjs/toolkit';
import { portionsLeft, shortOf } from '../../../domain/menu/draws';
import { portionOf } from '../../../domain/menu/portions';
import type { Menu, Pricing } from '../../../domain/menu/records';
import type { Outcome } from '../../../domain/operations';
import { coverDue, type RequestedLine } from '../../../domain/orders/lines';
import type { Placement } from '../../../domain/orders/operations';
import type { Order, Totals } from '../../../domain/orders/records';
import { totalsOf } from '../../../domain/orders/totals';
import { isTemporary } from '../../../domain/refusal';
import { NO_COVERS } from '../../../domain/visits/covers';
import { newId } from '../../device/ids';
import { selectMenu } from '../menu/offers';
import type { RootState } from '../reducer';
import { recordsFetched } from '../sync/feeds';
import { askAndRefresh, pollFeeds } from '../sync/poll';
import type { AppThunk } from '../types';
import { selectVisit } from '../visits/ownVisit';
import {
  findLine,
  lineAdded,
  orderIdChosen,
  orderPlaced,
  reorderOf,
  selectCartLines,
  type CartLine,
} from './cart';

/** At the menu's present size and price. Nothing if none is left. */
export function cartLineFor(menu: Menu, wanted: RequestedLine): CartLine | undefined {
  const portion = portionOf(menu, wanted);
  if (!portion || portionsLeft(menu, portion) < 1) return undefined;
  const { servingMl, unitPriceJpy } = portion;
  return { ...wanted, servingMl, unitPriceJpy, pricesIncludeTax: menu.pricesIncludeTax };
}

/** A cart line held against the live menu. */
export interface CheckedLine {
  line: CartLine;
  /** The same line at the menu's present size and price. */
  current: CartLine;
  /** Null once it has left the menu. */
  left: number | null;
  short: boolean;
}

function checkLines(lines: readonly CartLine[], menu: Menu): CheckedLine[] {
  const onSale = lines.flatMap((line) => {
    const portion = portionOf(menu, line);
    return portion ? { ...line, ...portion, pricesIncludeTax: menu.pricesIncludeTax } : [];
  });
  const short = shortOf(menu, onSale);
  return lines.map((line) => {
    const current = findLine(onSale, line);
    if (!current) return { line, current: line, left: null, short: true };
    return { line, current, left: portionsLeft(menu, current), short: short.includes(current) };
  });
}

/** At the menu's present prices and with any cover that is due, by the very function that the server decides with. */
export function cartTotals(lines: readonly CartLine[], menu: Menu, covers = NO_COVERS): Totals & Pricing {
  const current = lines.map((line) => ({ ...line, ...portionOf(menu, line) }));
  const totals = totalsOf([...current, ...coverDue(menu, covers)], menu);
  return { ...totals, pricesIncludeTax: menu.pricesIncludeTax };
}

export const requestedLines = (lines: readonly CartLine[]): RequestedLine[] =>
  lines.map(({ menuItemId, sakeIds, qty, temperature }) => ({ menuItemId, sakeIds, qty, temperature }));

export const selectCovers = (state: RootState) => selectVisit(state)?.covers ?? NO_COVERS;

/** For how many people the cart's order will carry the cover. */
export const selectCoversDue = (state: RootState): number =>
  coverDue(selectMenu(state), selectCovers(state))[0]?.qty ?? 0;

export const selectCheckedLines = createSelector([selectCartLines, selectMenu], checkLines);
export const selectCartTotals = createSelector([selectCartLines, selectMenu, selectCovers], cartTotals);

export const placeCart =
  (seen: { note: string; expectedTotalJpy: number }): AppThunk<Promise<Outcome<Placement>>> =>
  async (dispatch, getState) => {
    const { cart } = getState();
    const orderId = cart.orderId ?? newId();
    dispatch(orderIdChosen(orderId));
    const lines = requestedLines(cart.lines);
    const outcome = await dispatch(askAndRefresh('placeOrder', { ...seen, orderId, lines }));

    if (!outcome.ok) {
      // The server may know a price or a stock that has not reached this phone.
      if (!isTemporary(outcome.refusal)) void dispatch(pollFeeds(['menu', 'visit']));
    } else if (getState().cart.orderId === orderId) {
      dispatch(recordsFetched({ feed: 'orders', records: [outcome.result.order] }));
      dispatch(orderPlaced(outcome.result.order));
    }
    return outcome;
  };

/** Tops the cart up to an earlier order, so that asking twice does not double it. */
export const refillCart =
  (order: Order): AppThunk =>
  (dispatch, getState) => {
    for (const line of reorderOf(order)) {
      const missing = line.qty - (findLine(selectCartLines(getState()), line)?.qty ?? 0);
      if (missing > 0) dispatch(lineAdded({ ...line, qty: missing }));
    }
  };
