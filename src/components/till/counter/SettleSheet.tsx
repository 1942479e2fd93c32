import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_BILL_ORDERS } from '../../../../domain/till/operations';
import { discountOn } from '../../../../domain/till/reductions';
import { amountOf } from '../../../../domain/till/tenders';
import { useDialogs } from '../../../context/dialogs';
import { useOnline } from '../../../context/online';
import { hapticSuccess } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { space } from '../../../theme';
import { formatYen, joinFacts } from '../../../utils/format';
import { describeTenders } from '../../../utils/receiptText';
import { Button, Callout, FormSheet, OptionSheet, Pill, Row, Text } from '../../common';
import { guestLabel } from '../../visits/labels';
import { BillParties } from './BillParties';
import { DiscountSheet } from './DiscountSheet';
import { ResolveChargeButton } from './ResolveChargeButton';
import { CashFields, TenderFields } from './TenderFields';
import { UnchargedCovers } from './UnchargedCovers';
import { useBill, type OpenBill } from './useBill';
import { useRecordPayment } from './useRecordPayment';
import { useTenders } from './useTenders';

export interface Settling {
  holderId: string;
  /** Starts with everyone at their seat ticked. */
  wholeTable?: boolean;
}

export function SettleSheet({ holderId, wholeTable = false, onClose }: Settling & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inform, toast } = useDialogs();
  const online = useOnline();
  const bill = useBill(holderId, wholeTable);
  const { orders, dueJpy, companionIds } = bill;
  const draft = useTenders(dueJpy);
  const [wantsReceipt, setWantsReceipt] = useState(false);

  const { record, busy, lost, refusal } = useRecordPayment(({ id, tenders }, replyWasLost) => {
    const facts = { amount: formatYen(amountOf(tenders)), method: describeTenders(tenders, t) };
    hapticSuccess();
    onClose();
    if (replyWasLost)
      void inform({ title: t('till.counter.recorded'), message: t('till.counter.done', facts) });
    else toast(t('till.counter.done', facts));
    if (wantsReceipt) navigation.navigate('PaymentReceipt', { paymentId: id });
  });

  const { tenders } = draft;
  const tooMany = orders.length > MAX_BILL_ORDERS;
  const recording = (leaving: boolean) => ({
    disabled: !online || busy || !tenders || orders.length === 0 || tooMany,
    onPress: () =>
      tenders && record({ orderIds: orders.map(({ id }) => id), tenders, leaving, companionIds }),
  });
  const action = (
    <>
      {lost && <Callout tone="warning" text={t('till.counter.unsure')} />}
      {tooMany && <Callout tone="danger" text={t('till.counter.tooMany', { limit: MAX_BILL_ORDERS })} />}
      {bill.changed && !busy && !lost && !refusal && (
        <Callout tone="warning" text={t('till.counter.changed')} />
      )}
      <ResolveChargeButton refusal={refusal} orders={orders} onResolved={onClose} />
      <Button label={t('till.counter.record')} detail={formatYen(dueJpy)} busy={busy} {...recording(false)} />
      {bill.freesSeat && (
        <Button
          kind="secondary"
          icon="exit-outline"
          label={t('till.counter.recordAndFree')}
          {...recording(true)}
        />
      )}
    </>
  );

  return (
    <FormSheet
      title={t('till.counter.take')}
      action={action}
      dirty={draft.shares.length > 1}
      refusal={online ? refusal : { code: 'offline' }}
      onClose={onClose}
    >
      <Text variant="display" align="center" aria-live="polite">
        {formatYen(dueJpy)}
      </Text>
      <BillParties bill={bill} />
      {bill.comingJpy > 0 && (
        <Callout text={t('till.counter.notServed', { amount: formatYen(bill.comingJpy) })} />
      )}
      <UnchargedCovers bill={bill} />
      <Row wrap style={{ columnGap: space.sm, rowGap: space.xs }}>
        <AnotherParty bill={bill} />
        <Discount bill={bill} />
        <Pill
          role="checkbox"
          aria-checked={wantsReceipt}
          label={t('till.receipt.title')}
          trailingIcon={wantsReceipt ? 'checkbox' : 'square-outline'}
          selected={wantsReceipt}
          onPress={() => setWantsReceipt(!wantsReceipt)}
        />
      </Row>
      {dueJpy > 0 && <TenderFields draft={draft} />}
      {draft.cashJpy > 0 && <CashFields draft={draft} />}
    </FormSheet>
  );
}

/** Friends along the counter have a seat each. */
function AnotherParty({ bill }: { bill: OpenBill }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  if (bill.elsewhere.length === 0) return null;
  return (
    <>
      <Pill label={t('till.counter.another')} trailingIcon="add" onPress={() => setChoosing(true)} />
      {choosing && (
        <OptionSheet
          title={t('till.counter.anotherTitle')}
          options={bill.elsewhere.map((party) => ({
            value: party,
            label: joinFacts(
              party.seat,
              guestLabel(party, t),
              t('orders.shortNumber', { number: party.tab.payable[0]?.number }),
              formatYen(party.tab.dueJpy),
            ),
          }))}
          onChoose={(party) => bill.tick(party, party.tab.payable)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function Discount({ bill: { orders } }: { bill: OpenBill }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const discountJpy = discountOn(orders);
  if (orders.length === 0) return null;
  return (
    <>
      <Pill
        label={joinFacts(t('till.discount.title'), discountJpy > 0 && formatYen(-discountJpy))}
        selected={discountJpy > 0}
        onPress={() => setEditing(true)}
      />
      {editing && <DiscountSheet orders={orders} onClose={() => setEditing(false)} />}
    </>
  );
}
