import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BadgeDef } from '../../../domain/journal/records';
import { SECOND } from '../../../domain/time';
import { hapticSuccess } from '../../device/haptics';
import { animation, MovingView, useReducedMotion } from '../../device/motion';
import { useTranslation } from '../../i18n';
import { selectUserId } from '../../store/account/session';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectEarned } from '../../store/journal/badges';
import { colors, radius, space } from '../../theme';
import { IconButton, Stack, Tappable, Text } from '../common';
import { BadgeMedal } from './BadgeMedal';
import { useBadgeWords } from './useBadgeWords';

const SHOWN_FOR = 6 * SECOND;

/** Clears the tab bar and any pinned button. */
const LIFT = 96;
const FLAKES = 14;

const RISE = animation({
  animationName: { from: { opacity: 0, transform: [{ translateY: 40 }] } },
  animationDuration: 250,
  animationTimingFunction: 'ease-out',
});

const POP = animation({
  animationName: {
    from: { transform: [{ scale: 0.2 }, { rotate: '-25deg' }] },
    '60%': { transform: [{ scale: 1.3 }, { rotate: '8deg' }] },
    to: { transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: 500,
  animationTimingFunction: 'ease-out',
});

/** Flakes of gold leaf, thrown out from behind the medal. */
const SCATTER = Array.from({ length: FLAKES }, (_, index) => {
  const rotate = `${(360 * index) / FLAKES}deg`;
  return animation({
    animationName: {
      from: { opacity: 1, transform: [{ rotate }, { translateY: -16 }] },
      '70%': { opacity: 1 },
      to: { opacity: 0, transform: [{ rotate }, { translateY: -64 - 14 * (index % 3) }] },
    },
    animationDelay: 200 + 60 * (index % 4),
    animationDuration: 500,
    animationTimingFunction: 'ease-out',
  });
});

/** Celebrates each badge that this phone did not yet know of, so signing in on a new one replays none. */
export function BadgeCelebration() {
  const userId = useAppSelector(selectUserId);
  const ready = useFeedLoading('journal', 'badgeDefs').status === 'ready';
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

/** Floats over the screen and blocks nothing, since it arrives just as the guest is drinking or paying. */
function Celebration({ badge, onSeen }: { badge: BadgeDef; onSeen: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { titleOf, goalOf } = useBadgeWords();
  const { bottom } = useSafeAreaInsets();
  const moving = !useReducedMotion();
  const news = `${t('journal.badges.justEarned')} ${titleOf(badge)}`;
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
  return (
    <Stack style={[styles.lane, { bottom: bottom + LIFT }]}>
      <MovingView role="status" style={[styles.card, moving && RISE]}>
        <Tappable onPress={open} style={styles.main}>
          <Stack align="center" justify="center">
            {moving &&
              SCATTER.map((scatter, index) => <MovingView key={index} style={[styles.flake, scatter]} />)}
            <MovingView style={moving && POP}>
              <BadgeMedal badge={badge} size={76} />
            </MovingView>
          </Stack>
          <Stack fill>
            <Text variant="label" color="gold">
              {t('journal.badges.justEarned')}
            </Text>
            <Text variant="title">{titleOf(badge)}</Text>
            <Text variant="small" color="lavender">
              {goalOf(badge)}
            </Text>
          </Stack>
        </Tappable>
        <IconButton icon="close" size={20} label={t('journal.badges.dismiss')} onPress={onSeen} />
      </MovingView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    width: '100%',
    maxWidth: 420,
    borderWidth: 1,
    borderColor: colors.accentText,
    borderRadius: radius.banner,
    backgroundColor: colors.plum,
    boxShadow: `0 8px 32px ${colors.scrim}`,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    paddingRight: 0,
  },
  flake: {
    position: 'absolute',
    width: 5,
    height: 9,
    borderRadius: 1,
    opacity: 0,
    backgroundColor: colors.gold,
  },
});
