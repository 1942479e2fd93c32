import { memo } from 'react';
import { Platform } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import { Path, Rect, Svg, Text } from '../../device/svg';
import { typography } from '../../theme';
import { letter } from './bottle/lettering';
import { lookOf } from './bottle/looks';
import { Haze, ROUND_STROKE, Shape, VERMILION } from './shading';

/** Below this height small print cannot be read, so list rows do not pay for it. */
const FINE_HEIGHT = 120;
/** How far a character's baseline lies below its middle, in ems. */
const BASELINE = 0.37;
// On Android, react-native-svg would read the whole bundled font again for every character.
const FONT =
  Platform.OS === 'android'
    ? { fontFamily: 'sans-serif', fontWeight: 'bold' }
    : { fontFamily: typography.strong.fontFamily };

interface Props {
  sake: Pick<Sake, 'id' | 'nameJa' | 'nameEn'>;
  height: number;
}

/** A bottle that carries the sake's own name. It is a third as wide as it is high. */
export const Bottle = memo(function Bottle({ sake, height }: Props) {
  const { shape, glass, foil, foilLength, label, paper } = lookOf(sake.id);
  const fine = height >= FINE_HEIGHT;
  return (
    <Svg width={height / 3} height={height} viewBox="0 0 60 180" aria-hidden>
      {fine && <Haze cx={30} cy={176} rx={30} ry={4} opacity={0.7} />}
      <Shape d={shape.outline} tones={glass} turn="across" />
      <Path d={shape.gleam} stroke="#ffffff" strokeOpacity={0.35} strokeWidth={1.8} {...ROUND_STROKE} />
      <Shape
        d={`M25 2h10q2.2 0 2.2 2.2v${foilLength}q-7.2 1.6-14.4 0V4.2Q22.8 2 25 2z`}
        tones={foil}
        turn="across"
      />
      <Shape d={label} tones={paper.tones} turn="across" />
      {fine && (
        <>
          <Path
            d="M23 7q7 1.2 14 0M23 9.5q7 1.2 14 0M23 13q7 1.2 14 0M10 171.5q20 4 40 0"
            stroke="#000000"
            strokeOpacity={0.22}
            strokeWidth={0.6}
            fill="none"
          />
          <Rect x={14.5} y={156} width={5.5} height={5.5} rx={1} fill={VERMILION} />
          <Path d="M16 157.5h2.5v2.5H16zM17.250 157.5v2.5" stroke="#fff3e6" strokeWidth={0.45} fill="none" />
        </>
      )}
      {letter(sake.nameJa || sake.nameEn, fine).map(({ text, x, y, size, turned }, at) => (
        <Text
          key={at}
          x={30 + x}
          y={128 + y + size * BASELINE}
          transform={turned ? `rotate(90 ${30 + x} ${128 + y})` : undefined}
          {...FONT}
          fontSize={size}
          textAnchor="middle"
          fill={paper.ink}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
