import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { PictureName } from '../../../domain/learn/lessons/pictures';
import { CHARACTERS } from '../../../domain/taste/character';
import { BODIES, SWEETNESSES } from '../../../domain/taste/flavourMap';
import type { Answers } from '../../../domain/taste/taste';
import { Picture } from '../../assets/art/Picture';
import { hapticTap } from '../../device/haptics';
import { useTranslation } from '../../i18n';
import { ChoiceCard, Question, Stack, StepFrame, type StepPosition } from '../common';

const TOPICS = ['sweetness', 'body', 'character'] as const;
const CHOICES = { sweetness: SWEETNESSES, body: BODIES, character: CHARACTERS };

const PICTURES: Record<Answers[keyof Answers], PictureName> = {
  sweet: 'melon',
  balanced: 'apple',
  dry: 'wineGlass',
  light: 'softWater',
  medium: 'ochoko',
  rich: 'amberGlass',
  fruity: 'blossom',
  mellow: 'ear',
  unusual: 'sparklingGlass',
};

interface Props {
  onAnswered: (answers: Answers) => void;
  onLeave: () => void;
}

/** Three questions, each answered and left behind with a single tap. */
export function FinderQuestions({ onAnswered, onLeave }: Props) {
  const { t } = useTranslation();
  const [position, setPosition] = useState<StepPosition>({ index: 0, heading: 'forward' });
  const [given, setGiven] = useState<Partial<Answers>>({});
  const { index } = position;
  const topic = TOPICS[index] ?? TOPICS[0];

  const stepBack = () => setPosition({ index: index - 1, heading: 'back' });
  usePreventRemove(index > 0, stepBack);

  function choose(choice: Answers[keyof Answers]) {
    hapticTap();
    const answers: Partial<Answers> = { ...given, [topic]: choice };
    const { sweetness, body, character } = answers;
    if (sweetness && body && character) return onAnswered({ sweetness, body, character });
    setGiven(answers);
    setPosition({ index: index + 1, heading: 'forward' });
  }

  const title = t(`taste.finder.questions.${topic}.title`);
  return (
    <StepFrame
      position={position}
      total={TOPICS.length}
      onBack={index > 0 ? stepBack : onLeave}
      footer={null}
    >
      <Question title={title} hint={t(`taste.finder.questions.${topic}.hint`)} />
      <Stack role="radiogroup" aria-label={title} gap="md">
        {CHOICES[topic].map((choice) => (
          <ChoiceCard
            key={choice}
            picture={<Picture name={PICTURES[choice]} size={52} />}
            title={t(`taste.finder.choices.${choice}.title`)}
            line={t(`taste.finder.choices.${choice}.line`)}
            selected={given[topic] === choice}
            onPress={() => choose(choice)}
          />
        ))}
      </Stack>
    </StepFrame>
  );
}
