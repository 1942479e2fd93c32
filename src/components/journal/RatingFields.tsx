import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Rating } from '../../../domain/journal/records';
import { MAX_REVIEW_LENGTH } from '../../../domain/journal/schemas';
import { lengthOf } from '../../../domain/text';
import { formatNumber } from '../../utils/format';
import { FormField, Row, Section, Stack, Text } from '../common';
import { StarPicker } from './StarPicker';

export type RatingValues = Pick<Rating, 'stars' | 'text'>;

export function RatingFields({ control }: { control: Control<RatingValues> }) {
  const { t } = useTranslation();
  const { field: stars } = useController({ control, name: 'stars' });
  const length = lengthOf(useWatch({ control, name: 'text' }).trim());
  return (
    <>
      <Section title={t('journal.rate.yours')}>
        <StarPicker label={t('journal.rate.yours')} stars={stars.value} onChange={stars.onChange} />
      </Section>
      <Section title={t('journal.rate.review')}>
        <Stack gap="sm">
          <FormField
            multiline
            control={control}
            name="text"
            label={t('journal.rate.text')}
            placeholder={t('journal.rate.placeholder')}
            style={styles.text}
          />
          <Row gap="lg" align="flex-start">
            <Text variant="caption" fill>
              {t('journal.rate.audience')}
            </Text>
            <Text variant="caption" color={length > MAX_REVIEW_LENGTH ? 'dangerText' : 'dim'}>
              {`${formatNumber(length)} / ${formatNumber(MAX_REVIEW_LENGTH)}`}
            </Text>
          </Row>
        </Stack>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 152 },
});
