import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { HISTORY_VIEWS, searchRows, type HistoryView } from '../../domain/journal/history';
import { onePerSake, type JournalRow } from '../../domain/journal/rows';
import { useExport } from '../components/catalogue/useExport';
import {
  Button,
  CountLine,
  EmptyState,
  IconButton,
  Loadable,
  OptionSheet,
  PillFilter,
  Screen,
  SearchField,
  Sheet,
  Stack,
  TopBar,
} from '../components/common';
import { HistoryList } from '../components/journal/HistoryList';
import { NoteSheet } from '../components/journal/NoteSheet';
import { QuickRating } from '../components/journal/QuickRating';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { useTranslation } from '../i18n';
import { selectBreweries } from '../store/catalogue';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectHistory } from '../store/journal/history';
import { selectRatings } from '../store/journal/ratings';
import type { RootState } from '../store/reducer';
import { space } from '../theme';
import type { ScreenProps } from '../types/routes';

/** A guest who has only scanned so far should not be told to scan a bottle. */
const selectOpeningView = (state: RootState): HistoryView =>
  selectHistory(state, 'all').length === 0 && selectHistory(state, 'scanned').length > 0 ? 'scanned' : 'all';

export default function HistoryScreen({ navigation, route }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('journal', 'notebook', 'catalogue');
  const [chosenView, setView] = useState<HistoryView>();
  const view = useAppSelector((state) => chosenView ?? selectOpeningView(state));
  const inView = useAppSelector((state) => selectHistory(state, view));
  const ratings = useAppSelector(selectRatings);
  const breweries = useAppSelector(selectBreweries);
  const [typed, setTyped] = useState(route.params?.search ?? '');
  const text = useDeferredValue(typed.trim());
  const rows = useMemo(
    () => searchRows(text, inView, ratings, breweries),
    [text, inView, ratings, breweries],
  );
  const count = useMemo(() => onePerSake(rows).length, [rows]);
  const searchable = useAppSelector((state) => selectHistory(state, 'all').length > 0) || inView.length > 0;
  const [toRate, setToRate] = useState<JournalRow>();
  const [toNote, setToNote] = useState<JournalRow>();
  return (
    <Screen header={<TopBar title={t('journal.history.title')} right={<JournalActions />} />}>
      <Loadable {...loading}>
        {searchable && (
          <Stack style={styles.search}>
            <SearchField placeholder={t('journal.history.search')} value={typed} onChangeText={setTyped} />
          </Stack>
        )}
        <Stack style={styles.pills}>
          <PillFilter
            options={HISTORY_VIEWS.map((value) => ({ value, label: t(`journal.history.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Stack>
        {rows.length > 0 ? (
          <>
            <CountLine text={t('common.sakes', { count })} />
            <HistoryList rows={rows} query={view + text} onRate={setToRate} onNote={setToNote} />
          </>
        ) : (
          <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
            {inView.length === 0 ? (
              <NoEntries view={view} onShowAll={() => setView('all')} />
            ) : (
              <EmptyState title={t('journal.history.noMatch', { text })}>
                <Button
                  kind="secondary"
                  label={t('journal.entry.add')}
                  onPress={() => navigation.navigate('OwnEntry', { name: text })}
                />
              </EmptyState>
            )}
          </ScrollView>
        )}
      </Loadable>
      {toRate && (
        <Sheet title={t('journal.rate.yours')} onClose={() => setToRate(undefined)}>
          <QuickRating sakeId={toRate.sake.id} onDone={() => setToRate(undefined)} />
        </Sheet>
      )}
      {toNote && <NoteSheet row={toNote} onClose={() => setToNote(undefined)} />}
    </Screen>
  );
}

function JournalActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share, sharing } = useExport('exportJournal');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="add" label={t('journal.entry.add')} onPress={() => navigation.navigate('OwnEntry')} />
      <IconButton
        icon={sharing ? 'hourglass-outline' : 'ellipsis-horizontal'}
        label={t('journal.files')}
        disabled={sharing}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('journal.files')}
          options={[
            { value: 'export', icon: 'share-outline', label: t('journal.export') },
            { value: 'import', icon: 'download-outline', label: t('journal.import.title') },
          ]}
          onChoose={(choice) => (choice === 'export' ? void share() : navigation.navigate('JournalImport'))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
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
      <Button
        kind="plain"
        label={t('journal.entry.elsewhere')}
        onPress={() => navigation.navigate('OwnEntry')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
  pills: { paddingTop: space.sm },
  empty: { flexGrow: 1 },
});
