import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TERM_GROUP_IDS, TERM_GROUPS, TERMS, type TermGroup, type TermId } from '../../domain/learn/glossary';
import { findTerms } from '../../domain/learn/glossary/findTerms';
import {
  Button,
  CountLine,
  EmptyState,
  List,
  PillFilter,
  Row,
  Screen,
  SearchField,
  Stack,
  Tappable,
  Text,
  TopBar,
} from '../components/common';
import { TermSheet } from '../components/learn/TermSheet';
import { useLocale, useTranslation } from '../i18n';
import { colors, space } from '../theme';
import { joinFacts } from '../utils/format';

/** Typing and choosing a group replace each other, so that a group never hides the word that was typed. */
const EVERYTHING: { text: string; group: TermGroup | null } = { text: '', group: null };

export default function GlossaryScreen() {
  const { t, locale } = useTranslation();
  const [{ text, group }, setQuery] = useState(EVERYTHING);
  const [opened, setOpened] = useState<TermId | null>(null);
  const terms = findTerms(text, locale).filter((term) => !group || term in TERM_GROUPS[group]);
  const groups = [null, ...TERM_GROUP_IDS].map((value) => ({
    value,
    label: t(value ? `learn.glossary.groups.${value}` : 'common.all'),
  }));

  function open(term: TermId) {
    Keyboard.dismiss();
    setOpened(term);
  }

  return (
    <Screen header={<TopBar title={t('learn.glossary.title')} />}>
      <Stack style={styles.search}>
        <SearchField
          placeholder={t('learn.glossary.search')}
          value={text}
          onChangeText={(typed) => setQuery({ ...EVERYTHING, text: typed })}
        />
      </Stack>
      <PillFilter
        options={groups}
        value={group}
        onChange={(chosen) => setQuery({ ...EVERYTHING, group: chosen })}
      />
      <CountLine text={t('learn.glossary.count', { count: terms.length })} />
      <List
        key={group}
        query={text}
        data={terms}
        keyExtractor={(term) => term}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <TermRow term={item} onPress={() => open(item)} />}
        ListEmptyComponent={
          <EmptyState title={t('learn.glossary.none')} hint={t('learn.glossary.noneHint')}>
            <Button
              kind="secondary"
              label={t('learn.glossary.showAll')}
              onPress={() => setQuery(EVERYTHING)}
            />
          </EmptyState>
        }
      />
      {opened && <TermSheet term={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

function TermRow({ term, onPress }: { term: TermId; onPress: () => void }) {
  const locale = useLocale();
  const { nameJa, nameEn, reading, gloss, meaning } = TERMS[term];
  const english = locale === 'en';
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Row wrap align="baseline" style={styles.names}>
        <Text variant="strong">{english ? nameEn : nameJa}</Text>
        <Text variant="small" color="accentText">
          {joinFacts(english && nameJa, reading !== nameJa && reading)}
        </Text>
      </Row>
      <Text color="dim" numberOfLines={2}>
        {english && <Text color="heading">{gloss}. </Text>}
        {meaning[locale]}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  search: { padding: space.lg, paddingBottom: space.sm },
  row: {
    gap: space.xs,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  names: { columnGap: space.sm },
});
