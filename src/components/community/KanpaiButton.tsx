import { StyleSheet } from 'react-native';
import { Ochoko } from '../../assets/art/Ochoko';
import { MovingView } from '../../device/motion';
import { useTranslation } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { Row, Tappable, Text, useGlide } from '../common';

interface Props {
  count: number;
  raised: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function KanpaiButton({ count, raised, disabled, onPress }: Props) {
  const { t } = useTranslation();
  const glide = useGlide();
  return (
    <Tappable
      role="checkbox"
      aria-checked={raised}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="sm" style={[styles.pill, raised && styles.raised]}>
        <MovingView style={[glide, { transform: [{ rotate: raised ? '-18deg' : '0deg' }] }]}>
          <Ochoko size={22} />
        </MovingView>
        <Text variant="label" color={raised ? 'lavender' : 'body'}>
          {count > 0 ? `${t('community.kanpai')} ${count}` : t('community.kanpai')}
        </Text>
      </Row>
    </Tappable>
  );
}

/** What the author sees in place of the button. */
export function KanpaiTally({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Row gap="sm">
      <Ochoko size={22} />
      <Text variant="small" color="lavender">
        {t('community.kanpaiTally', { count })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.strongRule,
    borderRadius: radius.round,
  },
  raised: { borderColor: colors.accentText, backgroundColor: colors.plum },
});
