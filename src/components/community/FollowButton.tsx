import { MAX_FOLLOWED } from '../../../domain/community/operations';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { selectFollowed } from '../../store/community';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setListed } from '../../store/journal/lists';
import { Button } from '../common';

export function FollowButton({ authorId }: { authorId: string }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const dispatch = useAppDispatch();
  const followed = useAppSelector(selectFollowed);
  const following = followed.includes(authorId);

  function toggle() {
    if (!following && followed.length >= MAX_FOLLOWED)
      return toast(t('community.follow.full', { limit: MAX_FOLLOWED }));
    dispatch(setListed('followedAuthors', authorId, !following));
    if (!following) toast(t('community.follow.started'));
  }

  return (
    <Button
      kind={following ? 'secondary' : 'primary'}
      size="small"
      icon={following ? 'person-remove-outline' : 'person-add-outline'}
      label={t(following ? 'community.follow.stop' : 'community.follow.start')}
      onPress={toggle}
    />
  );
}
