import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectExplored, selectTaste } from '../../store/taste';
import { LinkCard, Text, useCramped } from '../common';
import { RadarShape } from './StyleRadar';
import { leaningText, prefecturesText } from './tasteWords';

export function TastePreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cramped = useCramped();
  const explored = useAppSelector(selectExplored);
  const taste = useAppSelector(selectTaste);
  return (
    <LinkCard
      picture={<RadarShape counts={explored.styles} size={cramped ? 56 : 92} />}
      title={t('taste.mine.title')}
      onPress={() => navigation.navigate('MyTaste')}
    >
      <Text variant="label" color="lavender">
        {taste ? leaningText(t, taste.spot) : t('taste.mine.unknown')}
      </Text>
      <Text variant="small">{prefecturesText(t, explored)}</Text>
    </LinkCard>
  );
}
