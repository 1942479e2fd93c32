import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { BadgeDef } from '../../../domain/journal/records';
import { SECOND } from '../../../domain/time';
import { hapticSuccess } from '../../device/haptics';
import { selectUserId } from '../../store/account/session';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectEarned } from '../../store/journal/badges';
import { CelebrationCard } from './CelebrationCard';
import { useBadgeWords } from './useBadgeWords';

const SHOWN_FOR = 6 * SECOND;

/** Celebrates each badge that this phone did not yet know of, so signing in on a new one replays none. */
export function BadgeCelebration() {
  const userId = useAppSelector(selectUserId);
  const ready = useFeedLoading('progress', 'badgeDefs').status === 'ready';
  return ready ? <NewBadges key={userId} /> : null;
}

function NewBadges() {
  const earned = useAppSelector(selectEarned);
  const [seenIds, setSeenIds] = useState(() => earned.map(({ badge }) => badge.id));
  const badge = earned.find((standing) => !seenIds.includes(standing.badge.id))?.badge;
  return (
    badge && <Celebration key={badge.id} badge={badge} onSeen={() => setSeenIds([...seenIds, badge.id])} />
  );
}

function Celebration({ badge, onSeen }: { badge: BadgeDef; onSeen: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const news = `${t('journal.badges.justEarned')} ${useBadgeWords().titleOf(badge)}`;
  const expire = useEffectEvent(onSeen);

  useEffect(() => {
    hapticSuccess();
    AccessibilityInfo.announceForAccessibility(news);
    const timer = setTimeout(() => expire(), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [news]);

  const open = () => {
    onSeen();
    navigation.navigate('Badges');
  };
  return <CelebrationCard badge={badge} onOpen={open} onClose={onSeen} />;
}
