import { StyleSheet } from 'react-native';
import { words, type WordsProps } from '../../device/elements';
import { colors, typography, type Color, type TextVariant } from '../../theme';
import { stylesOf } from './stylesOf';

interface Props extends WordsProps {
  variant?: TextVariant;
  color?: Color;
  align?: keyof typeof alignments;
  /** Takes the room left in a row, and wraps inside it. */
  fill?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, Color>> = {
  prose: 'body',
  body: 'body',
  small: 'dim',
  caption: 'dim',
};

export const MAX_FONT_SCALE = 2;
/** Headings are large already, so they grow less than body text does. */
const LARGEST_TYPE = 38;

export function Text({ variant = 'body', color, align, fill, style, ...rest }: Props) {
  return words({
    maxFontSizeMultiplier: Math.min(MAX_FONT_SCALE, LARGEST_TYPE / typography[variant].fontSize),
    textBreakStrategy: align === 'center' ? 'balanced' : 'highQuality',
    style: [
      faces[variant],
      inks[color ?? DEFAULT_COLORS[variant] ?? 'heading'],
      fill ? styles.fill : styles.shrink,
      align && alignments[align],
      style,
    ],
    ...rest,
  });
}

const faces = stylesOf(typography, (face) => ({ ...face }));
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const inks = stylesOf(colors, (color) => ({ color }));
const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
