import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';
import { Cell } from '../../device/elements';

/** FlashList lays out every row that it is handed, so it gets a page at a time. */
const PAGE = 200;
/** Its default on a phone. In a browser it would draw twice as far. */
const DRAW_DISTANCE = 250;
/** It measures after each batch of its first rows, which are otherwise two at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };

interface Props<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  /** The search that gave these rows. The list starts from its top when this changes. */
  query?: string;
}

/** The app's one long list. */
export function List<Item>(props: Props<Item>) {
  // Each drawing measures the rows, which in a browser is slow while they are hidden. A phone shows them in a swipe back.
  const held = !useIsFocused() && Platform.OS === 'web';
  const list = useMemo(() => <PagedList {...props} />, [props]);
  return <Holdable held={held}>{list}</Holdable>;
}

const Holdable = memo(
  function Holdable({ children }: { held: boolean; children: ReactNode }) {
    return children;
  },
  (_, { held }) => held,
);

function PagedList<Item>({ data, query, onEndReached, ListFooterComponent, ...rest }: Props<Item>) {
  const [view, setView] = useState({ query, length: PAGE, scrolled: false, restarts: 0 });
  // At its top a list reuses its rows. Further down it would draw new ones there, and then again at the top.
  if (view.query !== query)
    setView({ query, length: PAGE, scrolled: false, restarts: view.restarts + Number(view.scrolled) });

  const handed = useMemo(() => data.slice(0, view.length), [data, view.length]);
  const lengthen = () => setView((now) => ({ ...now, length: 2 * now.length }));
  return (
    <FlashList
      key={view.restarts}
      data={handed}
      CellRendererComponent={Cell}
      // It would scroll after a row that sinks, and hide one that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      onScroll={() => view.scrolled || setView((now) => ({ ...now, scrolled: true }))}
      {...(handed.length < data.length
        ? { onEndReached: lengthen, onEndReachedThreshold: 5 }
        : { onEndReached, ListFooterComponent })}
      {...rest}
    />
  );
}
