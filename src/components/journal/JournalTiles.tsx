import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { nearestLocked } from '../../../domain/journal/standings';
import { Notebook } from '../../assets/art/Notebook';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectEarned, selectProgress, selectStandings } from '../../store/journal/badges';
import { Row } from '../common';
import { StandingMedal } from './BadgeMedal';
import { JournalTile } from './JournalTile';
import { useBadgeWords } from './useBadgeWords';

const PICTURE_SIZE = 60;
const UNKNOWN = '–';

/** The way to History, and to Badges by the latest one earned or else the nearest. */
export function JournalTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { titleOf } = useBadgeWords();
  const ready = useFeedLoading('progress', 'badgeDefs').status === 'ready';
  const { distinctSakes } = useAppSelector(selectProgress);
  const standings = useAppSelector(selectStandings);
  const [latest] = useAppSelector(selectEarned);
  const shown = ready ? (latest ?? nearestLocked(standings)) : undefined;
  const shownAs = latest ? 'latest' : 'next';
  return (
    <Row gap="md" align="stretch">
      <JournalTile
        caption={t('journal.history.title')}
        value={ready ? t('common.sakes', { count: distinctSakes }) : UNKNOWN}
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
