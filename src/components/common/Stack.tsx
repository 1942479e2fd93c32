import { StyleSheet } from 'react-native';
import { box, type BoxProps } from '../../device/elements';
import { space, type Space } from '../../theme';
import { stylesOf } from './stylesOf';

export interface StackProps extends BoxProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  fill?: boolean;
}

function laidOut({ gap, padding, align, justify, fill, style, ...rest }: StackProps) {
  const layout = [
    gap && gaps[gap],
    padding && paddings[padding],
    align && alignments[align],
    justify && justifications[justify],
    fill && styles.fill,
    style,
  ];
  return box({ style: layout, ...rest });
}

export const Stack = (props: StackProps) => laidOut(props);

export const Row = ({ align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }) =>
  laidOut({ align, style: [styles.row, wrap && styles.wrap, style], ...rest });

const gaps = stylesOf(space, (gap) => ({ gap }));
const paddings = stylesOf(space, (padding) => ({ padding }));
const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});
const justifications = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});
const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
