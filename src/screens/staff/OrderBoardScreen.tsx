import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Loadable, Row, Screen, Tag, Text } from '../../components/common';
import { LiveIndicator } from '../../components/console/LiveIndicator';
import { useScreenAwake } from '../../device/keepAwake';
import { askToNotify } from '../../device/notifications';
import { selectBoardLink } from '../../store/console';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectOrderingPaused } from '../../store/menu';
import { colors, space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { Board } from '../parts/console/Board';
import { Calls } from '../parts/console/Calls';

export default function OrderBoardScreen({ navigation }: ScreenProps<'OrderBoard'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('board', 'floor');
  const link = useAppSelector(selectBoardLink);
  const paused = useAppSelector(selectOrderingPaused);
  useEffect(() => void askToNotify(), []);
  useScreenAwake();

  const header = (
    <Row gap="xs" padding="xs" style={styles.bar}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Row fill wrap style={styles.title}>
        <Text role="heading" variant="heading">
          {t('staff.routes.OrderBoard')}
        </Text>
        <LiveIndicator link={link} />
        {paused && <Tag label={t('staff.board.paused')} color="warning" />}
      </Row>
      <IconButton
        icon="people-outline"
        label={t('staff.routes.Seats')}
        onPress={() => navigation.navigate('Seats')}
      />
      <IconButton
        icon="add"
        label={t('staff.routes.WalkInOrder')}
        onPress={() => navigation.navigate('WalkInOrder')}
      />
    </Row>
  );
  return (
    <Screen wide header={header}>
      <Loadable {...loading}>
        <Calls />
        <Board />
      </Loadable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  title: { columnGap: space.md },
});
