import { useState } from 'react';
import { tasteOf, type Answers } from '../../domain/taste/taste';
import { Button, EmptyState, Loadable, Screen, TopBar } from '../components/common';
import { AllLessonsButton } from '../components/learn/AllLessonsButton';
import { CartButton } from '../components/orders/cart/CartButton';
import { FinderQuestions } from '../components/taste/FinderQuestions';
import { Suggestions } from '../components/taste/Suggestions';
import { useTranslation } from '../i18n';
import { useAppDispatch, useAppSelector, useFeedLoading } from '../store/hooks';
import { selectCartSize } from '../store/orders/cart';
import { saveFinderAnswers, selectPourableSakes, selectTaste } from '../store/taste';
import type { ScreenProps } from '../types/routes';

export default function TasteFinderScreen({ navigation }: ScreenProps<'TasteFinder'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loading = useFeedLoading('menu', 'catalogue', 'journal', 'lists');
  const pouring = useAppSelector(selectPourableSakes).length > 0;
  const hasCart = useAppSelector(selectCartSize) > 0;
  const usualTaste = useAppSelector(selectTaste);
  const [asking, setAsking] = useState(false);
  // Whoever has just asked for something sweet should get it, whatever their ratings say.
  const [mood, setMood] = useState<Answers | null>(null);
  const taste = mood ? tasteOf(mood, []) : usualTaste;

  function follow(answers: Answers) {
    dispatch(saveFinderAnswers(answers));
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
    <Screen scroll header={<TopBar title={t('taste.finder.title')} />} footer={hasCart && <CartButton />}>
      <Loadable {...loading}>
        {taste && pouring ? (
          <Suggestions taste={taste} onAsk={() => setAsking(true)} />
        ) : (
          <EmptyState title={t('taste.finder.empty')} hint={t('taste.finder.emptyHint')}>
            <AllLessonsButton />
            <Button kind="secondary" label={t('taste.finder.again')} onPress={() => setAsking(true)} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
