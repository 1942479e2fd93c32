import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/orders/records';
import type { Receipt } from '../../../domain/till/records';
import { useDialogs } from '../../context/dialogs';
import { sharePdf } from '../../device/pdf';
import { useLocale } from '../../i18n';
import { receiptHtml } from '../../utils/receiptHtml';
import { Button } from '../common';

export function ShareReceiptButton({ order, receipt }: { order: Order; receipt: Receipt }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { inform } = useDialogs();
  const [sharing, startSharing] = useTransition();

  async function share() {
    try {
      await sharePdf({ html: receiptHtml(order, receipt, t, locale), fileName: `receipt-${receipt.number}` });
    } catch {
      void inform({ title: t('till.receipt.share'), message: t('till.receipt.shareFailed') });
    }
  }

  return (
    <Button
      icon="share-outline"
      label={t('till.receipt.share')}
      busy={sharing}
      onPress={() => startSharing(share)}
    />
  );
}
