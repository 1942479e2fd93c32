import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ComponentType, ReactElement, ReactNode, RefObject } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  View,
  type AccessibilityProps,
  type PressableProps,
  type TextProps,
  type ViewProps,
} from 'react-native';

// The few elements that nearly everything is drawn with. Each takes only the props that its twin in a browser handles.

type Accessible = Pick<
  AccessibilityProps,
  'role' | 'accessible' | (keyof AccessibilityProps & `aria-${string}`)
>;

export type BoxProps = Accessible &
  Pick<ViewProps, 'children' | 'style' | 'collapsable' | 'onAccessibilityEscape'>;

export type WordsProps = Accessible &
  Pick<
    TextProps,
    | 'children'
    | 'style'
    | 'numberOfLines'
    | 'selectable'
    | 'allowFontScaling'
    | 'maxFontSizeMultiplier'
    | 'textBreakStrategy'
  >;

export type ControlProps = Accessible &
  Pick<ViewProps, 'children' | 'style'> &
  Pick<PressableProps, 'onPress' | 'disabled' | 'accessibilityHint' | 'pressRetentionOffset'>;

export interface CellProps extends Pick<ViewProps, 'onLayout'> {
  ref: RefObject<View | null>;
  style: object;
  children: ReactNode;
}

export const box = (props: BoxProps): ReactElement => <View {...props} />;

export const words = (props: WordsProps): ReactElement => (
  <Text
    lineBreakStrategyIOS="standard"
    // Unlike a View, a Text passes no `aria-live` on to Android.
    accessibilityLiveRegion={props['aria-live'] || props.role === 'alert' ? 'polite' : undefined}
    {...props}
  />
);

export const glyph = (name: IoniconsIconName, size: number, color: string): ReactElement => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

export const control = ({ style, ...rest }: ControlProps): ReactElement => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

/** What a list wraps each row in. */
export const Cell: ComponentType<CellProps> | undefined = undefined;

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
