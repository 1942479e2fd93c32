import { RATINGS_TO_TELL, type Taste } from '../../../domain/taste/taste';
import { useTranslation } from '../../i18n';
import { Stack, Text } from '../common';
import { basisText, leaningText } from './tasteWords';

export function TasteHeading({ taste }: { taste: Taste | null }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xxs" style={{ maxWidth: '100%' }}>
      <Text role="heading" variant="hero">
        {taste ? leaningText(t, taste.spot) : t('taste.mine.unknown')}
      </Text>
      <Text color="dim">
        {taste ? basisText(t, taste) : t('taste.mine.unknownLine', { ratings: RATINGS_TO_TELL })}
      </Text>
    </Stack>
  );
}
