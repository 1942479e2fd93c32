import { StyleSheet } from 'react-native';
import { STYLES, type Style } from '../../../domain/catalogue/vocabulary';
import { Canvas } from '../../assets/art/shading';
import { Circle, Line, Polygon } from '../../device/svg';
import { useTranslation } from '../../i18n';
import { colors } from '../../theme';
import { Stack, Text } from '../common';

type Counts = Record<Style, number>;

const RINGS = [0.25, 0.5, 0.75, 1];
/** An untried style sits just off the centre, so that a single tried one still makes a shape. */
const FLOOR = 0.08;

/** The spokes run clockwise from twelve o'clock. */
function along(spoke: number, distance: number) {
  const angle = (2 * Math.PI * spoke) / STYLES.length;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

function onCanvas(spoke: number, share: number) {
  const { x, y } = along(spoke, 47 * share);
  return { x: 50 + x, y: 50 + y };
}

const outline = (corners: { x: number; y: number }[]): string =>
  corners.map(({ x, y }) => `${x},${y}`).join(' ');

export function RadarShape({ counts, size }: { counts: Counts; size: number }) {
  const most = Math.max(...Object.values(counts));
  const rim = (share: number) => STYLES.map((_, spoke) => onCanvas(spoke, share));
  const corners =
    most === 0 ? [] : STYLES.map((style, spoke) => onCanvas(spoke, Math.max(FLOOR, counts[style] / most)));
  const point = 100 / size;
  return (
    <Canvas size={size}>
      {RINGS.map((ring) => (
        <Polygon
          key={ring}
          points={outline(rim(ring))}
          fill="none"
          stroke={colors.strongRule}
          strokeWidth={point}
        />
      ))}
      {rim(1).map(({ x, y }, spoke) => (
        <Line key={spoke} x1={50} y1={50} x2={x} y2={y} stroke={colors.strongRule} strokeWidth={point} />
      ))}
      {most > 0 && (
        <Polygon
          points={outline(corners)}
          fill={colors.accent}
          fillOpacity={0.5}
          stroke={colors.accentText}
          strokeWidth={2 * point}
          strokeLinejoin="round"
        />
      )}
      {corners.map(({ x, y }, spoke) => (
        <Circle key={spoke} cx={x} cy={y} r={2} fill={colors.lavender} />
      ))}
    </Canvas>
  );
}

const SIZE = 160;
const LABEL = { width: 72, height: 38, distance: 106 };

/** How many sakes of each style the guest has tried. */
export function StyleRadar({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  return (
    <Stack style={styles.frame}>
      <RadarShape counts={counts} size={SIZE} />
      {STYLES.map((style, spoke) => {
        const { x, y } = along(spoke, LABEL.distance);
        return (
          <Stack
            key={style}
            accessible
            align="center"
            style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}
          >
            <Text variant="caption" color="body" maxFontSizeMultiplier={1.3}>
              {t(`common.styles.${style}`)}
            </Text>
            <Text variant="label" maxFontSizeMultiplier={1.3}>
              {counts[style]}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { height: 2 * LABEL.distance + LABEL.height, alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL.width },
});
