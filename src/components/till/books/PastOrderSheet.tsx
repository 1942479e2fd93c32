import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Order } from '../../../../domain/orders/records';
import { isPayable } from '../../../../domain/orders/tab';
import { isCorrectable, latestReceipt } from '../../../../domain/till/corrections';
import type { Adjustment, Receipt, TillEntry } from '../../../../domain/till/records';
import { signatureOf } from '../../../../domain/till/stamps';
import { useLocale, useTranslation } from '../../../i18n';
import { selectRole } from '../../../store/account/session';
import { useAppSelector, useLookupLoading } from '../../../store/hooks';
import { selectTill, useMayCorrect } from '../../../store/till/books';
import { usePaymentReceiptQuery } from '../../../store/till/payments';
import { formatDateTime, formatYen, joinFacts } from '../../../utils/format';
import { describeReceipt } from '../../../utils/receiptText';
import { Button, ButtonPair, Card, FactRow, Loadable, OptionSheet, Sheet, Stack, Text } from '../../common';
import { OrderSummary } from '../../orders/OrderSummary';
import { guestLabel } from '../../visits/labels';
import { ReceiptView } from '../ReceiptView';
import { ShareReceiptButton } from '../ShareReceiptButton';
import { MethodSheet, RefundSheet, ReinstateSheet, VoidSheet } from './CorrectionSheets';

interface Props {
  order: Order;
  /** The order's entries in the day that is open on the screen. */
  entries: TillEntry[];
  onSettle: () => void;
  onClose: () => void;
}

export function PastOrderSheet({ order, entries, onSettle, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { receipt, writeOff } = order;
  const locale = useLocale();
  const latest = latestReceipt(order);
  const words = latest && describeReceipt(order, latest, t, locale);
  const footer = (
    <>
      {receipt && (
        <>
          {words && <ShareReceiptButton words={words} />}
          <PaymentActions
            order={order}
            receipt={receipt}
            onReceipt={() => navigation.navigate('PaymentReceipt', { paymentId: receipt.paymentId })}
          />
        </>
      )}
      {writeOff && <WriteOffActions order={order} writeOff={writeOff} onSettle={onSettle} />}
      {isPayable(order) && <Button label={t('till.counter.take')} onPress={onSettle} />}
    </>
  );
  return (
    <Sheet
      title={t('orders.orderNumber', { number: order.number })}
      onClose={onClose}
      footer={(receipt ?? writeOff ?? isPayable(order)) && footer}
    >
      <OrderEvents order={order} entries={entries} />
      {words ? <ReceiptView words={words} /> : <OrderSummary order={order} />}
    </Sheet>
  );
}

const CORRECTIONS = {
  method: 'swap-horizontal',
  void: 'arrow-undo-outline',
  refund: 'cash-outline',
} as const;
type Correction = keyof typeof CORRECTIONS;

function PaymentActions({
  order,
  receipt,
  onReceipt,
}: {
  order: Order;
  receipt: Receipt;
  onReceipt: () => void;
}) {
  const { t } = useTranslation();
  const admin = useAppSelector(selectRole) === 'admin';
  const correctable = useMayCorrect(receipt) && isCorrectable(receipt.methods);
  const [step, setStep] = useState<Correction | 'choosing'>();
  const allowed = {
    method: correctable && receipt.methods.length > 0,
    void: correctable && !order.refund,
    refund: admin && !order.refund && order.totalJpy > 0,
  };
  const offered = (['method', 'void', 'refund'] as const).filter((correction) => allowed[correction]);
  const close = () => setStep(undefined);
  return (
    <>
      <ButtonPair
        minor={
          offered.length > 0
            ? { label: t('till.dayOrders.correct'), onPress: () => setStep('choosing') }
            : undefined
        }
        main={{ kind: 'secondary', label: t('till.receipt.whole'), onPress: onReceipt }}
      />
      {!admin && (
        <Text variant="small" align="center">
          {t(offered.length > 0 ? 'till.dayOrders.adminRefunds' : 'till.refusals.admin_corrects')}
        </Text>
      )}
      {step === 'choosing' ? (
        <OptionSheet
          title={t('till.dayOrders.correct')}
          options={offered.map((value) => ({
            value,
            icon: CORRECTIONS[value],
            label: t(`till.${value}.title`, { number: order.number }),
          }))}
          onChoose={setStep}
          onClose={close}
        />
      ) : (
        step && <CorrectionSheet correction={step} orderId={order.id} receipt={receipt} onClose={close} />
      )}
    </>
  );
}

interface CorrectionProps {
  correction: Correction;
  orderId: string;
  receipt: Receipt;
  onClose: () => void;
}

function CorrectionSheet({ correction, orderId, receipt, onClose }: CorrectionProps) {
  const { t } = useTranslation();
  const lookup = usePaymentReceiptQuery(receipt.paymentId);
  const loading = useLookupLoading(lookup);
  const bill = lookup.currentData;
  const order = bill?.orders.find(({ id }) => id === orderId);
  if (!bill || !order) {
    return (
      <Sheet title={t('till.dayOrders.correct')} onClose={onClose}>
        <Loadable {...loading}>{null}</Loadable>
      </Sheet>
    );
  }
  if (correction === 'refund') return <RefundSheet order={order} bill={bill} onClose={onClose} />;
  const PaymentSheet = correction === 'void' ? VoidSheet : MethodSheet;
  return <PaymentSheet payment={bill.payment} onClose={onClose} />;
}

function WriteOffActions({
  order,
  writeOff,
  onSettle,
}: {
  order: Order;
  writeOff: Adjustment;
  onSettle: () => void;
}) {
  const { t } = useTranslation();
  const [reinstating, setReinstating] = useState(false);
  const served = order.status === 'served';
  if (!useMayCorrect(writeOff)) {
    return (
      <Text variant="small" align="center">
        {t('till.refusals.admin_corrects')}
      </Text>
    );
  }
  return (
    <>
      <Button
        label={t(served ? 'till.reinstate.take' : 'till.reinstate.title')}
        onPress={() => setReinstating(true)}
      />
      {reinstating && (
        <ReinstateSheet
          order={order}
          onDone={served ? onSettle : undefined}
          onClose={() => setReinstating(false)}
        />
      )}
    </>
  );
}

/** What became of an order, and which member of staff recorded it. */
function OrderEvents({ order, entries }: Pick<Props, 'order' | 'entries'>) {
  const { t, locale } = useTranslation();
  const till = useAppSelector(selectTill);
  const { createdAt, cancelledAt, receipt, writeOff, refund } = order;
  const inOtherBooks = [
    receipt && ({ ...receipt, kind: 'payment', reason: '' } as const),
    writeOff && ({ ...writeOff, kind: 'write_off' } as const),
    refund && ({ ...refund, kind: 'refund' } as const),
  ].flatMap((stamp) =>
    stamp && !entries.some((entry) => entry.businessDay === stamp.businessDay)
      ? { ...stamp, reversal: false, method: null, totalJpy: order.totalJpy }
      : [],
  );
  const events = [
    {
      label: t('till.dayOrders.placed'),
      at: createdAt,
      detail: joinFacts(order.seat, guestLabel(order, t), order.note),
    },
    ...(cancelledAt === null
      ? []
      : [{ label: t('common.orderStatus.cancelled'), at: cancelledAt, detail: order.cancelReason }]),
    ...[...entries, ...inOtherBooks].map((entry) => {
      const kind = t(`till.dayOrders.entries.${entry.kind}`);
      const name = signatureOf(till, entry);
      return {
        label: entry.reversal ? t('till.dayOrders.reversed', { kind }) : kind,
        at: entry.at,
        detail: joinFacts(
          formatYen(entry.totalJpy),
          entry.method && t(`common.paymentMethods.${entry.method}`),
          entry.reason,
          name && t('till.dayOrders.by', { name }),
        ),
      };
    }),
  ].sort((a, b) => a.at - b.at);
  return (
    <Card gap="md" padding="xl">
      {events.map(({ label, at, detail }, index) => (
        <Stack key={index}>
          <FactRow label={label} value={formatDateTime(at, locale)} />
          {detail ? <Text variant="small">{detail}</Text> : null}
        </Stack>
      ))}
    </Card>
  );
}
