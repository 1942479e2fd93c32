import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, Loadable, Screen, TopBar } from '../components/common';
import { GuestReview } from '../components/community/GuestReview';
import { PagedReviews } from '../components/community/PagedReviews';
import { PersonHeading } from '../components/community/PersonHeading';
import { useBlocking } from '../components/community/useBlocking';
import { usePublicReviews } from '../components/community/useReviewPages';
import { selectProfile } from '../store/account/profile';
import { useReviewerQuery } from '../store/community';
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
          <EmptyState pose="sorry" title={t('community.reviewer.gone')} />
        ) : (
          <PagedReviews
            {...pages}
            header={
              <PersonHeading
                name={name}
                line={t(own ? 'community.reviewer.ownLine' : 'community.reviewer.line')}
              />
            }
            renderReview={(review) => <GuestReview review={review} on="reviewer" />}
            empty={empty}
          />
        )}
      </Loadable>
    </Screen>
  );
}
