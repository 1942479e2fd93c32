import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent } from 'react-native';
import { unstable_createElement as element } from 'react-native-web';
import type * as native from './elements';

// react-native-web gives every View and Text a dozen hooks, for gestures and measuring, which a screenful pays for
// hundreds of times. These leave them out. Their classes are in public/index.html.

const [BOX, WORDS, BALANCED, ONE_LINE, FEW_LINES] = ['box', 'words', 'balanced', 'one-line', 'few-lines'].map(
  (name) => ({ $$css: true, [name]: name }),
);

export const box: typeof native.box = ({ accessible, collapsable, onAccessibilityEscape, style, ...rest }) =>
  element('div', { ...rest, style: [BOX, style] });

export const words: typeof native.words = ({
  accessible,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  textBreakStrategy,
  numberOfLines: lines,
  style,
  ...rest
}) => {
  const cut = lines && (lines === 1 ? ONE_LINE : [FEW_LINES, { WebkitLineClamp: lines }]);
  return element('span', {
    ...rest,
    style: [cut, WORDS, textBreakStrategy === 'balanced' && BALANCED, style],
  });
};

export const glyph: typeof native.glyph = (name, fontSize, color) => (
  <span aria-hidden className="words glyph" style={{ fontSize, color }}>
    {String.fromCodePoint(glyphs[name])}
  </span>
);

export const control: typeof native.control = ({
  accessible,
  accessibilityHint,
  pressRetentionOffset,
  onPress,
  disabled,
  style,
  ...rest
}) => {
  function onClick(event: GestureResponderEvent): void {
    // On a phone a tap belongs to one control, whatever holds it.
    event.stopPropagation();
    onPress?.(event);
  }
  // Safari's Tab key passes over a button that has no index.
  return element('button', { ...rest, 'aria-disabled': disabled, tabIndex: 0, onClick, style: [BOX, style] });
};

/** A View reports its size only after adding up the offsets of all its ancestors. */
export const Cell: typeof native.Cell = function Cell({ ref, onLayout, style, children }) {
  const cell = ref as RefObject<HTMLDivElement | null>;
  const report = useEffectEvent(({ contentRect: layout }: ResizeObserverEntry) =>
    onLayout?.({ nativeEvent: { layout } } as object as LayoutChangeEvent),
  );
  useEffect(() => {
    const observer = new ResizeObserver((entries) => entries.forEach(report));
    if (cell.current) observer.observe(cell.current);
    return () => observer.disconnect();
  }, [cell]);
  return (
    <div ref={cell} className="box" style={style}>
      {children}
    </div>
  );
};
