import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openCallsOf } from '../../../../domain/orders/board';
import { grandTotalOf } from '../../../../domain/orders/tab';
import { SECOND } from '../../../../domain/time';
import { isActive } from '../../../../domain/visits/records';
import { Callout, Row, Stack } from '../../../components/common';
import { ConsoleTile } from '../../../components/console/ConsoleTile';
import { selectFloorVisits, selectLanes } from '../../../store/console';
import { useAppSelector, useFeedLoading, useNow } from '../../../store/hooks';
import { selectOrderingPaused } from '../../../store/menu';
import { formatYen } from '../../../utils/format';

export function ServiceTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(30 * SECOND);
  const known = useFeedLoading('board', 'floor').status === 'ready';
  const lanes = useAppSelector(selectLanes);
  const visits = useAppSelector(selectFloorVisits);
  const orderingPaused = useAppSelector(selectOrderingPaused);

  const boardFacts = [
    t('staff.console.toServe', { orders: lanes.in_preparation.length + lanes.ready.length }),
    t('staff.console.calls', { count: openCallsOf(visits, now).length }),
  ];
  const seatFacts = [
    t('staff.seats.parties', { count: visits.filter((visit) => isActive(visit, now)).length }),
    t('staff.due', { amount: formatYen(grandTotalOf(lanes.served)) }),
  ];
  return (
    <Stack gap="md" padding="xl" style={{ paddingBottom: 0 }}>
      {orderingPaused && <Callout tone="warning" text={t('staff.console.paused')} />}
      <Row gap="md" align="stretch">
        <ConsoleTile
          color="accent"
          icon="albums"
          title={t('staff.routes.OrderBoard')}
          facts={known ? boardFacts : []}
          onPress={() => navigation.navigate('OrderBoard')}
        />
        <ConsoleTile
          color="card"
          icon="people"
          title={t('staff.routes.Seats')}
          facts={known ? seatFacts : []}
          onPress={() => navigation.navigate('Seats')}
        />
      </Row>
    </Stack>
  );
}
