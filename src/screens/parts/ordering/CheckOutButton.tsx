import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, RefusalNote } from '../../../components/common';
import { useDialogs, type Question } from '../../../context/dialogs';
import { useOnline } from '../../../context/online';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectTab } from '../../../store/orders';
import { formatYen } from '../../../utils/format';

export function CheckOutButton({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useDialogs();
  const online = useOnline();
  const { dueJpy, comingJpy } = useAppSelector(selectTab);
  const { run, busy, refusal } = useOperation('checkOut');

  const owedJpy = dueJpy + comingJpy;
  const unserved =
    comingJpy > 0 ? [t('ordering.tonight.debtUnserved', { amount: formatYen(comingJpy) })] : [];
  const question: Question =
    owedJpy > 0
      ? {
          title: t('ordering.tonight.debtTitle', { amount: formatYen(owedJpy) }),
          message: [...unserved, t('ordering.tonight.debtMessage')].join('\n'),
          confirmLabel: t('ordering.tonight.checkOutAnyway'),
          destructive: true,
        }
      : {
          title: t('ordering.tonight.checkOutTitle'),
          message: t('ordering.tonight.checkOutMessage'),
          confirmLabel: t('ordering.tonight.checkOut'),
        };

  async function checkOut() {
    if (!(await confirm({ ...question, cancelLabel: t('ordering.tonight.stay') }))) return;
    if (!(await run({ visitId })).ok) return;
    toast(t('ordering.tonight.farewell'));
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <>
      <RefusalNote refusal={refusal} />
      <Button
        kind="plain"
        icon="exit-outline"
        label={t('ordering.tonight.checkOut')}
        busy={busy}
        disabled={!online}
        onPress={checkOut}
      />
    </>
  );
}
