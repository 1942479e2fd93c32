import { yupResolver } from '@hookform/resolvers/yup';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { orderNoteForm } from '../../domain/orders/operations';
import { Button, Card, EmptyState, FormField, Loadable, Screen, Spinner, TopBar } from '../components/common';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { CartRow } from '../components/orders/cart/CartRow';
import { ChangedCartNote } from '../components/orders/cart/ChangedCartNote';
import { OrderButton } from '../components/orders/cart/OrderButton';
import { OrderTotals } from '../components/orders/OrderTotals';
import { SeatLink } from '../components/visits/SeatLink';
import { hapticSuccess } from '../device/haptics';
import { useAction, useAppDispatch, useAppSelector, useFeedLoading } from '../store/hooks';
import {
  keyOfLine,
  noteChanged,
  selectCartLines,
  selectCartNote,
  selectGlassCount,
  selectPlaced,
} from '../store/orders/cart';
import { placeCart, selectCartTotals, selectCheckedLines } from '../store/orders/checkout';
import type { ScreenProps } from '../types/routes';

export default function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { t } = useTranslation();
  const openMenu = useOpenMenu();
  const filled = useAppSelector(selectGlassCount) > 0;
  const placed = useAppSelector(selectPlaced);
  const [placedEarlier] = useState(placed);

  // Follows the cart rather than the reply, because an order whose reply was lost arrives by its feed.
  const newOrderId = placed !== placedEarlier && !placed?.changedSince ? placed?.orderId : undefined;
  useFocusEffect(
    useCallback(() => {
      if (!newOrderId) return;
      hapticSuccess();
      navigation.popTo('OrderStatus', { orderId: newOrderId });
    }, [navigation, newOrderId]),
  );

  if (filled)
    return <Checkout key={placed?.orderId} onSeatNeeded={() => navigation.navigate('ChooseSeat')} />;
  return (
    <Screen scroll padding="lg" header={<TopBar title={t('orders.cart.title')} />}>
      <ChangedCartNote />
      {newOrderId ? (
        <Spinner />
      ) : (
        <EmptyState title={t('orders.cart.empty')} hint={t('orders.cart.emptyHint')}>
          <Button label={t('menu.open')} onPress={openMenu} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Checkout({ onSeatNeeded }: { onSeatNeeded: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectCartLines);
  const checkedLines = useAppSelector(selectCheckedLines);
  const totals = useAppSelector(selectCartTotals);
  const storedNote = useAppSelector(selectCartNote);
  const form = useForm({ resolver: yupResolver(orderNoteForm), defaultValues: { note: storedNote } });
  const { run, busy, refusal } = useAction(placeCart);
  const [sentLines, setSentLines] = useState(lines);

  const place = form.handleSubmit(async ({ note }) => {
    setSentLines(lines);
    const outcome = await run({ note, expectedTotalJpy: totals.totalJpy });
    if (!outcome.ok && outcome.refusal.code === 'seat_required') onSeatNeeded();
  });

  function editNote(note: string) {
    form.setValue('note', note, { shouldValidate: true });
    dispatch(noteChanged(note));
  }

  // A missing seat has its own screen, and a pause its own notice, which ends when the pause does.
  const dealtWith =
    lines !== sentLines || refusal?.code === 'seat_required' || refusal?.code === 'ordering_paused';
  return (
    <Screen
      scroll
      padding="lg"
      gap="lg"
      header={<TopBar title={t('orders.cart.title')} />}
      footer={
        <OrderButton
          totalJpy={totals.totalJpy}
          busy={busy}
          refusal={dealtWith ? null : refusal}
          onPress={place}
        />
      }
    >
      <ChangedCartNote />
      <Loadable {...useFeedLoading('menu', 'catalogue')}>
        {checkedLines.map((checked) => (
          <CartRow key={keyOfLine(checked.line)} checked={checked} placing={busy} />
        ))}
        <FormField
          control={form.control}
          name="note"
          label={t('orders.cart.note')}
          placeholder={t('orders.cart.notePlaceholder')}
          enterKeyHint="done"
          readOnly={busy}
          onChangeText={editNote}
        />
        <SeatLink />
        <Card padding="xl">
          <OrderTotals totals={totals} />
        </Card>
      </Loadable>
    </Screen>
  );
}
