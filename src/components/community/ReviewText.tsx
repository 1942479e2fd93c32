import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { Stack, Tappable, Text } from '../common';

const EXCERPT_LENGTH = 240;
const EXCERPT_LINES = 6;

const excerptOf = (text: string): string =>
  Array.from(text).slice(0, EXCERPT_LENGTH).join('').split('\n', EXCERPT_LINES).join('\n');

export function ReviewText({ text }: { text: string }) {
  const { t } = useTranslation();
  // Remembers which text was opened, because a list reuses this component for other reviews.
  const [opened, setOpened] = useState<string>();
  const excerpt = excerptOf(text);
  if (text === '') return null;
  if (opened === text || excerpt === text) return <Text variant="prose">{text}</Text>;
  return (
    <Stack align="flex-start">
      <Text variant="prose">{excerpt.trimEnd()}…</Text>
      <Tappable onPress={() => setOpened(text)} style={styles.more}>
        <Text variant="label" color="accentText">
          {t('community.readMore')}
        </Text>
      </Tappable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  more: { justifyContent: 'center' },
});
