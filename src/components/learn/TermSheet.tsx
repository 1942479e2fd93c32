import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { localised } from '../../../domain/language';
import { TERMS, type TermId } from '../../../domain/learn/glossary';
import { lessonOn, numberOf } from '../../../domain/learn/lessons';
import { Picture } from '../../assets/art/Picture';
import { useLocale } from '../../i18n';
import { joinFacts } from '../../utils/format';
import { Card, LinkCard, Sheet, Text } from '../common';

export function TermSheet({ term, onClose }: { term: TermId; onClose: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { nameJa, nameEn, reading, gloss, meaning } = TERMS[term];
  const lesson = useRoute().name === 'Lesson' ? undefined : lessonOn(term);
  return (
    <Sheet title={localised(TERMS[term], 'name', locale)} onClose={onClose}>
      <Card color="selected" align="center" gap="xxs" padding="xl">
        {reading !== nameJa && <Text variant="small">{reading}</Text>}
        <Text variant="display" align="center">
          {nameJa}
        </Text>
        <Text variant="label" color="lavender" align="center">
          {locale === 'ja' ? nameEn : gloss}
        </Text>
      </Card>
      <Text variant="lead">{meaning[locale]}</Text>
      {lesson && (
        <LinkCard
          picture={<Picture name={lesson.picture} size={40} />}
          title={lesson.title[locale]}
          line={joinFacts(t('learn.lesson.number', { number: numberOf(lesson) }), t('learn.lesson.length'))}
          onPress={() => {
            onClose();
            navigation.navigate('Lesson', { lessonId: lesson.id });
          }}
        />
      )}
    </Sheet>
  );
}
