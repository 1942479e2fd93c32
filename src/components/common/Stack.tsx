import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  fill?: boolean;
}

export function Stack({ gap, padding, align, justify, fill, style, ...rest }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
