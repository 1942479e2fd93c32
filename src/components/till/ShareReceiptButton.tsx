import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs';
import { sharePdf } from '../../device/pdf';
import { useLocale } from '../../i18n';
import { receiptHtml } from '../../utils/receiptHtml';
import type { ReceiptWords } from '../../utils/receiptText';
import { Button } from '../common';

export function ShareReceiptButton({ words, disabled }: { words: ReceiptWords; disabled?: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { inform } = useDialogs();
  const [sharing, startSharing] = useTransition();

  async function share() {
    try {
      await sharePdf({ html: receiptHtml(words, t, locale), fileName: `receipt-${words.number}` });
    } catch {
      void inform({ title: t('till.receipt.share'), message: t('till.receipt.shareFailed') });
    }
  }

  return (
    <Button
      icon="share-outline"
      label={t('till.receipt.share')}
      busy={sharing}
      disabled={disabled}
      onPress={() => startSharing(share)}
    />
  );
}
