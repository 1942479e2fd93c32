import { useState } from 'react';
import {
  MAX_TASTING_WORDS,
  mostChosenWords,
  TASTING_TERMS,
  TASTING_WORDS,
  type TastingWord,
} from '../../../domain/journal/tastingWords';
import { localised } from '../../../domain/language';
import { without } from '../../../domain/lists';
import { useLocale, useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectScore } from '../../store/journal/ratings';
import { Chip, IconButton, Row, Section, Sheet, Stack, Tag, Text } from '../common';

const KINDS = ['aroma', 'taste'] as const;

interface PickerProps {
  value: TastingWord[];
  onChange: (words: TastingWord[]) => void;
}

/** Each word is explained as it is chosen, beneath its group. */
export function TastingWordPicker({ value: chosen, onChange }: PickerProps) {
  const { t, locale } = useTranslation();
  return (
    <Section title={t('journal.words.title')} right={<ExplainButton words={TASTING_WORDS} />}>
      <Text variant="small">{t('journal.words.lead', { limit: MAX_TASTING_WORDS })}</Text>
      {KINDS.map((kind) => {
        const isOfKind = (word: TastingWord) => TASTING_TERMS[word].kind === kind;
        const latest = chosen.filter(isOfKind).at(-1);
        return (
          <Stack key={kind} gap="sm">
            <Text>{t(`journal.words.${kind}`)}</Text>
            <Row wrap gap="sm">
              {TASTING_WORDS.filter(isOfKind).map((word) => {
                const selected = chosen.includes(word);
                return (
                  <Chip
                    key={word}
                    role="checkbox"
                    label={localised(TASTING_TERMS[word], 'name', locale)}
                    selected={selected}
                    disabled={!selected && chosen.length >= MAX_TASTING_WORDS}
                    onPress={() => onChange(selected ? without(chosen, word) : [...chosen, word])}
                  />
                );
              })}
            </Row>
            {latest && (
              <Text aria-live="polite" variant="small" color="lavender">
                {t('journal.words.meaning', {
                  word: localised(TASTING_TERMS[latest], 'name', locale),
                  hint: localised(TASTING_TERMS[latest], 'hint', locale),
                })}
              </Text>
            )}
          </Stack>
        );
      })}
    </Section>
  );
}

export function WordTags({ words }: { words: { id: TastingWord; count?: number }[] }) {
  const locale = useLocale();
  if (words.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {words.map(({ id, count }) => {
        const name = localised(TASTING_TERMS[id], 'name', locale);
        return <Tag key={id} color="plum" textColor="lavender" label={count ? `${name} × ${count}` : name} />;
      })}
    </Row>
  );
}

/** The words that guests chose most for a sake. Nothing until someone has chosen one. */
export function GuestsWords({ sakeId }: { sakeId: string }) {
  const { t } = useTranslation();
  const words = mostChosenWords(useAppSelector((state) => selectScore(state, sakeId))?.words ?? {});
  if (words.length === 0) return null;
  return (
    <Section
      title={t('journal.words.chosenMost')}
      right={<ExplainButton words={words.map(({ id }) => id)} />}
    >
      <WordTags words={words} />
    </Section>
  );
}

function ExplainButton({ words }: { words: TastingWord[] }) {
  const { t, locale } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('journal.words.explain');
  return (
    <>
      <IconButton icon="help-circle-outline" color="accentText" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {words.map((word) => (
            <Stack key={word} accessible>
              <Text variant="strong">{localised(TASTING_TERMS[word], 'name', locale)}</Text>
              <Text>{localised(TASTING_TERMS[word], 'hint', locale)}</Text>
            </Stack>
          ))}
        </Sheet>
      )}
    </>
  );
}
