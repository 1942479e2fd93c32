import { StyleSheet } from 'react-native';
import { lastOrdersMessage } from '../../../domain/notices/messages';
import { Icon, IconButton, Loadable, Row, Screen, Tag, Text } from '../../components/common';
import { Board } from '../../components/orders/board/Board';
import { useLocale, useTranslation } from '../../i18n';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectBoardLink } from '../../store/orders/board';
import { useOrderingHours } from '../../store/orders/lastOrders';
import { colors, space, type Color } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export default function OrderBoardScreen({ navigation }: ScreenProps<'OrderBoard'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('board', 'floor');
  const locale = useLocale();
  const { stop, lastOrdersAt } = useOrderingHours();

  const header = (
    <Row gap="xs" padding="xs" style={styles.bar}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Row fill wrap style={styles.title}>
        <Text role="heading" variant="heading">
          {t('bar.routes.OrderBoard')}
        </Text>
        <LiveIndicator />
        {stop && <Tag label={t(`orders.board.stops.${stop}`)} color="warning" />}
        {lastOrdersAt !== null && <Tag label={lastOrdersMessage(lastOrdersAt, locale).title} color="info" />}
      </Row>
      <IconButton
        icon="people-outline"
        label={t('bar.routes.Seats')}
        onPress={() => navigation.navigate('Seats')}
      />
      <IconButton
        icon="add"
        label={t('bar.routes.SpokenOrder')}
        onPress={() => navigation.navigate('SpokenOrder')}
      />
    </Row>
  );
  return (
    <Screen wide header={header}>
      <Loadable {...loading}>
        <Board />
      </Loadable>
    </Screen>
  );
}

const LINK_COLORS = {
  live: 'success',
  polling: 'warning',
  waiting: 'warning',
  down: 'dangerText',
} satisfies Record<string, Color>;

function LiveIndicator() {
  const { t } = useTranslation();
  const link = useAppSelector(selectBoardLink);
  return (
    <Row accessible aria-live="polite" gap="xs">
      <Icon name="ellipse" size={10} color={LINK_COLORS[link]} />
      <Text variant="small" color={link === 'live' ? 'dim' : LINK_COLORS[link]}>
        {t(`orders.board.link.${link}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  title: { columnGap: space.md },
});
