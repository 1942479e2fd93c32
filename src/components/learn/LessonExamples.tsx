import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { examplesAmong } from '../../../domain/learn/lessons';
import type { Lesson } from '../../../domain/learn/lessons/lesson';
import { useTranslation } from '../../i18n';
import { selectBreweries } from '../../store/catalogue';
import { useAppSelector, useMenuLoading } from '../../store/hooks';
import { selectPourableSakes } from '../../store/taste';
import { space } from '../../theme';
import { Loadable, Section, Stack, Text } from '../common';
import { MenuRow } from '../menu/MenuRow';
import { FlightOffer } from '../menu/wares/FlightOffer';
import { AddToCartSheet } from '../orders/cart/AddToCartSheet';
import { CartButton } from '../orders/cart/CartButton';

/** Sakes in stock tonight that show the lesson's point. */
export function LessonExamples({ lesson }: { lesson: Lesson }) {
  const { t, locale } = useTranslation();
  const examples = examplesAmong(
    useAppSelector(selectPourableSakes),
    useAppSelector(selectBreweries),
    lesson,
  );
  const [addingId, setAddingId] = useState<string | null>(null);
  const taxNote = examples.length > 0 && <Text variant="caption">{t('common.taxIncluded')}</Text>;
  return (
    <Section title={t('learn.lesson.examples')} right={taxNote}>
      <Loadable {...useMenuLoading()}>
        {examples.length === 0 && <Text color="dim">{t('learn.lesson.noExamples')}</Text>}
        {examples.map(({ sake, why }) => (
          <Stack key={sake.id}>
            <Text variant="label" color="lavender">
              {why[locale]}
            </Text>
            <Stack style={styles.flush}>
              <MenuRow sakeId={sake.id} onAdd={setAddingId} />
            </Stack>
          </Stack>
        ))}
        <FlightOffer sakeIds={examples.map(({ sake }) => sake.id)} />
      </Loadable>
      <CartButton kind="secondary" />
      {addingId !== null && <AddToCartSheet id={addingId} onClose={() => setAddingId(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  // A menu row brings side margins of its own.
  flush: { marginHorizontal: -space.lg },
});
