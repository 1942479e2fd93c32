import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { addresseeForm } from '../../domain/till/operations';
import type { Payment } from '../../domain/till/records';
import { Button, EmptyState, FormField, FormSheet, Loadable, Screen, TopBar } from '../components/common';
import { ReceiptView } from '../components/till/ReceiptView';
import { ShareReceiptButton } from '../components/till/ShareReceiptButton';
import { useOnline } from '../context/online';
import { useTranslation } from '../i18n';
import { refusalText } from '../i18n/messages';
import { useLookupLoading, useOperation } from '../store/hooks';
import { usePaymentReceiptQuery } from '../store/till/payments';
import type { ScreenProps } from '../types/routes';
import { describePayment } from '../utils/receiptText';

/** One receipt for all that a payment settled. */
export default function PaymentReceiptScreen({ route }: ScreenProps<'PaymentReceipt'>) {
  const { t, locale } = useTranslation();
  const [addressing, setAddressing] = useState(false);
  const { currentData, error, isError, isFetching, refetch } = usePaymentReceiptQuery(route.params.paymentId);
  const bill = isError ? undefined : currentData;
  const loading = useLookupLoading({ currentData: bill, isError, refetch });
  const words = bill && describePayment(bill, t, locale);
  const withheld = (['payment_shared', 'not_found'] as const).find((code) => code === error?.code);

  const footer = words && (
    <>
      <ShareReceiptButton words={words} disabled={isFetching} />
      {!bill.payment.voided && (
        <Button
          kind="secondary"
          icon="create-outline"
          label={t(bill.payment.addressee ? 'till.receipt.changeAddressee' : 'till.receipt.addAddressee')}
          onPress={() => setAddressing(true)}
        />
      )}
    </>
  );
  return (
    <Screen scroll padding="lg" header={<TopBar title={t('till.receipt.title')} />} footer={footer}>
      {withheld ? (
        <EmptyState title={t('till.receipt.withheld')} hint={refusalText(t, { code: withheld })} />
      ) : (
        <Loadable {...loading}>{words && <ReceiptView words={words} />}</Loadable>
      )}
      {addressing && bill && (
        <AddresseeSheet payment={bill.payment} onSaved={loading.retry} onClose={() => setAddressing(false)} />
      )}
    </Screen>
  );
}

interface SheetProps {
  payment: Payment;
  onSaved: () => unknown;
  onClose: () => void;
}

function AddresseeSheet({ payment, onSaved, onClose }: SheetProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, refusal } = useOperation('addressReceipt');
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(addresseeForm),
    defaultValues: { addressee: payment.addressee },
  });
  const submit = handleSubmit(async ({ addressee }) => {
    if (!(await run({ paymentId: payment.id, addressee })).ok) return;
    onSaved();
    onClose();
  });
  return (
    <FormSheet
      title={t('till.receipt.addressee')}
      action={<Button label={t('common.save')} busy={busy} disabled={!online} onPress={() => submit()} />}
      dirty={formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={control}
        name="addressee"
        label={t('till.receipt.addresseeName')}
        hint={t('till.receipt.addresseeHint')}
      />
    </FormSheet>
  );
}
