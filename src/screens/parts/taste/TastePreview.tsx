import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard, Text, useCramped } from '../../../components/common';
import { RadarShape } from '../../../components/taste/StyleRadar';
import { leaningText, prefecturesText } from '../../../components/taste/tasteWords';
import { useAppSelector } from '../../../store/hooks';
import { selectExplored, selectTaste } from '../../../store/taste';

export function TastePreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cramped = useCramped();
  const explored = useAppSelector(selectExplored);
  const taste = useAppSelector(selectTaste);
  return (
    <LinkCard
      picture={<RadarShape counts={explored.styles} size={cramped ? 56 : 92} />}
      title={t('learn.taste.title')}
      onPress={() => navigation.navigate('MyTaste')}
    >
      <Text variant="label" color="lavender">
        {taste ? leaningText(t, taste.spot) : t('learn.taste.unknown')}
      </Text>
      <Text variant="small">{prefecturesText(t, explored)}</Text>
    </LinkCard>
  );
}
