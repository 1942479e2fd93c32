import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard, Text } from '../../../components/common';
import { useAppSelector } from '../../../store/hooks';
import { selectTab } from '../../../store/orders';
import { useActiveVisit } from '../../../store/visit';
import { formatYen } from '../../../utils/format';

/** The way to tonight's tab. A debt keeps it here after the visit has ended. */
export function TabLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useActiveVisit();
  const { dueJpy } = useAppSelector(selectTab);
  if (!visit && dueJpy === 0) return null;
  return (
    <LinkCard
      icon="receipt-outline"
      title={t('ordering.tonight.title')}
      line={t(visit ? 'home.tabHint' : 'home.tabLeftOpen')}
      onPress={() => navigation.navigate('Tonight')}
    >
      {dueJpy > 0 && (
        <Text variant="label" color={visit ? 'accentText' : 'warning'}>
          {t('home.tabDue', { amount: formatYen(dueJpy) })}
        </Text>
      )}
    </LinkCard>
  );
}
