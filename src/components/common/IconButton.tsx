import { StyleSheet } from 'react-native';
import { colors, radius, type Color } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: Color;
  size?: number;
  /** Draws a disc behind the icon. */
  disc?: Color;
}

export function IconButton({ icon, label, color, size = 24, disc = 'clear', style, ...rest }: Props) {
  return (
    <Tappable aria-label={label} style={[styles.button, { backgroundColor: colors[disc] }, style]} {...rest}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
