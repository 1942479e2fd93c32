import { useNavigation } from '@react-navigation/native';
import { namesOf } from '../../../domain/catalogue/names';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { rateSake, selectRating, selectRatingIsWaiting } from '../../store/journal/ratings';
import { Button, Card, Text } from '../common';
import { UnpublishedNote, WaitingMark } from './RatingStatus';
import { StarPicker } from './StarPicker';

interface Props {
  sakeId: string;
  /** Called once a star is saved, and before leaving for the full form. */
  onDone?: () => void;
}

/** Five stars that save as they are tapped, keeping any review already written. */
export function QuickRating({ sakeId, onDone }: Props) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { toast } = useDialogs();
  const online = useOnline();
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const waiting = useAppSelector((state) => selectRatingIsWaiting(state, sakeId));
  if (!sake) return null;

  function save(stars: number) {
    dispatch(rateSake(sakeId, { stars }));
    onDone?.();
    toast(t(online ? 'journal.rate.saved' : 'journal.rate.savedOffline'));
  }

  function openForm() {
    onDone?.();
    navigation.navigate('Rate', { sakeId });
  }

  const question = t('journal.rate.howWas', { name: namesOf(sake, locale).primary });
  return (
    <Card gap="sm" align="center">
      <Text variant="strong" align="center">
        {question}
      </Text>
      <StarPicker label={question} stars={rating?.stars ?? 0} size={34} onChange={save} />
      <Button
        kind="plain"
        size="small"
        icon="create-outline"
        label={t(rating?.text ? 'journal.rate.edit' : 'journal.rate.write')}
        onPress={openForm}
      />
      {waiting && !online && <WaitingMark />}
      <UnpublishedNote rating={rating} />
    </Card>
  );
}
