import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tasteOf, type Answers } from '../../domain/taste/taste';
import { Button, EmptyState, Loadable, Screen, TopBar } from '../components/common';
import { FinderQuestions } from '../components/taste/FinderQuestions';
import { selectGlassCount } from '../store/cart';
import { useAppDispatch, useAppSelector, useFeedLoading } from '../store/hooks';
import { finderAnswered } from '../store/lessons';
import { selectPourableSakes, selectTaste } from '../store/taste';
import type { ScreenProps } from '../types/routes';
import { AllLessonsButton } from './parts/learn/AllLessonsButton';
import { CartButton } from './parts/ordering/CartButton';
import { Suggestions } from './parts/taste/Suggestions';

export default function TasteFinderScreen({ navigation }: ScreenProps<'TasteFinder'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loading = useFeedLoading('menu', 'catalogue', 'ratings');
  const pouring = useAppSelector(selectPourableSakes).length > 0;
  const hasCart = useAppSelector(selectGlassCount) > 0;
  const usualTaste = useAppSelector(selectTaste);
  const [asking, setAsking] = useState(false);
  // Whoever has just asked for something sweet should get it, whatever their ratings say.
  const [mood, setMood] = useState<Answers | null>(null);
  const taste = mood ? tasteOf(mood, []) : usualTaste;

  function follow(answers: Answers) {
    dispatch(finderAnswered(answers));
    setMood(answers);
    setAsking(false);
  }

  if (asking || (!taste && loading.status === 'ready')) {
    return (
      <FinderQuestions
        onAnswered={follow}
        onLeave={() => (asking ? setAsking(false) : navigation.goBack())}
      />
    );
  }
  return (
    <Screen scroll header={<TopBar title={t('learn.finder.title')} />} footer={hasCart && <CartButton />}>
      <Loadable {...loading}>
        {taste && pouring ? (
          <Suggestions taste={taste} onAsk={() => setAsking(true)} />
        ) : (
          <EmptyState title={t('learn.finder.empty')} hint={t('learn.finder.emptyHint')}>
            <AllLessonsButton />
            <Button kind="secondary" label={t('learn.finder.again')} onPress={() => setAsking(true)} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
