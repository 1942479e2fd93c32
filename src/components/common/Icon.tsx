import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { colors, type Color } from '../../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds the icon carries the label. */
export function Icon({ name, size = 20, color = 'heading' }: Props) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
