import { guestMayCancel } from '../../domain/orders/lines';
import { grandTotalOf } from '../../domain/orders/tab';
import { HostMessage } from '../components/account/HostMessage';
import { DeletionPoints } from '../components/account/Points';
import { useDeletion } from '../components/account/useDeletion';
import { Button, Callout, RefusalNote, Screen, Stack, TopBar } from '../components/common';
import { ExportButton } from '../components/journal/ExportButton';
import { useDialogs } from '../context/dialogs';
import { useTranslation } from '../i18n';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectOpenOrders } from '../store/orders/ownOrders';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';
import { formatYen } from '../utils/format';

/** What is still open at the bar. None of it stands in the way. */
function LooseEnds() {
  const { t } = useTranslation();
  const orders = useAppSelector(selectOpenOrders);
  const visit = useActiveVisit();
  const owed = orders.filter((order) => !guestMayCancel(order));
  const preparing = orders.length - owed.length;
  return (
    <>
      {owed.length > 0 && (
        <Callout tone="warning" text={t('account.deletion.due', { amount: formatYen(grandTotalOf(owed)) })} />
      )}
      {preparing > 0 && <Callout text={t('account.deletion.preparing', { count: preparing })} />}
      {visit && <Callout text={t('account.deletion.visit')} />}
    </>
  );
}

export default function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { erase, busy, refusal, question } = useDeletion();
  const { status } = useFeedLoading('orders');

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('account.deletion.confirm.title'),
      message: t('account.deletion.confirm.line'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) await erase();
  }

  const footer = (
    <>
      <RefusalNote refusal={refusal} />
      <Button
        kind="secondary"
        label={t('account.deletion.keep')}
        disabled={busy}
        onPress={() => navigation.goBack()}
      />
      <Button
        kind="danger"
        label={t('account.deletion.action')}
        busy={busy || status === 'loading'}
        onPress={ask}
      />
    </>
  );
  return (
    <Screen scroll padding="xl" header={<TopBar title={t('account.deletion.action')} />} footer={footer}>
      <HostMessage pose="sorry" title={t('account.deletion.title')} line={t('account.deletion.line')}>
        <Stack gap="sm">
          <LooseEnds />
          <DeletionPoints />
          <ExportButton />
        </Stack>
      </HostMessage>
      {question}
    </Screen>
  );
}
