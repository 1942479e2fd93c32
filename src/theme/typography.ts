import type { TextStyle } from 'react-native';
import { FONTS } from '../device/fonts';

const style = (fontSize: number, lineHeight: number, weight: keyof typeof FONTS) => ({
  fontSize,
  lineHeight,
  fontFamily: FONTS[weight],
  // Android would otherwise pad Noto's tall glyph box and push text off centre.
  includeFontPadding: false,
});

export const typography = {
  display: style(28, 38, 'bold'),
  hero: style(24, 32, 'bold'),
  question: style(22, 32, 'bold'),
  title: style(20, 28, 'bold'),
  heading: style(18, 26, 'bold'),
  strong: style(16, 24, 'bold'),
  lead: style(16, 24, 'regular'),
  prose: style(15, 24, 'regular'),
  label: style(14, 20, 'bold'),
  body: style(14, 20, 'regular'),
  small: style(13, 18, 'regular'),
  caption: style(12, 17, 'regular'),
  tag: style(11, 16, 'bold'),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
