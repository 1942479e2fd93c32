import { createSelector } from '@reduxjs/toolkit';
import { offerOn } from '../../../domain/menu/offers';
import type { Menu, MenuItem } from '../../../domain/menu/records';
import { shortPours } from '../../../domain/menu/stock';
import type { Outcome } from '../../../domain/operations';
import type { Placement } from '../../../domain/orders/operations';
import { linesOf, type RequestedLine } from '../../../domain/orders/placement';
import type { Order, Totals } from '../../../domain/orders/records';
import { totalsOf } from '../../../domain/orders/totals';
import { isTemporary } from '../../../domain/refusal';
import { newId } from '../../device/ids';
import { selectMenu } from '../menu/offers';
import { recordPreviewed } from '../sync/feeds';
import { askAndRefresh, pollFeeds } from '../sync/poll';
import type { AppThunk } from '../types';
import { findLine, lineAdded, orderIdChosen, orderPlaced, selectCartLines, type CartLine } from './cart';

/** A cart line held against the live menu. `item` is missing once its size has left the menu. */
export interface CheckedLine {
  line: CartLine;
  /** The same line at the menu's present size and price. */
  current: CartLine;
  item: MenuItem | undefined;
  short: boolean;
}

const checkLines = (lines: readonly CartLine[], menu: Menu): CheckedLine[] =>
  lines.map((line) => {
    const offer = offerOn(menu, line.sakeId);
    const item = offer?.items.find(({ id }) => id === line.menuItemId);
    return {
      line,
      current: item ? { ...line, servingMl: item.servingMl, unitPriceJpy: item.priceJpy } : line,
      item,
      short: !offer || shortPours(offer, linesOf(offer, lines)).includes(line),
    };
  });

/** At the menu's present prices, by the very function that the server decides with. */
export const cartTotals = (lines: readonly CartLine[], menu: Menu): Totals =>
  totalsOf(checkLines(lines, menu).map(({ current }) => current));

/** All that the server accepts of a line: it does the pricing itself. */
export const requestedLines = (lines: readonly CartLine[]): RequestedLine[] =>
  lines.map(({ sakeId, menuItemId, qty, temperature }) => ({ sakeId, menuItemId, qty, temperature }));

export const selectCheckedLines = createSelector([selectCartLines, selectMenu], checkLines);
export const selectCartTotals = createSelector([selectCartLines, selectMenu], cartTotals);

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
      dispatch(recordPreviewed({ feed: 'orders', id: orderId, record: outcome.result.order }));
      dispatch(orderPlaced(outcome.result.order));
    }
    return outcome;
  };

/** Tops the cart up to an earlier order, so that asking twice does not double it. */
export const refillCart =
  ({ lines }: Order): AppThunk =>
  (dispatch, getState) => {
    for (const { id, orderId, nameSnapshot, abv, ...line } of lines) {
      const missing = line.qty - (findLine(selectCartLines(getState()), line)?.qty ?? 0);
      if (missing > 0) dispatch(lineAdded({ ...line, qty: missing }));
    }
  };
