import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { selectFollowed, useFollowedReviewersQuery } from '../../store/community';
import { useAppSelector } from '../../store/hooks';
import { joinFacts } from '../../utils/format';
import { Icon, Row, Text } from '../common';

const NAMED = 2;
/** Only earlier days' reviews count, so they hardly change in an evening. */
const FRESH_FOR_SECONDS = 3600;

/** The stars that the reviewers whom the guest follows gave a sake. Someone who follows nobody asks for nothing. */
export function FollowedStars({ sakeId }: { sakeId: string }) {
  const authorIds = useAppSelector(selectFollowed);
  return authorIds.length > 0 && <Verdicts authorIds={authorIds} sakeId={sakeId} />;
}

function Verdicts({ authorIds, sakeId }: { authorIds: string[]; sakeId: string }) {
  const { t } = useTranslation();
  const { currentData = [] } = useFollowedReviewersQuery(authorIds, {
    refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
  });
  const all = currentData.flatMap(({ name, stars: { [sakeId]: stars } }) => (stars ? { name, stars } : []));
  if (all.length === 0) return null;
  const line = (say: (stars: number) => string) =>
    joinFacts(
      ...all.slice(0, NAMED).map(({ name, stars }) => `${say(stars)} ${name}`),
      all.length > NAMED && `+${all.length - NAMED}`,
    );
  return (
    <Row
      accessible
      role="img"
      aria-label={line((stars) => t('common.stars', { stars }))}
      gap="xs"
      style={styles.line}
    >
      <Icon name="people" size={14} color="lavender" />
      <Text variant="caption" color="lavender" numberOfLines={1} fill>
        {line((stars) => `★${stars}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%' },
});
