import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { clamp } from '../../../domain/numbers';
import { Host } from '../../assets/art/Host';
import { COLUMN_WIDTH, space } from '../../theme';
import { PageDots, Stack, Text } from '../common';

const SLIDES = [
  { topic: 'order', pose: 'serving' },
  { topic: 'scan', pose: 'scanning' },
  { topic: 'journal', pose: 'writing' },
  { topic: 'badges', pose: 'toasting' },
] as const;

/** What the rest of Welcome needs. The host takes what is left, so the buttons show on a small phone too. */
const RESERVED_HEIGHT = 560;

export function WelcomeCarousel() {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, COLUMN_WIDTH));
  const [current, setCurrent] = useState(0);
  const hostSize = clamp(window.height - RESERVED_HEIGHT, 96, 280);
  return (
    <Stack gap="lg" justify="center" style={styles.carousel}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pager}
      >
        {SLIDES.map(({ topic, pose }) => (
          <Stack key={topic} accessible align="center" gap="sm" style={[styles.slide, { width }]}>
            <Host pose={pose} size={hostSize} />
            <Text variant="hero" align="center">
              {t(`account.welcome.slides.${topic}.title`)}
            </Text>
            <Text align="center">{t(`account.welcome.slides.${topic}.line`)}</Text>
          </Stack>
        ))}
      </ScrollView>
      <PageDots count={SLIDES.length} current={current} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 1 },
  pager: { flexGrow: 0, flexShrink: 0 },
  slide: { paddingHorizontal: space.xxl },
});
