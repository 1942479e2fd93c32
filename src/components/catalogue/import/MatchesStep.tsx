import { StyleSheet } from 'react-native';
import type { ImportChoices, MatchAnswer, MatchQuestion } from '../../../../domain/catalogue/import/types';
import { localised } from '../../../../domain/language';
import { putFirst, without } from '../../../../domain/lists';
import { useLocale, useTranslation } from '../../../i18n';
import { selectBreweries, selectSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { colors, space } from '../../../theme';
import { Button, Chip, ChipChoice, List, Question, Row, Stack, Text } from '../../common';
import { sakeFacts } from '../SakeFacts';
import { openQuestions, type ImportDraft } from './useImport';

function useStoredSakeWords() {
  const locale = useLocale();
  const sakes = useAppSelector(selectSakes);
  const breweries = useAppSelector(selectBreweries);
  return (sakeId: string) => {
    const sake = sakes[sakeId];
    return {
      name: sake ? localised(sake, 'name', locale) : '',
      facts: sake && sakeFacts(sake, breweries[sake.breweryId], locale),
    };
  };
}

interface MatchProps {
  question: MatchQuestion;
  answer: MatchAnswer | null;
  onAnswer: (answer: MatchAnswer) => void;
}

function SameOrNew({ question: { row, sake, brewery, sakeIds }, answer, onAnswer }: MatchProps) {
  const { t, locale } = useTranslation();
  const wordsFor = useStoredSakeWords();
  const name = localised(sake, 'name', locale);
  const choice = (sakeId: string | null) => ({
    selected: answer?.sakeId === sakeId,
    onPress: () => onAnswer({ row, sakeId }),
  });
  return (
    <Stack gap="sm" style={styles.row}>
      <Row gap="sm" align="baseline">
        <Stack fill gap="xxs">
          <Text variant="strong">{name}</Text>
          <Text variant="small">{sakeFacts(sake, brewery, locale)}</Text>
        </Stack>
        <Text variant="caption">{t('catalogue.import.row', { row })}</Text>
      </Row>
      <Stack role="radiogroup" aria-label={name} gap="sm">
        {sakeIds.map((sakeId) => {
          const stored = wordsFor(sakeId);
          const label = t('catalogue.import.matches.same', { name: stored.name });
          return <Chip key={sakeId} label={label} detail={stored.facts} {...choice(sakeId)} />;
        })}
        <Chip label={t('catalogue.import.matches.new')} {...choice(null)} />
      </Stack>
    </Stack>
  );
}

interface ArchivedProps {
  sakeId: string;
  restored: boolean;
  onChange: (restored: boolean) => void;
}

function RestoreOrNot({ sakeId, restored, onChange }: ArchivedProps) {
  const { t } = useTranslation();
  const { name, facts } = useStoredSakeWords()(sakeId);
  const options = [
    { value: true, label: t('catalogue.import.matches.restore') },
    { value: false, label: t('catalogue.import.matches.keepArchived') },
  ];
  return (
    <Stack gap="sm" style={styles.row}>
      <Stack gap="xxs">
        <Text variant="strong">{t('catalogue.import.matches.archived', { name })}</Text>
        <Text variant="small">{facts}</Text>
      </Stack>
      <Stack role="radiogroup" aria-label={name}>
        <ChipChoice options={options} value={restored} onChange={onChange} />
      </Stack>
    </Stack>
  );
}

interface Props {
  draft: ImportDraft;
  onChoose: (change: Partial<ImportChoices>) => void;
}

/** Asks about the rows that may be sakes which the bar has already, and about the archived sakes that are listed. */
export function MatchesStep({ draft, onChoose }: Props) {
  const { t } = useTranslation();
  const { questions, archivedIds } = draft.preview;
  const { matches, restoredIds } = draft.choices;
  const answers = new Map(matches.map((answer) => [answer.row, answer]));
  const answer = (given: MatchAnswer[]) =>
    onChoose({ matches: [...new Map([...matches, ...given].map((each) => [each.row, each])).values()] });
  const simple = openQuestions(draft).filter(({ sakeIds }) => sakeIds.length === 1);
  const topic = questions.length > 0 ? 'title' : 'archivedTitle';

  const heading = (
    <Stack gap="md" padding="xl">
      <Question
        title={t(`catalogue.import.matches.${topic}`)}
        hint={t(`catalogue.import.matches.${topic}Hint`)}
      />
      {simple.length > 2 &&
        (['allSame', 'allNew'] as const).map((all) => (
          <Button
            key={all}
            kind="secondary"
            size="small"
            label={t(`catalogue.import.matches.${all}`, { rest: simple.length })}
            onPress={() =>
              answer(
                simple.map(({ row, sakeIds: [id = null] }) => ({
                  row,
                  sakeId: all === 'allSame' ? id : null,
                })),
              )
            }
          />
        ))}
    </Stack>
  );

  return (
    <List<MatchQuestion | string>
      data={[...putFirst(questions, (question) => !question.answer), ...archivedIds]}
      getItemType={(item) => typeof item}
      ListHeaderComponent={heading}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <RestoreOrNot
            sakeId={item}
            restored={restoredIds.includes(item)}
            onChange={(restored) =>
              onChoose({ restoredIds: without(restoredIds, item).concat(restored ? item : []) })
            }
          />
        ) : (
          <SameOrNew
            question={item}
            answer={answers.get(item.row) ?? item.answer}
            onAnswer={(given) => answer([given])}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
