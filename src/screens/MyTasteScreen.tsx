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
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectExplored, selectTaste, selectVerdicts } from '../store/taste';
import type { ScreenProps } from '../types/routes';
import { TriedSheet, type Tried } from './parts/taste/TriedSheet';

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
      header={<TopBar title={t('learn.taste.title')} />}
      footer={<Button label={t('learn.finder.open')} onPress={() => navigation.navigate('TasteFinder')} />}
    >
      <Loadable {...useFeedLoading('catalogue', 'history', 'ratings')}>
        <Stack gap="lg">
          <TasteHeading taste={taste} />
          {taste && <PhraseCard taste={taste.spot} />}
        </Stack>
        <Section title={t('learn.taste.map')}>
          <Text color="dim">
            {t(explored.clusters.length > 0 ? 'learn.taste.mapHint' : 'learn.taste.mapEmpty')}{' '}
            {explored.unmapped > 0 && t('learn.taste.unmapped', { count: explored.unmapped })}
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
        <Section title={t('learn.taste.styles')}>
          <Card color="stage">
            <StyleRadar counts={explored.styles} />
          </Card>
        </Section>
        <Section title={t('learn.taste.prefectures')}>
          <PrefectureCard explored={explored} onOpen={(title, sakes) => setOpened({ title, sakes })} />
        </Section>
      </Loadable>
      {opened && <TriedSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
