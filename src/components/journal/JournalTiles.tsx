import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { nearestLocked } from '../../../domain/journal/standings';
import { Notebook } from '../../assets/art/Notebook';
import { useTranslation } from '../../i18n';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectEarned, selectStandings } from '../../store/journal/badges';
import { selectTasted } from '../../store/journal/history';
import { colors, radius, space } from '../../theme';
import { Icon, Row, Stack, Tappable, Text } from '../common';
import { StandingMedal } from './BadgeMedal';
import { useBadgeWords } from './useBadgeWords';

const PICTURE_SIZE = 60;
const UNKNOWN = '–';

/** The way to History, and to Badges by the latest one earned or else the nearest. */
export function JournalTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { titleOf } = useBadgeWords();
  const ready = useFeedLoading('journal', 'badgeDefs').status === 'ready';
  const count = useAppSelector(selectTasted).length;
  const counted = useFeedLoading('journal', 'notebook', 'catalogue').status === 'ready';
  const standings = useAppSelector(selectStandings);
  const [latest] = useAppSelector(selectEarned);
  const shown = ready ? (latest ?? nearestLocked(standings)) : undefined;
  const shownAs = latest ? 'latest' : 'next';
  return (
    <Row gap="md" align="stretch">
      <JournalTile
        caption={t('journal.history.title')}
        value={counted ? t('common.sakes', { count }) : UNKNOWN}
        picture={<Notebook size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('History')}
      />
      <JournalTile
        caption={t(`journal.badges.${shown ? shownAs : 'title'}`)}
        value={shown ? titleOf(shown.badge) : UNKNOWN}
        picture={shown && <StandingMedal standing={shown} size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('Badges')}
      />
    </Row>
  );
}

interface TileProps {
  caption: string;
  value: string;
  picture: ReactNode;
  onPress: () => void;
}

function JournalTile({ caption, value, picture, onPress }: TileProps) {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Row gap="xs">
        <Text variant="small" fill>
          {caption}
        </Text>
        <Icon name="chevron-forward" size={14} color="dim" />
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {value}
      </Text>
      <Stack style={styles.picture}>{picture}</Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: space.xxs,
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.tile,
  },
  picture: { flexGrow: 1, minHeight: 60, alignItems: 'flex-end', justifyContent: 'flex-end' },
});
