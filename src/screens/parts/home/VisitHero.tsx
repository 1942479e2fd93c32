import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { japanTime } from '../../../../domain/time';
import { Hero } from '../../../components/common';
import { useActiveVisit } from '../../../store/visit';
import { joinFacts } from '../../../utils/format';
import { useOpenMenu } from '../ordering/useOpenMenu';

export function VisitHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useOpenMenu();
  const visit = useActiveVisit();
  if (!visit) {
    return (
      <Hero
        pose="greeting"
        title={t('home.away.title')}
        line={t('home.away.line')}
        action={t('home.away.action')}
        onPress={() => navigation.navigate('CheckIn')}
      />
    );
  }
  return (
    <Hero
      pose="serving"
      title={t('home.here.title')}
      line={joinFacts(
        visit.seat ?? t('home.here.checkedIn'),
        t('home.here.until', { time: japanTime(visit.endsAt) }),
      )}
      action={t('home.here.action')}
      onPress={openMenu}
    />
  );
}
