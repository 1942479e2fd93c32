import { sharePdf } from '../../device/pdf';
import { useTranslation } from '../../i18n';
import { receiptHtml } from '../../utils/receiptHtml';
import type { ReceiptWords } from '../../utils/receiptText';
import { Button } from '../common';
import { useSharing } from '../common/useSharing';

export function ShareReceiptButton({ words, disabled }: { words: ReceiptWords; disabled?: boolean }) {
  const { t, locale } = useTranslation();
  const { share, sharing } = useSharing(() =>
    sharePdf({ html: receiptHtml(words, t, locale), fileName: `receipt-${words.number}` }),
  );
  return (
    <Button
      icon="share-outline"
      label={t('till.receipt.share')}
      busy={sharing}
      disabled={disabled}
      onPress={share}
    />
  );
}
