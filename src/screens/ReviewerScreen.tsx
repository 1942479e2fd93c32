import { Button, EmptyState, IconButton, Loadable, Screen, Stack, TopBar } from '../components/common';
import { FollowButton } from '../components/community/FollowButton';
import { GuestReview } from '../components/community/GuestReview';
import { PagedReviews } from '../components/community/PagedReviews';
import { PersonHeading } from '../components/community/PersonHeading';
import { OwnLine, ReviewerLine } from '../components/community/ReviewerLine';
import { useBlocking } from '../components/community/useBlocking';
import { usePublicReviews } from '../components/community/useReviewPages';
import { useTranslation } from '../i18n';
import { selectProfile } from '../store/account/profile';
import { selectFollowed, useReviewerQuery } from '../store/community';
import { useAppSelector, useLookupLoading } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export default function ReviewerScreen({ route }: ScreenProps<'Reviewer'>) {
  const { authorId } = route.params;
  const { t } = useTranslation();
  const reviewer = useReviewerQuery(authorId);
  const loading = useLookupLoading(reviewer);
  const pages = usePublicReviews({ authorId });
  const own = useAppSelector(selectProfile)?.authorId === authorId;
  const name = reviewer.currentData?.name ?? '';
  const line = reviewer.currentData?.line ?? null;
  const followed = useAppSelector(selectFollowed).includes(authorId);
  const { blocked, toggleBlock } = useBlocking(authorId, name);

  const canBlock = name !== '' && !own && !blocked;
  const block = (
    <IconButton
      icon="ban-outline"
      size={20}
      label={t('community.block.blockName', { name })}
      onPress={toggleBlock}
    />
  );
  const empty = blocked ? (
    <EmptyState title={t('community.block.isBlocked')} hint={t('community.block.effect')}>
      <Button kind="secondary" label={t('community.block.unblock')} onPress={toggleBlock} />
    </EmptyState>
  ) : (
    <EmptyState
      pose="writing"
      title={t('community.reviewer.empty')}
      hint={t('community.reviewer.emptyHint')}
    />
  );
  return (
    <Screen header={<TopBar title={t('community.reviewer.title')} right={canBlock && block} />}>
      <Loadable {...loading}>
        {name === '' ? (
          <EmptyState pose="sorry" title={t('community.reviewer.gone')}>
            {followed && <FollowButton authorId={authorId} />}
          </EmptyState>
        ) : (
          <PagedReviews
            {...pages}
            header={
              <Stack gap="md">
                <PersonHeading
                  name={name}
                  line={t(own ? 'community.reviewer.ownLine' : 'community.reviewer.line')}
                />
                {own && <OwnLine line={line} />}
                {canBlock && <ReviewerLine author={{ id: authorId, name }} line={line} />}
                {canBlock && <FollowButton authorId={authorId} />}
              </Stack>
            }
            renderReview={(review) => <GuestReview review={review} on="reviewer" />}
            empty={empty}
          />
        )}
      </Loadable>
    </Screen>
  );
}
