import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useReducer, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { InputOf } from '../../../../domain/operations';
import { orderNoteForm } from '../../../../domain/orders/operations';
import type { Order } from '../../../../domain/orders/records';
import { holderIdOf } from '../../../../domain/orders/tab';
import { useDialogs } from '../../../context/dialogs';
import { hapticSuccess } from '../../../device/haptics';
import { newId } from '../../../device/ids';
import { useTranslation } from '../../../i18n';
import { selectSettings } from '../../../store/bar';
import { useAction, useAppSelector } from '../../../store/hooks';
import { selectMenu } from '../../../store/menu/offers';
import { selectCover } from '../../../store/menu/wares';
import { cartSlice, orderIdChosen, orderPlaced, type CartLine } from '../../../store/orders/cart';
import { cartTotals, requestedLines } from '../../../store/orders/checkout';
import { askAndRefresh } from '../../../store/sync/poll';
import { selectFloorVisits, useParties } from '../../../store/visits/floor';
import { useDiscardGuard } from '../../common';

/** A party that has a tab, or a new walk-in at a seat. */
export type Recipient = { holderId: string } | { seat: string | null };

export type Slip = ReturnType<typeof useSlip>;

const sendSlip = (to: Recipient, heads: number, order: Omit<InputOf<'placeTabOrder'>, 'holderId'>) =>
  'holderId' in to
    ? askAndRefresh('placeTabOrder', { ...order, ...to })
    : askAndRefresh('placeWalkInOrder', { ...order, ...to, heads });

const isFor = (order: Order, to: Recipient): boolean =>
  'holderId' in to ? holderIdOf(order) === to.holderId : order.walkIn && order.seat === to.seat;

/** With no seats and no parties there is nothing to ask. Once the chosen party has paid and left, it is nobody. */
function useRecipient(first: Recipient | undefined) {
  const { present, gone } = useParties();
  const { seats } = useAppSelector(selectSettings);
  const parties = [...present, ...gone];
  const [chosen, choose] = useState(
    first ?? (seats.length + parties.length === 0 ? { seat: null } : undefined),
  );
  const holderId = chosen && 'holderId' in chosen ? chosen.holderId : undefined;
  const party = parties.find((each) => each.holderId === holderId);
  const left = holderId !== undefined && !party;
  return { recipient: left ? undefined : chosen, party, left, choose };
}

/** A spoken order, kept by the same rules as a guest's cart but apart from the staff member's own. */
export function useSlip(firstRecipient: Recipient | undefined, firstLines: CartLine[], onPlaced: () => void) {
  const { t } = useTranslation();
  const { inform, toast } = useDialogs();
  const [cart, edit] = useReducer(cartSlice.reducer, { ...cartSlice.getInitialState(), lines: firstLines });
  const addressing = useRecipient(firstRecipient);
  const { recipient, party } = addressing;
  const [people, setPeople] = useState(1);
  const form = useForm({ resolver: yupResolver(orderNoteForm), defaultValues: { note: '' } });
  const { lines } = cart;
  const { run, busy, refusal } = useAction(
    sendSlip,
    useMemo(() => [lines, recipient], [lines, recipient]),
  );
  const [untouched] = useState(lines);
  const leave = useDiscardGuard(lines.length > 0 && lines !== untouched);

  // Null when there is no head count to ask for.
  const heads = useAppSelector(selectCover) && !party ? people : null;
  const visit = useAppSelector(selectFloorVisits).find(({ holderId }) => holderId === party?.holderId);
  const covers = visit?.covers ?? { heads: heads ?? 0, charged: 0 };
  const totals = cartTotals(lines, useAppSelector(selectMenu), covers);

  async function send(note: string, served: boolean) {
    if (!recipient) return;
    const orderId = cart.orderId ?? newId();
    edit(orderIdChosen(orderId));
    const request = {
      orderId,
      note,
      served,
      lines: requestedLines(lines),
      expectedTotalJpy: totals.totalJpy,
    };
    const outcome = await run(recipient, covers.heads, request);
    if (!outcome.ok) return;

    const { order } = outcome.result;
    const { placed } = cartSlice.reducer({ ...cart, orderId, note }, orderPlaced(order));
    const title = t(order.status === 'served' ? 'orders.spoken.billed' : 'orders.spoken.placed', {
      number: order.number,
    });
    edit(orderPlaced(order));
    // An earlier try got through although its reply did not.
    if (placed?.changedSince || !isFor(order, recipient))
      return inform({ title, message: t('orders.spoken.changed') });
    hapticSuccess();
    onPlaced();
    toast(title);
    leave();
  }

  return {
    ...addressing,
    lines,
    edit,
    heads,
    setPeople,
    covers,
    totals,
    busy,
    refusal,
    control: form.control,
    place: (served: boolean) => form.handleSubmit(({ note }) => send(note, served))(),
  };
}
