import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { shareFile } from '../../device/share';
import { useLocale } from '../../i18n';
import { useOperation } from '../../store/hooks';
import { formatMonth } from '../../utils/format';
import { Button, RefusalNote } from '../common';

/** `month` is `YYYY-MM`. */
export function ShareMonthButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const online = useOnline();
  const { inform } = useDialogs();
  const { run, busy, refusal } = useOperation('monthReport');

  async function share() {
    const outcome = await run({ month, locale });
    if (!outcome.ok) return;
    await shareFile(outcome.result).catch(() =>
      inform({ title: t('common.notDone'), message: t('till.closing.shareFailed') }),
    );
  }

  return (
    <>
      <RefusalNote refusal={refusal} />
      <Button
        kind="secondary"
        icon="share-outline"
        label={t('till.closing.csv', { month: formatMonth(month, locale) })}
        busy={busy}
        disabled={!online}
        onPress={share}
      />
    </>
  );
}
