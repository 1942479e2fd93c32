import { yupResolver } from '@hookform/resolvers/yup';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { orderNoteForm } from '../../domain/orders/operations';
import { isTemporary, type Refusal } from '../../domain/refusal';
import {
  Button,
  Callout,
  Card,
  EmptyState,
  FormField,
  Loadable,
  RefusalNote,
  Screen,
  Spinner,
  Stack,
  Text,
  TopBar,
} from '../components/common';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { CartRow } from '../components/orders/cart/CartRow';
import { OrderingNote } from '../components/orders/OrderingNote';
import { OrderTotals } from '../components/orders/OrderTotals';
import { CheckInButton } from '../components/visits/CheckInButton';
import { CoverNote } from '../components/visits/CoverNote';
import { SeatLink } from '../components/visits/SeatLink';
import { useOnline } from '../context/online';
import { hapticSuccess } from '../device/haptics';
import { useTranslation } from '../i18n';
import { useAction, useAppDispatch, useAppSelector, useMenuLoading } from '../store/hooks';
import {
  keyOfLine,
  noteChanged,
  selectCartLines,
  selectCartNote,
  selectCartSize,
  selectPlaced,
} from '../store/orders/cart';
import { placeCart, selectCartTotals, selectCheckedLines, selectCoversDue } from '../store/orders/checkout';
import { useOrderingHours } from '../store/orders/lastOrders';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';
import { formatYen } from '../utils/format';

export default function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { t } = useTranslation();
  const openMenu = useOpenMenu();
  const filled = useAppSelector(selectCartSize) > 0;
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
  const coversDue = useAppSelector(selectCoversDue);
  const storedNote = useAppSelector(selectCartNote);
  const form = useForm({ resolver: yupResolver(orderNoteForm), defaultValues: { note: storedNote } });
  const { run, busy, refusal } = useAction(placeCart, lines);

  const place = form.handleSubmit(async ({ note }) => {
    const outcome = await run({ note, expectedTotalJpy: totals.totalJpy });
    if (!outcome.ok && outcome.refusal.code === 'seat_required') onSeatNeeded();
  });

  function editNote(note: string) {
    form.setValue('note', note, { shouldValidate: true });
    dispatch(noteChanged(note));
  }

  // A missing seat has its own screen, and a pause its own notice, which ends when the pause does.
  const dealtWith = refusal?.code === 'seat_required' || refusal?.code === 'ordering_paused';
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
      <Loadable {...useMenuLoading()}>
        {checkedLines.map((checked) => (
          <CartRow key={keyOfLine(checked.line)} checked={checked} placing={busy} />
        ))}
        <CoverNote due={coversDue} />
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

/** Shown when an order whose reply was lost turns out to have arrived, and the cart has been edited since. */
function ChangedCartNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placed = useAppSelector(selectPlaced);
  const anyKept = useAppSelector(selectCartSize) > 0;
  if (!placed?.changedSince) return null;
  const { number, orderId } = placed;
  return (
    <Stack gap="xs">
      <Callout tone="warning" text={t('orders.cart.changed', { number })} />
      <Button
        kind="plain"
        size="small"
        label={t('orders.viewOrder', { number })}
        onPress={() => navigation.navigate('OrderStatus', { orderId })}
      />
      {anyKept && <Text variant="label">{t('orders.cart.keptRest')}</Text>}
    </Stack>
  );
}

interface OrderButtonProps {
  totalJpy: number;
  busy: boolean;
  refusal: Refusal | null;
  onPress: () => void;
}

/** The cart's main button, with whatever stands in its way. */
function OrderButton({ totalJpy, busy, refusal, onPress }: OrderButtonProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { stop } = useOrderingHours();
  if (!useActiveVisit()) return <CheckInButton />;
  return (
    <>
      <OrderingNote />
      {!stop && <Obstacle refusal={refusal} />}
      <Button
        label={t('orders.cart.place')}
        detail={formatYen(totalJpy)}
        busy={busy}
        disabled={!online || stop !== null}
        onPress={onPress}
      />
    </>
  );
}

function Obstacle({ refusal }: { refusal: Refusal | null }) {
  const { t } = useTranslation();
  if (refusal && isTemporary(refusal)) return <Callout tone="danger" text={t('orders.cart.unconfirmed')} />;
  return <RefusalNote refusal={refusal} />;
}
