import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLACES, PREFECTURES } from '../../domain/catalogue/places';
import type { Sake } from '../../domain/catalogue/records';
import { localised } from '../../domain/language';
import type { Explored } from '../../domain/taste/explored';
import { isEnjoyed } from '../../domain/taste/taste';
import { SakeRow } from '../components/catalogue/SakeRow';
import {
  Button,
  Card,
  Loadable,
  Pill,
  Row,
  Screen,
  Section,
  Sheet,
  Stack,
  Stars,
  Text,
  TopBar,
} from '../components/common';
import { FlavourMap } from '../components/taste/FlavourMap';
import { PhraseCard } from '../components/taste/PhraseCard';
import { PrefectureMap } from '../components/taste/PrefectureMap';
import { StyleRadar } from '../components/taste/StyleRadar';
import { TasteHeading } from '../components/taste/TasteHeading';
import { leaningText, prefecturesText } from '../components/taste/tasteWords';
import { useLocale } from '../i18n';
import { selectBreweryOf } from '../store/catalogue';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectRating } from '../store/journal/ratings';
import { selectExplored, selectTaste, selectVerdicts } from '../store/taste';
import { space } from '../theme';
import type { ScreenProps } from '../types/routes';

interface Tried {
  title: string;
  sakes: readonly Sake[];
}

export default function MyTasteScreen({ navigation }: ScreenProps<'MyTaste'>) {
  const { t } = useTranslation();
  const taste = useAppSelector(selectTaste);
  const explored = useAppSelector(selectExplored);
  const enjoyed = useAppSelector(selectVerdicts).filter(isEnjoyed);
  const [opened, setOpened] = useState<Tried | null>(null);
  return (
    <Screen
      scroll
      padding="xl"
      gap="section"
      header={<TopBar title={t('taste.mine.title')} />}
      footer={<Button label={t('taste.finder.open')} onPress={() => navigation.navigate('TasteFinder')} />}
    >
      <Loadable {...useFeedLoading('catalogue', 'journal', 'notebook', 'lists')}>
        <Stack gap="lg">
          <TasteHeading taste={taste} />
          {taste && <PhraseCard taste={taste.spot} />}
        </Stack>
        <Section title={t('taste.mine.map')}>
          <Text color="dim">
            {t(explored.clusters.length > 0 ? 'taste.mine.mapHint' : 'taste.mine.mapEmpty')}{' '}
            {explored.unmapped > 0 && t('taste.mine.unmapped', { count: explored.unmapped })}
          </Text>
          <Card color="stage">
            <FlavourMap
              clusters={explored.clusters}
              taste={taste?.spot}
              isEnjoyed={({ sakes }) => enjoyed.some(({ sake }) => sakes.includes(sake))}
              onOpen={({ spot, sakes }) => setOpened({ title: leaningText(t, spot), sakes })}
            />
          </Card>
        </Section>
        <Section title={t('taste.mine.styles')}>
          <Card color="stage">
            <StyleRadar counts={explored.styles} />
          </Card>
        </Section>
        <Section title={t('taste.mine.prefectures')}>
          <PrefectureCard explored={explored} onOpen={setOpened} />
        </Section>
      </Loadable>
      {opened && <TriedSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

function PrefectureCard({ explored, onOpen }: { explored: Explored; onOpen: (tried: Tried) => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const visited = PREFECTURES.filter((prefecture) => explored.prefectures[prefecture]);
  return (
    <Card color="stage" gap="sm">
      <Text variant="strong" color="lavender">
        {prefecturesText(t, explored)}
      </Text>
      <PrefectureMap lit={visited} />
      <Row wrap style={styles.pills}>
        {visited.map((prefecture) => {
          const title = localised(PLACES[prefecture], 'name', locale);
          const sakes = explored.prefectures[prefecture] ?? [];
          return (
            <Pill
              key={prefecture}
              label={`${title} ${sakes.length}`}
              onPress={() => onOpen({ title, sakes })}
            />
          );
        })}
      </Row>
    </Card>
  );
}

function TriedRow({ sake, onPress }: { sake: Sake; onPress: () => void }) {
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  const rating = useAppSelector((state) => selectRating(state, sake.id));
  return (
    <SakeRow
      sake={sake}
      brewery={brewery}
      aside={rating && <Stars stars={rating.stars} />}
      onPress={onPress}
    />
  );
}

/** The sakes behind one mark on a map. */
function TriedSheet({ title, sakes, onClose }: Tried & { onClose: () => void }) {
  const navigation = useNavigation();

  function open(sakeId: string) {
    onClose();
    navigation.navigate('SakeDetail', { sakeId });
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <FlashList
        data={sakes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TriedRow sake={item} onPress={() => open(item.id)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: space.sm },
});
