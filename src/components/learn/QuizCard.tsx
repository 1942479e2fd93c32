import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz } from '../../../domain/learn/lessons/lesson';
import { useLocale } from '../../i18n';
import { Callout, Card, Chip, Stack, Text } from '../common';

/** A wrong choice can be changed; the right one stays. */
export function QuizCard({ quiz, onSolved }: { quiz: Quiz; onSolved: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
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
