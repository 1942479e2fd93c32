import { StyleSheet } from 'react-native';
import { MovingView } from '../../device/motion';
import { colors, radius } from '../../theme';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { useGlide } from './useGlide';

const KNOB = 24;
const TRAVEL = 20;

/** Drawn, because the platform's switch is smaller than a thumb and cannot share its row's touch area. */
export function ToggleTrack({ on }: { on: boolean }) {
  const glide = useGlide(150);
  return (
    <Stack style={[styles.track, on && styles.on]}>
      <MovingView style={[styles.knob, glide, { transform: [{ translateX: on ? TRAVEL : 0 }] }]} />
    </Stack>
  );
}

interface Props {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, disabled, onChange }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <ToggleTrack on={value} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: KNOB + TRAVEL + 6,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.accent },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.round, backgroundColor: colors.paper },
});
