import { yupResolver } from '@hookform/resolvers/yup';
import { useReducer, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { orderNoteForm } from '../../../../domain/orders/operations';
import { useDialogs } from '../../../context/dialogs';
import { hapticSuccess } from '../../../device/haptics';
import { newId } from '../../../device/ids';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectMenu } from '../../../store/menu/offers';
import { cartSlice, orderIdChosen, orderPlaced } from '../../../store/orders/cart';
import { cartTotals, requestedLines } from '../../../store/orders/checkout';
import { useDiscardGuard } from '../../common';

export type WalkInDraft = ReturnType<typeof useWalkInDraft>;

/** A walk-in's order, kept by the same rules as a guest's cart but apart from the staff member's own. */
export function useWalkInDraft(firstSeat: string | null, onPlaced: () => void) {
  const { t } = useTranslation();
  const { inform, toast } = useDialogs();
  const [cart, edit] = useReducer(cartSlice.reducer, cartSlice.getInitialState());
  const [seat, setSeat] = useState(firstSeat);
  const form = useForm({ resolver: yupResolver(orderNoteForm), defaultValues: { note: '' } });
  const { run, busy, refusal } = useOperation('placeWalkInOrder');
  const { lines } = cart;
  const totals = cartTotals(lines, useAppSelector(selectMenu));
  const leave = useDiscardGuard(lines.length > 0);

  const place = form.handleSubmit(async ({ note }) => {
    const orderId = cart.orderId ?? newId();
    edit(orderIdChosen(orderId));
    const outcome = await run({
      orderId,
      seat,
      note,
      lines: requestedLines(lines),
      expectedTotalJpy: totals.totalJpy,
    });
    if (!outcome.ok) return;

    const { order } = outcome.result;
    const { placed } = cartSlice.reducer({ ...cart, orderId, note }, orderPlaced(order));
    edit(orderPlaced(order));
    // An earlier try got through although its reply did not.
    if (placed?.changedSince || order.seat !== seat) {
      const title = t('orders.walkIn.placed', { number: order.number });
      return inform({ title, message: t('orders.walkIn.changed') });
    }
    hapticSuccess();
    onPlaced();
    toast(t('orders.walkIn.placed', { number: order.number }));
    leave();
  });

  return { lines, edit, seat, setSeat, totals, control: form.control, place, busy, refusal };
}
