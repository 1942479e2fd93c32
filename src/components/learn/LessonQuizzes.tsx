import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lesson } from '../../../domain/learn/lessons/lesson';
import { Host } from '../../assets/art/Host';
import { hapticSuccess } from '../../device/haptics';
import { useAppDispatch } from '../../store/hooks';
import { lessonFinished } from '../../store/learn';
import { Card, Row, Section, Text } from '../common';
import { QuizCard } from './QuizCard';

/** Answering them all finishes the lesson. They start afresh at each reading. */
export function LessonQuizzes({ lesson, finished }: { lesson: Lesson; finished: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [unsolved, setUnsolved] = useState(lesson.quizzes.length);

  function countSolved() {
    setUnsolved(unsolved - 1);
    if (unsolved > 1) return;
    hapticSuccess();
    dispatch(lessonFinished(lesson.id));
  }

  return (
    <Section title={t('learn.lesson.quiz')}>
      {lesson.quizzes.map((quiz) => (
        <QuizCard key={quiz.question.en} quiz={quiz} onSolved={countSolved} />
      ))}
      {finished ? (
        <Card color="plum" padding="sm">
          <Row gap="sm">
            <Host pose="toasting" size={72} />
            <Text variant="heading" fill>
              {t('learn.lesson.finished')}
            </Text>
          </Row>
        </Card>
      ) : (
        <Text variant="small">{t('learn.lesson.toFinish')}</Text>
      )}
    </Section>
  );
}
