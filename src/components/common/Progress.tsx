import { StyleSheet } from 'react-native';
import { MovingView } from '../../device/motion';
import { colors, radius } from '../../theme';
import { Row, Stack } from './Stack';
import { useGlide } from './useGlide';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const percent = total === 0 ? 0 : (100 * done) / total;
  const glide = useGlide();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <MovingView style={[styles.bar, glide, { width: `${percent}%` }]} />
    </Stack>
  );
}

/** Which page of a carousel is showing. */
export function PageDots({ count, current, size = 8 }: { count: number; current: number; size?: number }) {
  return (
    <Row aria-hidden justify="center" style={{ gap: size }}>
      {Array.from({ length: count }, (_, index) => (
        <Stack
          key={index}
          style={[
            styles.dot,
            { height: size, width: index === current ? 3 * size : size },
            index === current && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.rule },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accentText },
  dot: { borderRadius: radius.round, backgroundColor: colors.veil },
  current: { backgroundColor: colors.paper },
});
