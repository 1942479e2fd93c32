import { findLine, lineAdded, noteChanged, selectCartLines } from '../orders/cart';
import { setListed } from '../journal/lists';
import { takeVisitorSlices } from '../sync/AccountStorage';
import type { AppThunk } from '../types';
import { seatCardScanned } from '../visits/seatCard';

/** What someone chose or finished before signing in becomes their account's. */
export const adoptVisitor = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { cart, seatCard, outbox } = await takeVisitorSlices();
  // A line that the account's own cart holds is not doubled.
  for (const line of cart?.lines ?? [])
    if (!findLine(selectCartLines(getState()), line)) dispatch(lineAdded(line));
  if (cart?.note) dispatch(noteChanged(cart.note));
  if (seatCard) dispatch(seatCardScanned(seatCard));
  for (const { listing } of Object.values(outbox?.edits ?? {}))
    if (listing) dispatch(setListed(listing.list, listing.itemId, listing.listed));
};
