import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { useOperation } from '../../store/hooks';
import { useLiveCalls } from '../../store/visits/ownVisit';
import { colors, radius, space } from '../../theme';
import { Icon, IconButton, RefusalNote, Row, Text } from '../common';

/** The guest's calls to the staff, and whether someone is on the way. */
export function OwnCalls() {
  const { t } = useTranslation();
  const calls = useLiveCalls();
  const withdraw = useOperation('withdrawCall');
  if (calls.length === 0) return null;
  return (
    <>
      {calls.map(({ reason, answeredAt }) => {
        const call = t(`visits.calls.${reason}.name`);
        const coming = answeredAt !== null;
        return (
          <Row key={reason} gap="sm" style={[styles.call, coming && styles.coming]}>
            <Icon name={coming ? 'walk' : 'notifications-outline'} color={coming ? 'success' : 'lavender'} />
            <Text variant="label" aria-live="polite" fill>
              {t(coming ? 'visits.calls.coming' : 'visits.calls.waiting', { call })}
            </Text>
            <IconButton
              icon="close"
              size={18}
              color="body"
              label={t('visits.calls.withdraw', { call })}
              disabled={withdraw.busy}
              onPress={() => withdraw.run({ reason })}
            />
          </Row>
        );
      })}
      <RefusalNote refusal={withdraw.refusal} />
    </>
  );
}

const styles = StyleSheet.create({
  call: {
    paddingLeft: space.lg,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: colors.plum,
    borderRadius: radius.card,
    backgroundColor: colors.plum,
  },
  coming: { borderColor: colors.success, backgroundColor: colors.card },
});
