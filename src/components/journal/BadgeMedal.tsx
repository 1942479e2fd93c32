import { StyleSheet } from 'react-native';
import type { BadgeDef } from '../../../domain/journal/records';
import { tierOf, type Standing } from '../../../domain/journal/standings';
import { Medal } from '../../assets/art/Medal';
import { Circle, Svg } from '../../device/svg';
import { colors } from '../../theme';
import { Stack } from '../common';

interface Props {
  badge: Pick<BadgeDef, 'rule' | 'threshold'>;
  size: number;
  earned?: boolean;
}

export function BadgeMedal({ badge, size, earned = true }: Props) {
  return <Medal rule={badge.rule} tier={tierOf(badge)} earned={earned} size={size} />;
}

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** An earned badge's medal, or a locked one inside a ring that fills with progress. */
export function StandingMedal({
  standing: { badge, count, earnedAt },
  size,
}: {
  standing: Standing;
  size: number;
}) {
  if (earnedAt !== null) return <BadgeMedal badge={badge} size={size} />;
  return (
    <Stack style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.strongRule} />
        {count > 0 && (
          <Circle
            {...RING}
            stroke={colors.accentText}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * count) / badge.threshold, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <BadgeMedal badge={badge} size={Math.round(size * 0.68)} earned={false} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
