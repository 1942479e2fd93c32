import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PLACES, PREFECTURES } from '../../domain/catalogue/places';
import type { Sake } from '../../domain/catalogue/records';
import { breweryOf, type JournalRow } from '../../domain/journal/rows';
import { localised } from '../../domain/language';
import type { Explored } from '../../domain/taste/explored';
import { isEnjoyed } from '../../domain/taste/taste';
import { SakeRow } from '../components/catalogue/SakeRow';
import {
  Button,
  Card,
  List,
  Loadable,
  OutOfSight,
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
import { useOpenRow } from '../components/journal/useOpenRow';
import { FlavourMap } from '../components/taste/FlavourMap';
import { PhraseCard } from '../components/taste/PhraseCard';
import { PrefectureMap } from '../components/taste/PrefectureMap';
import { StyleRadar } from '../components/taste/StyleRadar';
import { TasteHeading } from '../components/taste/TasteHeading';
import { leaningText, prefecturesText } from '../components/taste/tasteWords';
import { useTranslation } from '../i18n';
import { selectBreweries } from '../store/catalogue';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectTasted } from '../store/journal/history';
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
  const enjoyed = new Set(
    useAppSelector(selectVerdicts)
      .filter(isEnjoyed)
      .map(({ sake }) => sake.id),
  );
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
              isEnjoyed={({ sakes }) => sakes.some(({ id }) => enjoyed.has(id))}
              onOpen={({ spot, sakes }) => setOpened({ title: leaningText(t, spot), sakes })}
            />
          </Card>
        </Section>
        <Section title={t('taste.mine.styles')}>
          <Card color="stage">
            <StyleRadar counts={explored.styles} />
          </Card>
        </Section>
        <OutOfSight>
          <Section title={t('taste.mine.prefectures')}>
            <PrefectureCard explored={explored} onOpen={setOpened} />
          </Section>
        </OutOfSight>
      </Loadable>
      {opened && <TriedSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

function PrefectureCard({ explored, onOpen }: { explored: Explored; onOpen: (tried: Tried) => void }) {
  const { t, locale } = useTranslation();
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

/** The sakes behind one mark on a map. */
function TriedSheet({ title, sakes, onClose }: Tried & { onClose: () => void }) {
  const openRow = useOpenRow();
  const breweries = useAppSelector(selectBreweries);
  const starsOf = new Map(useAppSelector(selectVerdicts).map(({ sake, stars }) => [sake.id, stars]));
  const sakeIds = new Set(sakes.map(({ id }) => id));
  const rows = useAppSelector(selectTasted).filter(({ sake }) => sakeIds.has(sake.id));

  function open(row: JournalRow) {
    onClose();
    openRow(row);
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => {
          const stars = starsOf.get(item.sake.id);
          return (
            <SakeRow
              sake={item.sake}
              brewery={breweryOf(item, breweries)}
              aside={stars && <Stars stars={stars} />}
              onPress={() => open(item)}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: space.sm },
});
