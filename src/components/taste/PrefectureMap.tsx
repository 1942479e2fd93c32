import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Prefecture } from '../../../domain/catalogue/places';
import { useLocale } from '../../i18n';
import { colors, radius } from '../../theme';
import { Row, Stack, Text } from '../common';
import { TILE_COLUMNS, TILE_ROWS, tileLabel } from './prefectureTiles';

function Tile({ prefecture, lit, size }: { prefecture: Prefecture; lit: boolean; size: number }) {
  const name = tileLabel(prefecture, useLocale());
  const fontSize = size * (name.length > 2 ? 0.29 : 0.38);
  return (
    <Stack style={[styles.tile, lit && styles.lit]}>
      <Text
        color={lit ? 'heading' : 'dim'}
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {name}
      </Text>
    </Stack>
  );
}

/** A picture only: its tiles are too small to tap, so whoever shows it also names the lit prefectures. */
export function PrefectureMap({ lit }: { lit: readonly Prefecture[] }) {
  const [size, setSize] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width / TILE_COLUMNS)}
      style={styles.map}
    >
      {size > 0 &&
        TILE_ROWS.map((tiles, row) => (
          <Row key={row} justify="flex-end">
            {tiles.map((prefecture, column) => (
              <Stack key={column} style={{ width: size, height: size }}>
                {prefecture && <Tile prefecture={prefecture} lit={lit.includes(prefecture)} size={size} />}
              </Stack>
            ))}
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: TILE_COLUMNS / TILE_ROWS.length },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: radius.tag,
    backgroundColor: colors.rule,
  },
  lit: { backgroundColor: colors.accent },
});
