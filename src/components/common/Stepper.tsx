import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  name: string;
  value: number;
  min?: number;
  max?: number;
  disabled?: boolean;
  onStep: (step: 1 | -1) => void;
}

export function Stepper({ name, value, min = 0, max = Infinity, disabled = false, onStep }: Props) {
  const { t } = useTranslation();
  return (
    <Row style={styles.track}>
      <IconButton
        repeatable
        icon="remove"
        size={20}
        label={t('common.fewer', { name })}
        disabled={disabled || value <= min}
        onPress={() => onStep(-1)}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        repeatable
        icon="add"
        size={20}
        label={t('common.more', { name })}
        disabled={disabled || value >= max}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.rule },
  value: { minWidth: 24, flexShrink: 0 },
});
