import { useNavigation } from '@react-navigation/native';
import { useDialogs, type Question } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { useAppSelector, useOperation } from '../../store/hooks';
import { selectTab } from '../../store/orders/ownOrders';
import { formatYen } from '../../utils/format';
import { Button, RefusalNote } from '../common';

export function CheckOutButton({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useDialogs();
  const online = useOnline();
  const { dueJpy, comingJpy } = useAppSelector(selectTab);
  const { run, busy, refusal } = useOperation('checkOut');

  const owedJpy = dueJpy + comingJpy;
  const unserved = comingJpy > 0 ? [t('visits.tonight.debtUnserved', { amount: formatYen(comingJpy) })] : [];
  const question: Question =
    owedJpy > 0
      ? {
          title: t('visits.tonight.debtTitle', { amount: formatYen(owedJpy) }),
          message: [...unserved, t('visits.tonight.debtMessage')].join('\n'),
          confirmLabel: t('visits.tonight.checkOutAnyway'),
          destructive: true,
        }
      : {
          title: t('visits.tonight.checkOutTitle'),
          message: t('visits.tonight.checkOutMessage'),
          confirmLabel: t('visits.tonight.checkOut'),
        };

  async function checkOut() {
    if (!(await confirm({ ...question, cancelLabel: t('visits.tonight.stay') }))) return;
    if (!(await run({ visitId })).ok) return;
    toast(t('visits.tonight.farewell'));
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <>
      <RefusalNote refusal={refusal} />
      <Button
        kind="plain"
        icon="exit-outline"
        label={t('visits.tonight.checkOut')}
        busy={busy}
        disabled={!online}
        onPress={checkOut}
      />
    </>
  );
}
