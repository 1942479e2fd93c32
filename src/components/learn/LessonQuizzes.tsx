import { useState } from 'react';
import type { Lesson, Quiz } from '../../../domain/learn/lessons/lesson';
import { Host } from '../../assets/art/Host';
import { hapticSuccess } from '../../device/haptics';
import { useTranslation } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { finishLesson } from '../../store/learn';
import { Callout, Card, Chip, Row, Section, Stack, Text } from '../common';

/** Answering them all finishes the lesson. They start afresh at each reading. */
export function LessonQuizzes({ lesson, finished }: { lesson: Lesson; finished: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [unsolved, setUnsolved] = useState(lesson.quizzes.length);

  function countSolved() {
    setUnsolved(unsolved - 1);
    if (unsolved > 1) return;
    hapticSuccess();
    dispatch(finishLesson(lesson.id));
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

/** A wrong choice can be changed; the right one stays. */
function QuizCard({ quiz, onSolved }: { quiz: Quiz; onSolved: () => void }) {
  const { t, locale } = useTranslation();
  const [chosen, setChosen] = useState<number | null>(null);
  const solved = chosen === quiz.answer;

  function choose(index: number) {
    if (solved) return;
    setChosen(index);
    if (index === quiz.answer) onSolved();
  }

  return (
    <Card color="stage" gap="md">
      <Text variant="strong">{quiz.question[locale]}</Text>
      <Stack role="radiogroup" aria-label={quiz.question[locale]} gap="sm">
        {quiz.choices.map((choice, index) => (
          <Chip
            key={choice.en}
            label={choice[locale]}
            selected={index === chosen}
            disabled={solved && index !== chosen}
            onPress={() => choose(index)}
          />
        ))}
      </Stack>
      {chosen !== null && (
        <Callout
          tone={solved ? 'success' : 'warning'}
          text={solved ? t('learn.lesson.right', { because: quiz.because[locale] }) : t('learn.lesson.wrong')}
        />
      )}
    </Card>
  );
}
