import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LANES, type Lane } from '../../../../domain/orders/board';
import { useTranslation } from '../../../i18n';
import { colors, space, type Color } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { Icon, OutOfSight, Row, Stack, Tappable, Text, useWideScreen } from '../../common';

const LANE_COLORS: Record<Lane, Color> = { in_preparation: 'warning', ready: 'success', served: 'info' };
/** Pouring gets the room to lay each ticket's buttons beside it. */
const LANE_WIDTHS: Record<Lane, number> = { in_preparation: 2.4, ready: 1, served: 1.1 };

interface Props {
  countOf: (lane: Lane) => number;
  renderLane: (lane: Lane) => ReactNode;
}

/** Three columns on a tablet, and three pages on a phone. */
export function BoardLanes(props: Props) {
  const { width, tablet } = useWideScreen();
  return tablet ? <Columns {...props} /> : <Pages {...props} width={width} />;
}

function Columns({ countOf, renderLane }: Props) {
  const { t } = useTranslation();
  return (
    <Row fill align="stretch" style={styles.gutter}>
      {LANES.map((lane) => (
        <Stack key={lane} style={{ flex: LANE_WIDTHS[lane] }}>
          <Row gap="sm" style={styles.heading}>
            <Icon name="ellipse" size={12} color={LANE_COLORS[lane]} />
            <Text role="heading" variant="heading">
              {joinFacts(t(`common.orderStatus.${lane}`), String(countOf(lane)))}
            </Text>
          </Row>
          {renderLane(lane)}
        </Stack>
      ))}
    </Row>
  );
}

function Pages({ countOf, renderLane, width }: Props & { width: number }) {
  const { t } = useTranslation();
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  const turnTo = (index: number) => pager.current?.scrollTo({ x: index * width, animated: false });
  const keepPage = useEffectEvent(() => turnTo(page));
  useEffect(() => keepPage(), [width]);

  return (
    <>
      <Row role="tablist" align="stretch">
        {LANES.map((lane, index) => (
          <Tappable
            key={lane}
            role="tab"
            aria-selected={index === page}
            onPress={() => turnTo(index)}
            style={[styles.tab, index === page && { borderBottomColor: colors[LANE_COLORS[lane]] }]}
          >
            <Text variant="label" color={index === page ? 'heading' : 'dim'} align="center">
              {t(`common.orderStatus.${lane}`)}
            </Text>
            <Text variant="title" color={countOf(lane) > 0 ? LANE_COLORS[lane] : 'dim'}>
              {countOf(lane)}
            </Text>
          </Tappable>
        ))}
      </Row>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        tabIndex={0}
      >
        {LANES.map((lane, index) => (
          <Stack key={lane} style={[styles.gutter, styles.page, { width }]}>
            {index === 0 ? renderLane(lane) : <OutOfSight>{renderLane(lane)}</OutOfSight>}
          </Stack>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.sm },
  // A browser wraps each page in a column, which it would outgrow instead of scrolling.
  page: { flexShrink: 1 },
  heading: { paddingHorizontal: space.sm, paddingTop: space.md },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.rule,
  },
});
