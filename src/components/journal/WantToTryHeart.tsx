import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { hapticTap } from '../../device/haptics';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectWantToTry, setWantToTry } from '../../store/journal/lists';
import { IconButton } from '../common';

export function WantToTryHeart({ sake }: { sake: Sake }) {
  const { t, locale } = useTranslation();
  const dispatch = useAppDispatch();
  const { status } = useFeedLoading('lists');
  const wanted = useAppSelector((state) => selectWantToTry(state).includes(sake.id));
  return (
    <IconButton
      role="checkbox"
      aria-checked={wanted}
      label={t('journal.wantToTry.toggle', { name: namesOf(sake, locale).primary })}
      icon={wanted ? 'heart' : 'heart-outline'}
      color={wanted ? 'accentText' : 'heading'}
      disabled={status !== 'ready'}
      onPress={() => {
        hapticTap();
        dispatch(setWantToTry(sake.id, !wanted));
      }}
    />
  );
}
