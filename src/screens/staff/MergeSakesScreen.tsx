import { useState } from 'react';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { MergeSheet } from '../../components/catalogue/editor/MergeSheet';
import { SakeList } from '../../components/catalogue/editor/SakeList';
import { TickedSake } from '../../components/catalogue/editor/TickedSake';
import { useSakeList } from '../../components/catalogue/editor/useSakeList';
import { Button, Loadable, Screen, Text, TopBar } from '../../components/common';
import { useTranslation } from '../../i18n';
import { useFeedLoading } from '../../store/hooks';

export default function MergeSakesScreen() {
  const { t, locale } = useTranslation();
  const loading = useFeedLoading('catalogue', 'menu', 'cellar');
  const list = useSakeList(['all', 'onMenu', 'archived']);
  const [chosen, setChosen] = useState<Sake[]>([]);
  const [merging, setMerging] = useState(false);
  const [first, second] = chosen;

  function renderSake({ item: sake }: { item: Sake }) {
    const others = chosen.filter(({ id }) => id !== sake.id);
    const checked = others.length < chosen.length;
    return (
      <TickedSake
        sake={sake}
        checked={checked}
        onPress={() => setChosen(checked ? others : [...others, sake].slice(-2))}
      />
    );
  }

  function startAfresh() {
    setMerging(false);
    setChosen([]);
  }

  return (
    <Screen
      scroll={list.catalogueIsEmpty}
      header={<TopBar title={t('catalogue.merge.title')} />}
      footer={
        !list.catalogueIsEmpty && (
          <>
            <Text variant="caption" align="center" numberOfLines={2}>
              {chosen.map((sake) => namesOf(sake, locale).primary).join(' + ') || t('catalogue.merge.hint')}
            </Text>
            <Button
              label={t(second ? 'common.next' : 'catalogue.merge.chooseTwo')}
              disabled={!second}
              onPress={() => setMerging(true)}
            />
          </>
        )
      }
    >
      <Loadable {...loading}>
        <SakeList list={list} renderSake={renderSake} />
      </Loadable>
      {merging && first && second && (
        <MergeSheet pair={[first, second]} onMerged={startAfresh} onClose={() => setMerging(false)} />
      )}
    </Screen>
  );
}
