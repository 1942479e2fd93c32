import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type Color, type TextVariant } from '../../theme';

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
  const look = { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'heading'], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, LARGEST_TYPE / typography[variant].fontSize)}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      // Unlike a View, a Text passes no `aria-live` on to Android.
      accessibilityLiveRegion={rest['aria-live'] || rest.role === 'alert' ? 'polite' : undefined}
      style={[typography[variant], look, fill ? { flex: 1 } : { flexShrink: 1 }, style]}
      {...rest}
    />
  );
}
