import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loadable, Section, Text } from '../../../components/common';
import { examplesAmong } from '../../../data/lessons';
import type { Lesson } from '../../../data/lessons/lesson';
import { useLocale } from '../../../i18n';
import { selectBreweries } from '../../../store/bar';
import { useAppSelector, useFeedLoading } from '../../../store/hooks';
import { selectPourableSakes } from '../../../store/taste';
import { space } from '../../../theme';
import { AddToCartSheet } from '../ordering/AddToCartSheet';
import { CartButton } from '../ordering/CartButton';
import { MenuRow } from '../ordering/MenuRow';

/** Sakes in stock tonight that show the lesson's point. */
export function LessonExamples({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const examples = examplesAmong(
    useAppSelector(selectPourableSakes),
    useAppSelector(selectBreweries),
    lesson,
  );
  const [addingId, setAddingId] = useState<string | null>(null);
  const taxNote = examples.length > 0 && <Text variant="caption">{t('common.taxIncluded')}</Text>;
  return (
    <Section title={t('learn.lesson.examples')} right={taxNote}>
      <Loadable {...useFeedLoading('menu', 'catalogue')}>
        {examples.length === 0 && <Text color="dim">{t('learn.lesson.noExamples')}</Text>}
        {examples.map(({ sake, why }) => (
          <View key={sake.id}>
            <Text variant="label" color="lavender">
              {why[locale]}
            </Text>
            <View style={styles.flush}>
              <MenuRow sakeId={sake.id} onAdd={setAddingId} />
            </View>
          </View>
        ))}
      </Loadable>
      <CartButton kind="secondary" />
      {addingId !== null && <AddToCartSheet sakeId={addingId} onClose={() => setAddingId(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  // A menu row brings side margins of its own.
  flush: { marginHorizontal: -space.lg },
});
