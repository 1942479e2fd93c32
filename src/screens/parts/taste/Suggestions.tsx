import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FOOD_TERMS, FOODS, type Food } from '../../../../domain/catalogue/vocabulary';
import { localised } from '../../../../domain/language';
import { leadItem } from '../../../../domain/menu/servings';
import { suggest } from '../../../../domain/taste/suggest';
import type { Taste } from '../../../../domain/taste/taste';
import { Button, PillFilter, Row, Stack, Text } from '../../../components/common';
import { PhraseCard } from '../../../components/taste/PhraseCard';
import { SuggestionCard } from '../../../components/taste/SuggestionCard';
import { TasteHeading } from '../../../components/taste/TasteHeading';
import { useLocale } from '../../../i18n';
import { selectMenu, selectSakes } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { selectVerdicts } from '../../../store/taste';
import { space } from '../../../theme';
import { AddToCartSheet } from '../ordering/AddToCartSheet';

export function Suggestions({ taste, onAsk }: { taste: Taste; onAsk: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const menu = useAppSelector(selectMenu);
  const sakes = useAppSelector(selectSakes);
  const verdicts = useAppSelector(selectVerdicts);
  const [food, setFood] = useState<Food | null>(null);
  const [addingId, setAddingId] = useState<string | null>(null);
  const foods = [null, ...FOODS].map((value) => ({
    value,
    label: value ? localised(FOOD_TERMS[value], 'name', locale) : t('learn.finder.noFood'),
  }));

  return (
    <>
      <Row wrap gap="sm" padding="lg" justify="space-between">
        <TasteHeading taste={taste} />
        <Button
          kind="secondary"
          size="small"
          label={t(taste.ratings > 0 ? 'learn.finder.mood' : 'learn.finder.again')}
          onPress={onAsk}
        />
      </Row>
      <Text variant="label" style={styles.question}>
        {t('learn.finder.food')}
      </Text>
      <PillFilter options={foods} value={food} onChange={setFood} />
      <Stack gap="md" padding="lg" style={styles.cards}>
        {suggest(menu, sakes, { taste, food, verdicts }).map(({ sake, reasons }, rank) => {
          const offer = menu.offers[sake.id];
          const glass = offer && leadItem(offer);
          return (
            glass && (
              <SuggestionCard
                key={sake.id}
                sake={sake}
                reasons={reasons}
                glass={glass}
                best={rank === 0}
                onOpen={() => navigation.navigate('SakeDetail', { sakeId: sake.id })}
                onAdd={() => setAddingId(sake.id)}
              />
            )
          );
        })}
        <PhraseCard taste={taste.spot} />
        <Text variant="small" align="center">
          {t('learn.finder.rateHint')}
        </Text>
      </Stack>
      {addingId !== null && <AddToCartSheet sakeId={addingId} onClose={() => setAddingId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.lg },
  cards: { paddingTop: space.sm },
});
