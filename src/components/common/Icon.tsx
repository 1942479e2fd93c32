import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { glyph } from '../../device/elements';
import { colors, type Color } from '../../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds the icon carries the label. */
export function Icon({ name, size = 20, color = 'heading' }: Props) {
  return glyph(name, size, colors[color]);
}
