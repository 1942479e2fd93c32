import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTaste } from '../../store/taste';
import { LinkCard } from '../common';
import { leaningText } from './tasteWords';

export function FinderLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taste = useAppSelector(selectTaste);
  return (
    <LinkCard
      icon="compass"
      title={t(taste ? 'taste.finder.known' : 'taste.finder.invite')}
      line={taste ? leaningText(t, taste.spot) : t('taste.finder.inviteLine')}
      onPress={() => navigation.navigate('TasteFinder')}
    />
  );
}
