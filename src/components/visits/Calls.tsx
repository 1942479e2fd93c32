import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { minutesSince } from '../../../domain/orders/board';
import { SECOND } from '../../../domain/time';
import { openCallsOf } from '../../../domain/visits/calls';
import type { CallReason } from '../../../domain/visits/records';
import { useAppSelector, useNow } from '../../store/hooks';
import { selectFloorVisits } from '../../store/visits/floor';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { Icon, Tag, Tappable, Text, type IconName } from '../common';
import { useArrivalSignal } from '../orders/board/useArrivalSignal';
import { useQuickOperation } from '../orders/board/useQuickOperation';
import { callLabel } from './labels';

const ICONS: Record<CallReason, IconName> = { advice: 'hand-left', water: 'water', bill: 'receipt' };

/** Guests' open calls. The first press tells the guest that someone is coming, and the second clears the call. */
export function Calls() {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND);
  const calls = openCallsOf(useAppSelector(selectFloorVisits), now);
  const answer = useQuickOperation('answerCall');
  const clear = useQuickOperation('clearCall');
  useArrivalSignal(calls, (call) => callLabel(call, t));
  if (calls.length === 0) return null;
  return (
    <ScrollView style={styles.strip} contentContainerStyle={styles.calls}>
      {calls.map((call) => {
        const answered = call.answeredAt !== null;
        const color = answered ? 'body' : 'lavender';
        return (
          <Tappable
            key={call.id}
            onPress={() =>
              (answered ? clear : answer).run({ holderId: call.visit.holderId, reason: call.reason })
            }
            style={[styles.call, answered && styles.answered]}
          >
            <Icon name={ICONS[call.reason]} size={18} color={color} />
            <Text variant="label" color={color} fill>
              {callLabel(call, t)}
            </Text>
            <Text variant="small" color={color}>
              {t('common.minutes', { minutes: minutesSince(call.calledAt, now) })}
            </Text>
            <Tag
              label={t(answered ? 'visits.callStrip.clear' : 'visits.callStrip.answer')}
              color={answered ? 'strongRule' : 'lavender'}
              textColor={answered ? 'heading' : 'ink'}
            />
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Part of a third row shows that there are more, and the orders keep most of the screen.
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: 3 * TOUCH_TARGET + space.md },
  calls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: 400,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.banner,
    backgroundColor: colors.plum,
  },
  answered: { backgroundColor: colors.card },
});
