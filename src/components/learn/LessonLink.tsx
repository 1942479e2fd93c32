import { useNavigation } from '@react-navigation/native';
import type { TermId } from '../../../domain/learn/glossary';
import { lessonOn, numberOf } from '../../../domain/learn/lessons';
import { Picture } from '../../assets/art/Picture';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../utils/format';
import { LinkCard } from '../common';

/** Leads to the lesson that teaches a term, if one does. */
export function LessonLink({ term, onLeave }: { term: TermId; onLeave: () => void }) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const lesson = lessonOn(term);
  if (!lesson) return null;
  return (
    <LinkCard
      picture={<Picture name={lesson.picture} size={40} />}
      title={lesson.title[locale]}
      line={joinFacts(t('learn.lesson.number', { number: numberOf(lesson) }), t('learn.lesson.length'))}
      onPress={() => {
        onLeave();
        navigation.navigate('Lesson', { lessonId: lesson.id });
      }}
    />
  );
}
