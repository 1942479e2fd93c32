import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Instant } from '../../../domain/time';
import { passcodeStateOf } from '../../../domain/visits/passcodeWindow';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectPasscode } from '../../store/visits/floor';
import { space } from '../../theme';
import { Callout, Card, Tag, Text } from '../common';
import { windowLabel } from './labels';

const TAG_COLORS = { valid: 'paper', upcoming: 'warning', expired: 'slate' } as const;

export function PasscodeCard({ now }: { now: Instant }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const passcode = useAppSelector(selectPasscode);
  if (!passcode) return <Callout tone="warning" text={t('visits.passcode.none')} />;
  const state = passcodeStateOf(passcode, now);
  return (
    <Card accessible color={state === 'valid' ? 'accent' : 'card'} align="center" gap="sm" padding="xl">
      <Tag label={t(`visits.passcode.states.${state}`)} color={TAG_COLORS[state]} />
      <Text
        variant="display"
        color={state === 'expired' ? 'dim' : 'heading'}
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {passcode.code}
      </Text>
      <Text variant="small" color="heading" align="center">
        {windowLabel(passcode, t, locale)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Large enough to show to a guest across the counter.
  code: { fontSize: 48, lineHeight: 60, letterSpacing: space.sm, paddingLeft: space.sm },
});
