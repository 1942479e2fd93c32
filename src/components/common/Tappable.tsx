import { StyleSheet } from 'react-native';
import { control, type ControlProps } from '../../device/elements';
import { TOUCH_TARGET } from '../../theme';
import { useSingleTap } from './useSingleTap';

export interface TappableProps extends ControlProps {
  /** Quick taps in a row each count, as on a stepper. */
  repeatable?: boolean;
}

/** The base of every control: large enough for a thumb, dimmed while pressed, and deaf to a double tap's second. */
export function Tappable({ role = 'button', disabled, repeatable, onPress, style, ...rest }: TappableProps) {
  return control({
    role,
    disabled,
    onPress: useSingleTap(onPress, repeatable),
    style: [styles.target, disabled && styles.disabled, style],
    ...rest,
  });
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.4 },
});
