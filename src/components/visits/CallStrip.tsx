import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { minutesSince } from '../../../domain/orders/board';
import type { Instant } from '../../../domain/time';
import type { OpenCall } from '../../../domain/visits/calls';
import type { CallReason } from '../../../domain/visits/records';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { Icon, Tag, Tappable, Text, type IconName } from '../common';
import { callLabel } from './labels';

const ICONS: Record<CallReason, IconName> = { advice: 'hand-left', water: 'water', bill: 'receipt' };

interface Props {
  calls: readonly OpenCall[];
  now: Instant;
  /** The first press tells the guest that someone is coming, and the second clears the call. */
  onPress: (call: OpenCall) => void;
}

export function CallStrip({ calls, now, onPress }: Props) {
  const { t } = useTranslation();
  if (calls.length === 0) return null;
  return (
    <ScrollView style={styles.strip} contentContainerStyle={styles.calls}>
      {calls.map((call) => {
        const answered = call.answeredAt !== null;
        const color = answered ? 'body' : 'lavender';
        return (
          <Tappable
            key={call.id}
            onPress={() => onPress(call)}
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
