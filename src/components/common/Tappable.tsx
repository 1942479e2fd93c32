import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { useSingleTap } from './useSingleTap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps in a row each count, as on a stepper. */
  repeatable?: boolean;
}

/** The base of every control: large enough for a thumb, dimmed while pressed, and deaf to a double tap's second. */
export function Tappable({ role = 'button', disabled, repeatable, onPress, style, ...rest }: TappableProps) {
  const press = useSingleTap(onPress, repeatable);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
