import { localised } from '../../domain/language';
import { TERMS } from '../../domain/learn/glossary';
import { LESSONS, nextLesson, numberOf } from '../../domain/learn/lessons';
import { FactTags } from '../components/catalogue/detail/FactTags';
import { Button, EmptyState, OutOfSight, Screen, Section, TopBar } from '../components/common';
import { AllLessonsButton } from '../components/learn/AllLessonsButton';
import { LessonExamples } from '../components/learn/LessonExamples';
import { LessonQuizzes } from '../components/learn/LessonQuizzes';
import { LessonText } from '../components/learn/LessonText';
import { useTranslation } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectFinishedLessons } from '../store/learn';
import type { ScreenProps } from '../types/routes';

export default function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>) {
  const { t, locale } = useTranslation();
  const finishedIds = useAppSelector(selectFinishedLessons);
  const lesson = LESSONS.find(({ id }) => id === route.params.lessonId);

  if (!lesson) {
    return (
      <Screen scroll header={<TopBar />}>
        <EmptyState pose="sorry" title={t('learn.lesson.missing')}>
          <AllLessonsButton />
        </EmptyState>
      </Screen>
    );
  }

  const finished = finishedIds.includes(lesson.id);
  const next = nextLesson(finishedIds, lesson);
  const onward = next ? (
    <Button
      label={t('learn.lesson.next', { title: next.title[locale] })}
      onPress={() => navigation.replace('Lesson', { lessonId: next.id })}
    />
  ) : (
    <AllLessonsButton />
  );
  const terms = lesson.terms.map((term) => ({ term, label: localised(TERMS[term], 'name', locale) }));
  return (
    <Screen
      key={lesson.id}
      scroll
      padding="xl"
      gap="section"
      header={<TopBar title={t('learn.lesson.number', { number: numberOf(lesson) })} />}
      footer={finished && onward}
    >
      <LessonText lesson={lesson} />
      <OutOfSight>
        <LessonQuizzes lesson={lesson} finished={finished} />
        <LessonExamples lesson={lesson} />
        <Section title={t('learn.lesson.terms')}>
          <FactTags facts={terms} />
        </Section>
      </OutOfSight>
    </Screen>
  );
}
