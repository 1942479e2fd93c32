import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FOOD_TERMS, FOODS, type Food } from '../../../domain/catalogue/vocabulary';
import { localised } from '../../../domain/language';
import { leadItem } from '../../../domain/menu/servings';
import { suggest } from '../../../domain/taste/suggest';
import type { Taste } from '../../../domain/taste/taste';
import { useLocale } from '../../i18n';
import { selectSakes } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectMenu } from '../../store/menu/offers';
import { selectVerdicts } from '../../store/taste';
import { space } from '../../theme';
import { Button, PillFilter, Row, Stack, Text } from '../common';
import { AddToCartSheet } from '../orders/cart/AddToCartSheet';
import { PhraseCard } from './PhraseCard';
import { SuggestionCard } from './SuggestionCard';
import { TasteHeading } from './TasteHeading';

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
    label: value ? localised(FOOD_TERMS[value], 'name', locale) : t('taste.finder.noFood'),
  }));

  return (
    <>
      <Row wrap gap="sm" padding="lg" justify="space-between">
        <TasteHeading taste={taste} />
        <Button
          kind="secondary"
          size="small"
          label={t(taste.ratings > 0 ? 'taste.finder.mood' : 'taste.finder.again')}
          onPress={onAsk}
        />
      </Row>
      <Text variant="label" style={styles.question}>
        {t('taste.finder.food')}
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
          {t('taste.finder.rateHint')}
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
