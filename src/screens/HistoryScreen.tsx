import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HISTORY_VIEWS, type HistoryView } from '../../domain/journal/history';
import type { HistoryEntry } from '../../domain/journal/records';
import {
  Button,
  CountLine,
  EmptyState,
  Loadable,
  PillFilter,
  Screen,
  Sheet,
  TopBar,
} from '../components/common';
import { HistoryList } from '../components/journal/HistoryList';
import { NoteSheet } from '../components/journal/NoteSheet';
import { QuickRating } from '../components/journal/QuickRating';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectHistory } from '../store/journal/history';
import type { RootState } from '../store/reducer';
import { space } from '../theme';

/** A guest who has only scanned so far should not be told to scan a bottle. */
const selectOpeningView = (state: RootState): HistoryView =>
  selectHistory(state, 'all').length === 0 && selectHistory(state, 'scanned').length > 0 ? 'scanned' : 'all';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const loading = useFeedLoading('journal', 'notebook', 'catalogue');
  const [chosenView, setView] = useState<HistoryView>();
  const view = useAppSelector((state) => chosenView ?? selectOpeningView(state));
  const entries = useAppSelector((state) => selectHistory(state, view));
  const [toRate, setToRate] = useState<HistoryEntry>();
  const [toNote, setToNote] = useState<HistoryEntry>();
  return (
    <Screen header={<TopBar title={t('journal.history.title')} />}>
      <Loadable {...loading}>
        <View style={styles.pills}>
          <PillFilter
            options={HISTORY_VIEWS.map((value) => ({ value, label: t(`journal.history.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
        {entries.length === 0 ? (
          <ScrollView contentContainerStyle={styles.empty}>
            <NoEntries view={view} onShowAll={() => setView('all')} />
          </ScrollView>
        ) : (
          <>
            <CountLine
              text={t('common.sakes', { count: new Set(entries.map(({ sakeId }) => sakeId)).size })}
            />
            <HistoryList key={view} entries={entries} onRate={setToRate} onNote={setToNote} />
          </>
        )}
      </Loadable>
      {toRate && (
        <Sheet title={t('journal.rate.yours')} onClose={() => setToRate(undefined)}>
          <QuickRating sakeId={toRate.sakeId} onDone={() => setToRate(undefined)} />
        </Sheet>
      )}
      {toNote && <NoteSheet entry={toNote} onClose={() => setToNote(undefined)} />}
    </Screen>
  );
}

function NoEntries({ view, onShowAll }: { view: HistoryView; onShowAll: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useOpenMenu();
  const hasGlasses = useAppSelector((state) => selectHistory(state, 'all').length > 0);
  const scan = (
    <Button kind="secondary" label={t('journal.history.scan')} onPress={() => navigation.navigate('Scan')} />
  );
  if (view === 'scanned') {
    return (
      <EmptyState
        pose="scanning"
        title={t('journal.history.empty.scanned')}
        hint={t('journal.history.scanHint')}
      >
        {scan}
      </EmptyState>
    );
  }
  if (hasGlasses) {
    return (
      <EmptyState pose={view === 'rated' ? 'writing' : 'toasting'} title={t(`journal.history.empty.${view}`)}>
        <Button kind="secondary" label={t('journal.history.showAll')} onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState pose="writing" title={t('journal.history.empty.all')}>
      <Button label={t('journal.history.openMenu')} onPress={openMenu} />
      {scan}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  pills: { paddingTop: space.sm },
  empty: { flexGrow: 1 },
});
