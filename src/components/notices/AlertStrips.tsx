import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isAllThatIsLeft } from '../../../domain/menu/draws';
import { alertMessage } from '../../../domain/notices/alerts';
import { minutesSince } from '../../../domain/orders/board';
import type { Order } from '../../../domain/orders/records';
import { SECOND } from '../../../domain/time';
import type { OpenCall } from '../../../domain/visits/calls';
import type { CallReason } from '../../../domain/visits/records';
import { useSoundSwitch } from '../../device/chime';
import { useLocale, useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector, useListening, useNow } from '../../store/hooks';
import { selectMenu } from '../../store/menu/offers';
import { noteOrdersSeen, selectBoardLink } from '../../store/orders/board';
import { dismissCancellation } from '../../store/orders/ownOrders';
import { colors, radius, space, TOUCH_TARGET, type Color } from '../../theme';
import { joinFacts } from '../../utils/format';
import { Icon, IconButton, Row, Stack, Tag, Tappable, Text, type IconName } from '../common';
import { ReturnedStockSheet } from '../orders/board/ReturnedStockSheet';
import { useQuickOperation } from '../orders/board/useQuickOperation';
import { placeLabel } from '../visits/labels';
import { useAlerts } from './useAlerts';

const CALL_ICONS: Record<CallReason, IconName> = { advice: 'hand-left', water: 'water', bill: 'receipt' };

/** At the foot of every console screen. One tap deals with each. */
export function AlertStrips() {
  return useIsFocused() && <Strips />;
}

function Strips() {
  const { t, locale } = useTranslation();
  const alerts = useAlerts();
  const turnSoundOn = useSoundSwitch();
  const newOrders = alerts.flatMap((alert) => (alert.kind === 'order' ? alert.order : []));
  return (
    <>
      {(alerts.length > 0 || turnSoundOn) && (
        <ScrollView
          style={styles.tray}
          contentContainerStyle={styles.strips}
          keyboardShouldPersistTaps="handled"
        >
          {turnSoundOn && (
            <Strip
              icon="volume-mute"
              color="slate"
              title={t('notices.alerts.soundOff')}
              action={t('notices.alerts.soundOn')}
              onPress={turnSoundOn}
            />
          )}
          {alerts.map((alert) => {
            const message = alertMessage(alert, locale);
            if (alert.kind === 'call')
              return <CallStrip key={message.key} call={alert.call} title={message.title} />;
            return (
              alert.kind === 'cancellation' && <CancellationStrip key={message.key} order={alert.order} />
            );
          })}
          <NewOrdersStrip orders={newOrders} />
        </ScrollView>
      )}
      <NotLive />
    </>
  );
}

function CallStrip({ call: { reason, calledAt, visit }, title }: { call: OpenCall; title: string }) {
  const { t } = useTranslation();
  const minutes = minutesSince(calledAt, useNow(10 * SECOND));
  const { run } = useQuickOperation('answerCall');
  return (
    <Strip
      icon={CALL_ICONS[reason]}
      color="lavender"
      title={joinFacts(title, minutes > 0 && t('common.minutes', { minutes }))}
      action={t('notices.alerts.answer')}
      onPress={() => run({ holderId: visit.holderId, reason })}
    />
  );
}

/** Where it has put a sold-out thing back on sale, staff are asked whether they really have it. */
function CancellationStrip({ order }: { order: Order }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, body } = alertMessage({ kind: 'cancellation', order }, useLocale());
  useListening('menu');
  const inDoubt = useAppSelector((state) => isAllThatIsLeft(selectMenu(state), order.lines));
  const [checking, setChecking] = useState(false);
  const dismiss = () => dispatch(dismissCancellation(order.id, 'staff'));
  return (
    <>
      <Strip
        icon="close-circle"
        color="coral"
        title={title}
        detail={body}
        action={t(inDoubt ? 'orders.returned.check' : 'notices.alerts.seen')}
        onPress={inDoubt ? () => setChecking(true) : dismiss}
      />
      {checking && <ReturnedStockSheet order={order} onDone={dismiss} onClose={() => setChecking(false)} />}
    </>
  );
}

/** New orders share one strip, since the board lists them anyway. */
function NewOrdersStrip({ orders }: { orders: Order[] }) {
  const { t, locale } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const onBoard = useRoute().name === 'OrderBoard';
  const [order] = orders;
  if (!order) return null;
  const who = joinFacts(...new Set(orders.map((each) => placeLabel(each, t))));
  return (
    <Strip
      icon="notifications"
      color="warning"
      title={
        orders.length > 1
          ? t('notices.alerts.newOrders', { orders: orders.length, who })
          : alertMessage({ kind: 'order', order }, locale).title
      }
      action={t('notices.alerts.seen')}
      onPress={() => dispatch(noteOrdersSeen())}
    >
      {!onBoard && (
        <IconButton
          icon="arrow-forward"
          size={20}
          color="ink"
          label={t('notices.alerts.showOrders')}
          onPress={() => navigation.navigate('OrderBoard', undefined, { pop: true })}
        />
      )}
    </Strip>
  );
}

interface StripProps {
  icon: IconName;
  color: Color;
  title: string;
  detail?: string;
  action: string;
  onPress: () => void;
  children?: ReactNode;
}

function Strip({ icon, color, title, detail, action, onPress, children }: StripProps) {
  return (
    <Row style={[styles.strip, { backgroundColor: colors[color] }]}>
      <Tappable onPress={onPress} style={styles.target}>
        <Icon name={icon} size={20} color="ink" />
        <Stack fill>
          <Text variant="label" color="ink" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="ink" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Stack>
        <Tag label={action} color="page" textColor="heading" />
      </Tappable>
      {children}
    </Row>
  );
}

function NotLive() {
  const { t } = useTranslation();
  if (useAppSelector(selectBoardLink) !== 'down') return null;
  return (
    <Row accessible role="alert" gap="md" padding="lg" style={styles.notLive}>
      <Icon name="cloud-offline" size={32} />
      <Stack fill>
        <Text variant="heading">{t('notices.alerts.notLive')}</Text>
        <Text color="heading">{t('notices.alerts.notLiveHint')}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Part of a fourth row shows that there are more, and the screen keeps most of its room.
  tray: { flexGrow: 0, flexShrink: 0, maxHeight: 4 * TOUCH_TARGET + space.sm },
  strips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.sm },
  strip: { flexGrow: 1, flexBasis: 340, maxWidth: '100%', borderRadius: radius.card },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  notLive: { backgroundColor: colors.danger },
});
