import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import type { RatingParts } from '../../../domain/journal/records';
import { MAX_REVIEW_LENGTH, ratingSchema } from '../../../domain/journal/schemas';
import type { Refusal } from '../../../domain/refusal';
import { lengthOf } from '../../../domain/text';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  rateSake,
  removeRating,
  selectRating,
  selectRatingIsWaiting,
  selectTermsAccepted,
} from '../../store/journal/ratings';
import { askServer } from '../../store/sync/requests';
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
import { TastingWordPicker } from './TastingWords';

/** Asks the server about a review's wording. Closing the form calls the question off, and with it the save. */
function useWordingCheck() {
  const dispatch = useAppDispatch();
  const latest = useRef<object>(null);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function passes(text: string): Promise<boolean> {
    setBusy(true);
    const question = (latest.current = dispatch(askServer('checkWording', { text })));
    const outcome = await question;
    if (latest.current !== question) return false;
    // Only a filtered word stops the guest here. With no answer the review is queued, and filtered as it arrives.
    const filtered = !outcome.ok && outcome.refusal.code === 'word_not_allowed';
    setRefusal(filtered ? outcome.refusal : null);
    setBusy(false);
    return !filtered;
  }

  function callOff() {
    latest.current = null;
    setBusy(false);
  }
  return { busy, refusal, passes, callOff };
}

export function RatingForm({ sake }: { sake: Sake }) {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const rating = useAppSelector((state) => selectRating(state, sake.id));
  const waiting = useAppSelector((state) => selectRatingIsWaiting(state, sake.id));
  const termsAccepted = useAppSelector(selectTermsAccepted);
  const wording = useWordingCheck();
  const [awaitingTerms, setAwaitingTerms] = useState<RatingParts>();
  const { control, handleSubmit, watch, formState } = useForm<RatingParts>({
    resolver: yupResolver(ratingSchema),
    mode: 'onChange',
    // A newer rating from another phone fills in whatever the guest has not touched.
    values: { stars: rating?.stars ?? 0, text: rating?.text ?? '', words: rating?.words ?? [] },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const leave = useDiscardGuard(formState.isDirty, wording.callOff);

  function save({ stars, text, words }: RatingParts, acceptingTerms: boolean) {
    setAwaitingTerms(undefined);
    // What the guest left alone is not sent, since another phone may have changed it.
    const change = {
      stars,
      ...(text !== (rating?.text ?? '') && { text }),
      ...(String(words) !== String(rating?.words ?? []) && { words }),
    };
    dispatch(rateSake(sake.id, change, { acceptingTerms }));
    toast(t(online ? 'journal.rate.saved' : 'journal.rate.savedOffline'));
    leave();
  }

  async function submit(values: RatingParts) {
    if (values.text === '' || values.text === rating?.text) return save(values, false);
    if (!(await wording.passes(values.text))) return;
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
          <RefusalNote refusal={wording.refusal} />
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

function RatingFields({ control }: { control: Control<RatingParts> }) {
  const { t } = useTranslation();
  const { field: stars } = useController({ control, name: 'stars' });
  const { field: words } = useController({ control, name: 'words' });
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
      <TastingWordPicker value={words.value} onChange={words.onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 152 },
});
