import type { ReactNode } from 'react';
import type { Exhibit } from '../../../../domain/learn/lessons/lesson';
import { useLocale } from '../../../i18n';
import { Card, Rule, Stack, Text } from '../../common';

/** A picture to play with, above the words for whichever part of it is chosen. */
export function FigureCard({ exhibit, children }: { exhibit: Exhibit; children: ReactNode }) {
  const locale = useLocale();
  return (
    <Card color="stage" gap="md" padding="md">
      {children}
      <Rule />
      <Stack accessible aria-live="polite" gap="xs" padding="xs">
        <Text variant="strong" color="lavender">
          {exhibit.name[locale]}
        </Text>
        <Text variant="prose">{exhibit.text[locale]}</Text>
      </Stack>
    </Card>
  );
}
