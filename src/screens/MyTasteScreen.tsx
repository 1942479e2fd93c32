import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEnjoyed } from '../../domain/taste/suggest';
import { Button, Card, Loadable, Screen, Section, Stack, Text, TopBar } from '../components/common';
import { FlavourMap } from '../components/taste/FlavourMap';
import { PhraseCard } from '../components/taste/PhraseCard';
import { PrefectureCard } from '../components/taste/PrefectureCard';
import { StyleRadar } from '../components/taste/StyleRadar';
import { TasteHeading } from '../components/taste/TasteHeading';
import { leaningText } from '../components/taste/tasteWords';
import { TriedSheet, type Tried } from '../components/taste/TriedSheet';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectExplored, selectTaste, selectVerdicts } from '../store/taste';
import type { ScreenProps } from '../types/routes';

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
      <Loadable {...useFeedLoading('catalogue', 'history', 'ratings')}>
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
          <PrefectureCard explored={explored} onOpen={(title, sakes) => setOpened({ title, sakes })} />
        </Section>
      </Loadable>
      {opened && <TriedSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
