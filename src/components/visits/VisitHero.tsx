import { useNavigation } from '@react-navigation/native';
import { japanTime } from '../../../domain/time';
import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { useActiveVisit } from '../../store/visits/ownVisit';
import { joinFacts } from '../../utils/format';
import { Hero } from '../common';
import { useOpenMenu } from '../menu/useOpenMenu';

export function VisitHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useOpenMenu();
  const { name } = useAppSelector(selectSettings);
  const visit = useActiveVisit();
  if (!visit) {
    return (
      <Hero
        eyebrow={name}
        pose="greeting"
        title={t('visits.away.title')}
        line={t('visits.away.line')}
        action={t('visits.away.action')}
        onPress={() => navigation.navigate('CheckIn')}
      />
    );
  }
  return (
    <Hero
      eyebrow={name}
      pose="serving"
      title={t('visits.here.title')}
      line={joinFacts(
        visit.seat ?? t('visits.here.checkedIn'),
        t('visits.here.until', { time: japanTime(visit.endsAt) }),
      )}
      action={t('visits.here.action')}
      onPress={openMenu}
    />
  );
}
