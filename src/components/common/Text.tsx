import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type Color, type TextVariant } from '../../theme';
import { stylesOf } from './stylesOf';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
  align?: 'left' | 'center' | 'right';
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
  const { fontSize, lineHeight } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, LARGEST_TYPE / fontSize)}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      // Unlike a View, a Text passes no `aria-live` on to Android.
      accessibilityLiveRegion={rest['aria-live'] || rest.role === 'alert' ? 'polite' : undefined}
      style={[
        faces[variant],
        inks[color ?? DEFAULT_COLORS[variant] ?? 'heading'],
        fill ? styles.fill : styles.shrink,
        { fontSize, lineHeight, textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}

const faces = stylesOf(typography, ({ fontFamily, includeFontPadding }) => ({
  fontFamily,
  includeFontPadding,
}));
const inks = stylesOf(colors, (color) => ({ color }));
const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
