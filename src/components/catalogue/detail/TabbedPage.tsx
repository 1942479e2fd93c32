import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from '../../../device/motion';
import { space, TOUCH_TARGET } from '../../../theme';
import { Stack, TextTabs, type Option } from '../../common';

interface Props<Tab> {
  /** Scrolls away above the tabs. */
  top: ReactNode;
  tabs: readonly Option<Tab>[];
  value: Tab;
  onChange: (tab: Tab) => void;
  /** Says, on every scroll, whether the top has gone out of view. */
  onScrolled: (pastTop: boolean) => void;
  children: ReactNode;
}

/** A page whose tabs stick to its top. Choosing one brings the start of its panel into view. */
export function TabbedPage<Tab extends string>({
  top,
  tabs,
  value,
  onChange,
  onScrolled,
  children,
}: Props<Tab>) {
  const page = useRef<ScrollView>(null);
  const topHeight = useRef(0);
  const [pageHeight, setPageHeight] = useState(TOUCH_TARGET);
  const still = useReducedMotion();

  function choose(tab: Tab): void {
    onChange(tab);
    page.current?.scrollTo({ y: topHeight.current, animated: !still });
  }

  return (
    <ScrollView
      ref={page}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onScrolled(nativeEvent.contentOffset.y > topHeight.current - TOUCH_TARGET)
      }
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
    >
      <View onLayout={({ nativeEvent }) => (topHeight.current = nativeEvent.layout.height)}>{top}</View>
      <TextTabs tabs={tabs} value={value} onChange={choose} />
      {/* Even a short panel fills the page, so the tabs stay where they were tapped. */}
      <Stack role="tabpanel" style={{ minHeight: pageHeight - TOUCH_TARGET, padding: space.xl }}>
        {children}
      </Stack>
    </ScrollView>
  );
}
