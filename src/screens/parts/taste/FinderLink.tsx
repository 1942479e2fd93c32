import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../../components/common';
import { leaningText } from '../../../components/taste/tasteWords';
import { useAppSelector } from '../../../store/hooks';
import { selectTaste } from '../../../store/taste';

export function FinderLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taste = useAppSelector(selectTaste);
  return (
    <LinkCard
      icon="compass"
      title={t(taste ? 'learn.finder.known' : 'learn.finder.invite')}
      line={taste ? leaningText(t, taste.spot) : t('learn.finder.inviteLine')}
      onPress={() => navigation.navigate('TasteFinder')}
    />
  );
}
