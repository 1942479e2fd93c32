import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectRating, selectRatingIsWaiting } from '../../store/journal/ratings';
import { Button, Card, IconButton, Row, Stack, Stars, Text } from '../common';
import { UnpublishedNote, WaitingMark } from '../journal/RatingStatus';
import { KanpaiTally } from './KanpaiButton';
import { ReviewText } from './ReviewText';

/** Drawn from the guest's own rating, so it shows while unsent or hidden too. */
export function OwnReview({ sakeId, kanpaiCount }: { sakeId: string; kanpaiCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const waiting = useAppSelector((state) => selectRatingIsWaiting(state, sakeId));
  const edit = () => navigation.navigate('Rate', { sakeId });
  if (!rating) {
    return (
      <Stack gap="sm">
        <Button kind="secondary" icon="create-outline" label={t('journal.rate.write')} onPress={edit} />
        {waiting && <WaitingMark />}
      </Stack>
    );
  }
  return (
    <Card color="selected" gap="sm">
      <Row gap="sm">
        <Stack fill gap="xs" align="flex-start">
          <Text variant="label">{t('journal.rate.yours')}</Text>
          <Stars stars={rating.stars} size={16} />
        </Stack>
        {waiting && <WaitingMark />}
        <IconButton
          icon="create-outline"
          size={20}
          color="accentText"
          label={t('journal.rate.edit')}
          onPress={edit}
        />
      </Row>
      <ReviewText text={rating.text} />
      <KanpaiTally count={kanpaiCount} />
      <UnpublishedNote rating={rating} />
    </Card>
  );
}
