import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, useTransition } from 'react';
import { Platform, type TextInput } from 'react-native';
import { reading } from '../../../domain/catalogue/fields';
import { MAX_READINGS_AT_ONCE } from '../../../domain/catalogue/operations';
import type { WordQuestion } from '../../../domain/catalogue/readings/questions';
import { fold } from '../../../domain/search/fold';
import { SearchBar } from '../../components/catalogue/editor/SearchBar';
import { WordRow } from '../../components/catalogue/editor/WordRow';
import {
  Button,
  EmptyState,
  List,
  Loadable,
  RefusalNote,
  Screen,
  Stack,
  Text,
  TextTabs,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { saveReadings, useWordQuestionsQuery } from '../../store/catalogue';
import { useAction, useLookupLoading } from '../../store/hooks';

function matching(questions: WordQuestion[], text: string): WordQuestion[] {
  const { phrase } = fold(text);
  return phrase
    ? questions.filter((question) => fold(question.word + question.reading).phrase.includes(phrase))
    : questions;
}

export default function ReadingsScreen() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const lookup = useWordQuestionsQuery();
  const { run, refusal } = useAction(saveReadings);
  const [busy, startSaving] = useTransition();
  const [tab, setTab] = useState<'open' | 'answered'>('open');
  const [searched, setSearched] = useState('');
  const [skipped, setSkipped] = useState<string[]>([]);
  // Rows are recycled as they scroll, so what is typed lives here.
  const [typed, setTyped] = useState<Record<string, string>>({});

  const questions = lookup.currentData ?? [];
  const open = questions.filter(({ word, answered }) => !answered && !skipped.includes(word));
  const answered = questions.filter((question) => question.answered);
  const textOf = (question: WordQuestion) => typed[question.word] ?? question.reading;
  const isChanged = (question: WordQuestion) => textOf(question) !== question.reading;
  const shown = tab === 'open' ? open.slice(0, MAX_READINGS_AT_ONCE) : matching(answered, searched);
  const readings = (tab === 'open' ? shown : answered.filter(isChanged)).map((question) => ({
    word: question.word,
    reading: textOf(question).trim(),
  }));
  const toSave = tab === 'open' ? readings.filter((answer) => answer.reading) : readings;
  const count = toSave.length;
  const leave = useDiscardGuard(questions.some(isChanged));

  const list = useRef<FlashListRef<WordQuestion>>(null);
  const inputs = useRef(new Map<number, TextInput | null>());

  function moveTo(index: number) {
    inputs.current.get(index)?.focus();
    if (index < shown.length) void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: true });
  }

  async function save() {
    if (!(await run(toSave)).ok) return;
    await lookup.refetch();
    const words = readings.map(({ word }) => word);
    setTyped((all) => Object.fromEntries(Object.entries(all).filter(([word]) => !words.includes(word))));
    if (tab === 'answered') return toast(t('common.saved'));
    setSkipped((earlier) => [
      ...earlier,
      ...readings.flatMap((answer) => (answer.reading ? [] : answer.word)),
    ]);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      header={<TopBar title={t('catalogue.readings.title')} />}
      footer={
        readings.length > 0 && (
          <>
            <RefusalNote refusal={refusal} />
            <Button
              label={
                count > 0 ? t(`catalogue.readings.${tab}.save`, { count }) : t('catalogue.readings.skip')
              }
              disabled={readings.some((answer) => !reading.isValidSync(answer.reading))}
              busy={busy}
              onPress={() => startSaving(save)}
            />
          </>
        )
      }
    >
      <Loadable {...useLookupLoading(lookup)}>
        <TextTabs
          tabs={[
            { value: 'open', label: t('catalogue.readings.open.tab', { words: open.length }) },
            { value: 'answered', label: t('catalogue.readings.answered.tab', { words: answered.length }) },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab === 'answered' && (
          <SearchBar
            placeholder={t('catalogue.readings.search')}
            value={searched}
            onChangeText={setSearched}
          />
        )}
        <List
          key={tab}
          ref={list}
          data={shown}
          keyExtractor={({ word }) => word}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          ListHeaderComponent={
            shown.length > 0 ? (
              <Stack padding="lg">
                <Text variant="caption" color="dim">
                  {t(`catalogue.readings.${tab}.hint`)}
                </Text>
              </Stack>
            ) : null
          }
          ListEmptyComponent={
            tab === 'open' ? (
              <EmptyState
                pose="toasting"
                title={t('catalogue.readings.open.none')}
                hint={t(skipped.length > 0 ? 'catalogue.readings.skipped' : 'catalogue.readings.noneHint')}
              >
                <Button label={t('common.done')} onPress={leave} />
              </EmptyState>
            ) : (
              <EmptyState title={t('catalogue.readings.answered.none')} />
            )
          }
          renderItem={({ item: question, index }) => (
            <WordRow
              ref={(input) => void inputs.current.set(index, input)}
              question={question}
              text={textOf(question)}
              onChangeText={(text) => setTyped((all) => ({ ...all, [question.word]: text }))}
              onNext={() => moveTo(index + 1)}
            />
          )}
        />
      </Loadable>
    </Screen>
  );
}
