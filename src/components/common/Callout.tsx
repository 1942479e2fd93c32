import { StyleSheet } from 'react-native';
import type { Refusal } from '../../../domain/refusal';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { colors, radius } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: 'information-circle', color: 'accentText', fill: 'rule' },
  success: { icon: 'checkmark-circle', color: 'success', fill: 'rule' },
  warning: { icon: 'warning', color: 'warning', fill: 'rule' },
  danger: { icon: 'alert-circle', color: 'dangerText', fill: 'banner' },
} as const;

export function Callout({ tone = 'info', text }: { tone?: keyof typeof TONES; text: string }) {
  const { icon, color, fill } = TONES[tone];
  useAnnouncement(tone === 'info' ? null : text);
  return (
    <Row
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap="sm"
      padding="md"
      style={[styles.box, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={color} />
      <Text color="heading" fill>
        {text}
      </Text>
    </Row>
  );
}

/** Says why the server refused, beside the button that asked. */
export function RefusalNote({ refusal }: { refusal: Refusal | null | undefined }) {
  const { t } = useTranslation();
  return refusal ? <Callout tone="danger" text={refusalText(t, refusal)} /> : null;
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.card },
});
