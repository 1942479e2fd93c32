import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../../../domain/numbers';
import { SlideArea } from '../../../device/gestures';
import { hapticTap } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { colors, radius, space, TOUCH_TARGET, type Color } from '../../../theme';
import { IconButton, Row, Stack } from '../../common';

interface Props<Stop> {
  name: string;
  stops: readonly Stop[];
  value: Stop;
  colorOf: (stop: Stop) => Color;
  onChange: (stop: Stop) => void;
}

/** A slider with fixed stops. Its two buttons do the same for screen readers and keyboards. */
export function Scale<Stop>({ name, stops, value, colorOf, onChange }: Props<Stop>) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const at = stops.indexOf(value);

  function moveTo(index: number) {
    const stop = stops[clamp(index, 0, stops.length - 1)];
    if (stop === undefined || stop === value) return;
    hapticTap();
    onChange(stop);
  }

  const stepButton = (step: 1 | -1) => (
    <IconButton
      icon={step > 0 ? 'add' : 'remove'}
      size={20}
      disc="rule"
      label={t(step > 0 ? 'learn.figures.raise' : 'learn.figures.lower', { name })}
      disabled={stops[at + step] === undefined}
      onPress={() => moveTo(at + step)}
    />
  );

  return (
    <Row gap="md">
      {stepButton(-1)}
      <SlideArea onSlide={(x) => moveTo(Math.floor((x / width) * stops.length))}>
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          {stops.map((stop, index) => (
            <Stack key={index} style={[styles.notch, { backgroundColor: colors[colorOf(stop)] }]} />
          ))}
          <Stack style={[styles.thumb, { left: `${(100 * (at + 0.5)) / stops.length}%` }]} />
        </View>
      </SlideArea>
      {stepButton(1)}
    </Row>
  );
}

const THUMB = 26;

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xxs, height: TOUCH_TARGET },
  notch: { flex: 1, height: space.sm, borderRadius: space.xxs },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
});
