import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { nextLesson } from '../../../domain/learn/lessons';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectFinishedLessons } from '../../store/learn';
import { Hero } from '../common';

/** Leads to the next lesson, and after the last to the taste finder. */
export function CourseHero() {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const finished = useAppSelector(selectFinishedLessons);
  const lesson = nextLesson(finished);
  return lesson ? (
    <Hero
      pose="teaching"
      title={lesson.title[locale]}
      line={lesson.summary[locale]}
      action={t(finished.length === 0 ? 'learn.course.start' : 'learn.course.resume')}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  ) : (
    <Hero
      pose="toasting"
      title={t('learn.course.complete')}
      line={t('learn.course.completeLine')}
      action={t('taste.finder.title')}
      onPress={() => navigation.navigate('TasteFinder')}
    />
  );
}
