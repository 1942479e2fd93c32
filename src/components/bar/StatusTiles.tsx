import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { grandTotalOf } from '../../../domain/orders/tab';
import { SECOND } from '../../../domain/time';
import { openCallsOf } from '../../../domain/visits/calls';
import { isActive } from '../../../domain/visits/records';
import { useTranslation } from '../../i18n';
import { useAppSelector, useFeedLoading, useNow } from '../../store/hooks';
import { selectOrderingPaused } from '../../store/menu/offers';
import { selectLanes } from '../../store/orders/board';
import { selectFloorVisits } from '../../store/visits/floor';
import { colors, radius, space } from '../../theme';
import { formatYen } from '../../utils/format';
import { Callout, Icon, Row, Stack, Tappable, Text, type IconName } from '../common';

export function StatusTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(30 * SECOND);
  const known = useFeedLoading('board', 'floor').status === 'ready';
  const lanes = useAppSelector(selectLanes);
  const visits = useAppSelector(selectFloorVisits);
  const orderingPaused = useAppSelector(selectOrderingPaused);

  const boardFacts = [
    t('bar.console.toServe', { orders: lanes.in_preparation.length + lanes.ready.length }),
    t('bar.console.calls', { count: openCallsOf(visits, now).length }),
  ];
  const seatFacts = [
    t('visits.seats.parties', { count: visits.filter((visit) => isActive(visit, now)).length }),
    t('till.due', { amount: formatYen(grandTotalOf(lanes.served)) }),
  ];
  return (
    <Stack gap="md" padding="xl" style={{ paddingBottom: 0 }}>
      {orderingPaused && <Callout tone="warning" text={t('bar.console.paused')} />}
      <Row gap="md" align="stretch">
        <Tile
          color="accent"
          icon="albums"
          title={t('bar.routes.OrderBoard')}
          facts={known ? boardFacts : []}
          onPress={() => navigation.navigate('OrderBoard')}
        />
        <Tile
          color="card"
          icon="people"
          title={t('bar.routes.Seats')}
          facts={known ? seatFacts : []}
          onPress={() => navigation.navigate('Seats')}
        />
      </Row>
    </Stack>
  );
}

interface TileProps {
  icon: IconName;
  title: string;
  /** How things stand behind the tile. */
  facts: string[];
  color: 'accent' | 'card';
  onPress: () => void;
}

function Tile({ icon, title, facts, color, onPress }: TileProps) {
  return (
    <Tappable onPress={onPress} style={[styles.tile, { backgroundColor: colors[color] }]}>
      <Row justify="space-between">
        <Icon name={icon} size={26} />
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Stack>
        <Text variant="heading">{title}</Text>
        {facts.map((fact) => (
          <Text key={fact} variant="small" color="heading">
            {fact}
          </Text>
        ))}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.lg, minHeight: 140, padding: space.lg, borderRadius: radius.hero },
});
