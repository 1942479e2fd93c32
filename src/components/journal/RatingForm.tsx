import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import type { Rating } from '../../../domain/journal/records';
import { MAX_REVIEW_LENGTH, ratingSchema } from '../../../domain/journal/schemas';
import { lengthOf } from '../../../domain/text';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useAppDispatch, useAppSelector, useOperation } from '../../store/hooks';
import {
  rateSake,
  removeRating,
  selectRating,
  selectRatingIsWaiting,
  selectTermsAccepted,
} from '../../store/journal/ratings';
import { formatNumber } from '../../utils/format';
import { SakeSummary } from '../catalogue/SakeSummary';
import {
  Button,
  Card,
  FormField,
  IconButton,
  RefusalNote,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  TopBar,
  useDiscardGuard,
} from '../common';
import { HouseRulesSheet } from '../community/HouseRulesSheet';
import { UnpublishedNote, WaitingMark } from './RatingStatus';
import { StarPicker } from './StarPicker';

type RatingValues = Pick<Rating, 'stars' | 'text'>;

export function RatingForm({ sake }: { sake: Sake }) {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const rating = useAppSelector((state) => selectRating(state, sake.id));
  const waiting = useAppSelector((state) => selectRatingIsWaiting(state, sake.id));
  const termsAccepted = useAppSelector(selectTermsAccepted);
  const wording = useOperation('checkWording');
  const [awaitingTerms, setAwaitingTerms] = useState<RatingValues>();
  const { control, handleSubmit, watch, formState } = useForm<RatingValues>({
    resolver: yupResolver(ratingSchema),
    mode: 'onChange',
    // A newer rating from another phone fills in whatever the guest has not touched.
    values: { stars: rating?.stars ?? 0, text: rating?.text ?? '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const leave = useDiscardGuard(formState.isDirty);

  function save(values: RatingValues, acceptingTerms: boolean) {
    setAwaitingTerms(undefined);
    dispatch(rateSake(sake.id, values, { acceptingTerms }));
    toast(t(online ? 'journal.rate.saved' : 'journal.rate.savedOffline'));
    leave();
  }

  async function submit(values: RatingValues) {
    if (values.text === '') return save(values, false);
    // Only a filtered word stops the guest here. With no answer the review is queued, and filtered as it arrives.
    const checked = await wording.run({ text: values.text });
    if (!checked.ok && checked.refusal.code === 'word_not_allowed') return;
    if (termsAccepted) save(values, false);
    else setAwaitingTerms(values);
  }

  async function remove() {
    const confirmed = await confirm({
      title: t('journal.rate.removeTitle'),
      message: t('journal.rate.removeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    dispatch(removeRating(sake.id));
    toast(t('journal.rate.removed'));
    leave();
  }

  const bin = (
    <IconButton icon="trash-outline" color="dangerText" label={t('journal.rate.remove')} onPress={remove} />
  );
  return (
    <Screen
      scroll
      padding="xl"
      gap="xxl"
      header={<TopBar closes title={t('journal.rate.title')} right={rating && bin} />}
      footer={
        <>
          {wording.refusal?.code === 'word_not_allowed' && <RefusalNote refusal={wording.refusal} />}
          <Button
            label={t('common.save')}
            disabled={watch('stars') === 0}
            busy={wording.busy}
            onPress={handleSubmit(submit)}
          />
        </>
      }
    >
      <Card color="stage" padding="md" gap="sm">
        <SakeSummary sake={sake} />
        {waiting && <WaitingMark />}
      </Card>
      <UnpublishedNote rating={rating} />
      <RatingFields control={control} />
      {awaitingTerms && (
        <HouseRulesSheet
          onClose={() => setAwaitingTerms(undefined)}
          footer={
            <>
              <Text variant="caption" align="center">
                {t('community.rules.consent')}
              </Text>
              <Button label={t('community.rules.accept')} onPress={() => save(awaitingTerms, true)} />
            </>
          }
        />
      )}
    </Screen>
  );
}

function RatingFields({ control }: { control: Control<RatingValues> }) {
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
