import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { HOUR, MINUTE } from '../../domain/time';
import { Masu } from '../assets/art/Masu';
import {
  Button,
  ButtonPair,
  Callout,
  Card,
  EmptyState,
  FactRow,
  IconButton,
  Loadable,
  RefusalNote,
  Row,
  Rule,
  Screen,
  Section,
  Stack,
  Text,
  TopBar,
} from '../components/common';
import { TonightsPicture } from '../components/journal/TonightsPicture';
import { OrderCard } from '../components/orders/OrderCard';
import { CallStaffSheet } from '../components/visits/CallStaffSheet';
import { CheckInButton } from '../components/visits/CheckInButton';
import { CheckOutButton } from '../components/visits/CheckOutButton';
import { SeatLink } from '../components/visits/SeatLink';
import { OwnCalls } from '../components/visits/OwnCalls';
import { useOnline } from '../context/online';
import { useTranslation } from '../i18n';
import { useAppSelector, useFeedLoading, useNow, useOperation } from '../store/hooks';
import { selectAlcoholTonight, selectOrders, selectTab, selectTabOrders } from '../store/orders/ownOrders';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';
import { formatYen, joinFacts } from '../utils/format';

export default function TonightScreen({ navigation }: ScreenProps<'Tonight'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('visit', 'orders');
  const visit = useActiveVisit();
  const orders = useAppSelector(selectTabOrders);

  const header = (
    <TopBar
      title={t('visits.tonight.title')}
      right={
        <IconButton
          icon="time-outline"
          label={t('orders.list.title')}
          onPress={() => navigation.navigate('Orders')}
        />
      }
    />
  );
  const running = visit !== undefined || orders.some((order) => order.open);
  if (loading.status !== 'ready' || !running) {
    return (
      <Screen scroll header={header}>
        <Loadable {...loading}>
          <NoTab />
        </Loadable>
      </Screen>
    );
  }
  return (
    <Screen scroll padding="lg" gap="xxl" header={header} footer={<TabActions />}>
      <Stack gap="md">
        <TabTotal />
        {visit && <AlcoholCard />}
      </Stack>
      <Section title={t('visits.tonight.orders')}>
        <Stack gap="md">
          {orders.map((order) => (
            <OrderCard
              key={order.id}
              order={order}
              onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
            />
          ))}
          {orders.length === 0 && <Text color="dim">{t('visits.tonight.noOrders')}</Text>}
        </Stack>
      </Section>
      <TonightsPicture />
      {visit && (
        <Stack gap="md">
          <SeatLink />
          <CheckOutButton visitId={visit.id} />
        </Stack>
      )}
    </Screen>
  );
}

/** Paying the last order closes a tab, and that is the news, whether or not the visit had ended. */
function NoTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const justPaid = useAppSelector(selectOrders).some(({ paidAt }) => paidAt !== null && now - paidAt < HOUR);
  return justPaid ? (
    <EmptyState pose="greeting" title={t('visits.tonight.settled')} hint={t('visits.tonight.farewell')}>
      <Button label={t('orders.list.title')} onPress={() => navigation.navigate('Orders')} />
      <TonightsPicture />
    </EmptyState>
  ) : (
    <EmptyState title={t('visits.tonight.away')} hint={t('visits.tonight.awayHint')}>
      <CheckInButton />
    </EmptyState>
  );
}

/** States no tax of its own: each order's was rounded once, and stands on that order's receipt. */
function TabTotal() {
  const { t } = useTranslation();
  const { dueJpy, comingJpy, paidJpy } = useAppSelector(selectTab);
  return (
    <Card gap="md" padding="xl">
      <Row gap="md">
        <Stack accessible fill>
          <Text>{joinFacts(t('visits.tonight.due'), t('common.taxIncluded'))}</Text>
          <Text variant="display">{formatYen(dueJpy)}</Text>
        </Stack>
        <Masu size={64} />
      </Row>
      {comingJpy + paidJpy > 0 && <Rule color="strongRule" />}
      {comingJpy > 0 && <FactRow label={t('visits.tonight.unserved')} value={formatYen(comingJpy)} />}
      {paidJpy > 0 && <FactRow label={t('visits.tonight.paid')} value={formatYen(paidJpy)} />}
    </Card>
  );
}

/** A plain fact with no target and no verdict, beside the easiest way to a glass of water. */
function AlcoholCard() {
  const { t } = useTranslation();
  const online = useOnline();
  const { grams, complete } = useAppSelector(selectAlcoholTonight);
  const { run, busy, refusal } = useOperation('callStaff');
  return (
    <Card gap="sm" padding="xl">
      <Row wrap gap="md" justify="space-between">
        <Stack accessible>
          <Text>{t('visits.tonight.alcohol')}</Text>
          <Text variant="title">
            {t(complete ? 'visits.tonight.grams' : 'visits.tonight.atLeastGrams', { grams })}
          </Text>
        </Stack>
        <Button
          kind="light"
          size="small"
          icon="water-outline"
          label={t('visits.calls.water.label')}
          busy={busy}
          disabled={!online}
          onPress={() => run({ reason: 'water' })}
        />
      </Row>
      <Text variant="caption">{t('visits.tonight.alcoholHint')}</Text>
      {!complete && <Text variant="caption">{t('visits.tonight.unknownAbv')}</Text>}
      <RefusalNote refusal={refusal} />
    </Card>
  );
}

function TabActions() {
  const { t } = useTranslation();
  const online = useOnline();
  const visit = useActiveVisit();
  const { payable } = useAppSelector(selectTab);
  const bill = useOperation('callStaff');
  const [calling, setCalling] = useState(false);

  if (!visit && payable.every((order) => order.counterRequestedAt !== null)) {
    return <Callout text={t('till.payment.waiting')} />;
  }
  return (
    <>
      <OwnCalls />
      <RefusalNote refusal={bill.refusal} />
      <ButtonPair
        minor={
          visit && {
            label: t('visits.calls.title'),
            icon: 'hand-left-outline',
            onPress: () => setCalling(true),
          }
        }
        main={{
          label: t('visits.calls.bill.label'),
          busy: bill.busy,
          disabled: !online,
          onPress: () => void bill.run({ reason: 'bill' }),
        }}
      />
      {calling && <CallStaffSheet onClose={() => setCalling(false)} />}
    </>
  );
}
