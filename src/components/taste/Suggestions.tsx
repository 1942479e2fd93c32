import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { FOOD_TERMS, FOODS, type Food } from '../../../domain/catalogue/vocabulary';
import { localised } from '../../../domain/language';
import type { MenuItem } from '../../../domain/menu/records';
import { leadItem } from '../../../domain/menu/servings';
import { suggest, type Reason, type Suggestion } from '../../../domain/taste/suggest';
import type { Taste } from '../../../domain/taste/taste';
import { useLocale, useTranslation } from '../../i18n';
import { selectSakes } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectMenu, useShownPrice } from '../../store/menu/offers';
import { selectVerdicts } from '../../store/taste';
import { colors, space } from '../../theme';
import { formatYen, joinFacts } from '../../utils/format';
import { DesignationTag } from '../catalogue/DesignationTag';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { Button, Card, Icon, PillFilter, Row, Stack, Tag, Tappable, Text, type IconName } from '../common';
import { FlightOffer } from '../menu/wares/FlightOffer';
import { AddToCartSheet } from '../orders/cart/AddToCartSheet';
import { PhraseCard } from './PhraseCard';
import { TasteHeading } from './TasteHeading';
import { reasonText } from './tasteWords';

const ICONS: Record<Reason['kind'], IconName> = {
  onTarget: 'checkmark-circle',
  near: 'checkmark-circle-outline',
  nearestLeft: 'compass-outline',
  unmapped: 'help-circle-outline',
  character: 'sparkles',
  food: 'restaurant',
  enjoyed: 'star',
  likeEnjoyed: 'star',
};

export function Suggestions({ taste, onAsk }: { taste: Taste; onAsk: () => void }) {
  const { t, locale } = useTranslation();
  const menu = useAppSelector(selectMenu);
  const sakes = useAppSelector(selectSakes);
  const verdicts = useAppSelector(selectVerdicts);
  const [food, setFood] = useState<Food | null>(null);
  const [addingId, setAddingId] = useState<string | null>(null);
  const suggestions = suggest(menu, sakes, { taste, food, verdicts });
  const paired = FOODS.filter((dish) =>
    Object.keys(menu.offers).some((id) => sakes[id]?.pairings.includes(dish)),
  );
  const foods = [null, ...paired].map((value) => ({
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
      {paired.length > 0 && (
        <>
          <Text variant="label" style={styles.question}>
            {t('taste.finder.food')}
          </Text>
          <PillFilter options={foods} value={food} onChange={setFood} />
        </>
      )}
      <Stack gap="md" padding="lg" style={styles.cards}>
        {suggestions.map(({ sake, reasons }, rank) => {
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
                onAdd={() => setAddingId(sake.id)}
              />
            )
          );
        })}
        <FlightOffer sakeIds={suggestions.map(({ sake }) => sake.id)} />
        <PhraseCard taste={taste.spot} />
        <Text variant="small" align="center">
          {t('taste.finder.rateHint')}
        </Text>
      </Stack>
      {addingId !== null && <AddToCartSheet id={addingId} onClose={() => setAddingId(null)} />}
    </>
  );
}

interface CardProps extends Suggestion {
  glass: MenuItem;
  best: boolean;
  onAdd: () => void;
}

function SuggestionCard({ sake, reasons, glass, best, onAdd }: CardProps) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const locale = useLocale();
  const navigation = useNavigation();
  const { primary, secondary } = namesOf(sake, locale);
  const notes = localised(sake, 'notes', locale);
  return (
    <Card color="stage" gap="md" style={[styles.card, best && styles.best]}>
      <Tappable onPress={() => navigation.navigate('SakeDetail', { sakeId: sake.id })}>
        <Row gap="md">
          <SakeThumbnail sake={sake} size={72} />
          <Stack fill gap="xxs">
            <Row wrap gap="xs">
              {best && <Tag label={t('taste.finder.best')} color="accent" textColor="heading" />}
              <DesignationTag designation={sake.designation} />
            </Row>
            <Text variant="strong">{primary}</Text>
            {secondary ? <Text variant="small">{secondary}</Text> : null}
          </Stack>
          <Icon name="chevron-forward" size={18} color="dim" />
        </Row>
      </Tappable>
      {notes ? (
        <Text color="heading" numberOfLines={3}>
          {notes}
        </Text>
      ) : null}
      <Stack gap="xs">
        {reasons.map((reason) => (
          <Row key={reason.kind} gap="sm">
            <Icon name={ICONS[reason.kind]} size={16} color="accentText" />
            <Text fill>{reasonText(t, locale, sake, reason)}</Text>
          </Row>
        ))}
      </Stack>
      <Row gap="sm">
        <Stack fill accessible>
          <Text variant="strong">{formatYen(shown(glass.priceJpy))}</Text>
          <Text variant="caption">
            {joinFacts(t('common.ml', { ml: glass.servingMl }), t('common.taxIncluded'))}
          </Text>
        </Stack>
        <Button
          kind={best ? 'primary' : 'secondary'}
          size="small"
          icon="add"
          label={t('common.add')}
          aria-label={t('menu.list.add', { name: primary })}
          onPress={onAdd}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.lg },
  cards: { paddingTop: space.sm },
  card: { borderWidth: 1, borderColor: colors.rule },
  best: { borderColor: colors.accentText },
});
