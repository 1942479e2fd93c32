import { useRoute } from '@react-navigation/native';
import { createContext, use } from 'react';
import { localised } from '../../../domain/language';
import { TERMS, type TermId } from '../../../domain/learn/glossary';
import { useLocale } from '../../i18n';
import { Card, Sheet, Text } from '../common';
import type { LessonLink } from './LessonLink';

/** Handed in, so that a browser can show a sake's page without fetching every lesson. */
export const LessonLinkContext = createContext<typeof LessonLink>(() => null);

export function TermSheet({ term, onClose }: { term: TermId; onClose: () => void }) {
  const locale = useLocale();
  const { nameJa, nameEn, reading, gloss, meaning } = TERMS[term];
  const Link = use(LessonLinkContext);
  const inLesson = useRoute().name === 'Lesson';
  return (
    <Sheet title={localised(TERMS[term], 'name', locale)} onClose={onClose}>
      <Card color="selected" align="center" gap="xxs" padding="xl">
        {reading !== nameJa && <Text variant="small">{reading}</Text>}
        <Text variant="display" align="center">
          {nameJa}
        </Text>
        <Text variant="label" color="lavender" align="center">
          {locale === 'ja' ? nameEn : gloss}
        </Text>
      </Card>
      <Text variant="lead">{meaning[locale]}</Text>
      {!inLesson && <Link term={term} onLeave={onClose} />}
    </Sheet>
  );
}
