import { useId, type ReactNode } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

// Light falls from the upper left. Every shape owns its gradient, because ids are global in a browser
// and a gradient that is defined on a hidden screen paints nothing.

/** A material's colours, evenly spaced from its lit side to its shaded side. */
export type Tones = readonly string[];

export const CLAY: Tones = ['#fffdf6', '#f9f0dc', '#e9d9b9', '#bfa680'];
export const INDIGO: Tones = ['#5573b8', '#34508f', '#1d2c59'];
export const GOLD: Tones = ['#fbe9a9', '#dcb455', '#a67c2a'];
export const PAPER: Tones = ['#fffdf7', '#f5edda', '#dccfb2'];
export const SAKE: Tones = ['#fffbe6', '#f7e7ab', '#e6c673'];
export const INK = '#33291f';
export const VERMILION = '#c8452f';

export const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const oval = (cx: number, cy: number, rx: number, ry = rx): string =>
  `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

/** A square picture, drawn on a grid of `units` by `units`. */
export function Canvas({
  size,
  units = 100,
  children,
}: {
  size: number;
  units?: number;
  children: ReactNode;
}) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${units} ${units}`} style={{ flexShrink: 0 }} aria-hidden>
      {children}
    </Svg>
  );
}

interface ShapeProps {
  d: string;
  tones: Tones;
  /** Which way the surface turns from the light: like a ball, a column or a slope. */
  turn?: 'round' | 'across' | 'down';
  opacity?: number;
}

export function Shape({ d, tones, turn = 'round', opacity }: ShapeProps) {
  const id = useId();
  const stops = tones.map((tone, at) => <Stop key={at} offset={at / (tones.length - 1)} stopColor={tone} />);
  return (
    <>
      <Defs>
        {turn === 'round' ? (
          <RadialGradient id={id} cx="40%" cy="42%" fx="32%" fy="36%" r="70%">
            {stops}
          </RadialGradient>
        ) : (
          <LinearGradient id={id} x2={turn === 'across' ? '100%' : '0%'} y2={turn === 'down' ? '100%' : '0%'}>
            {stops}
          </LinearGradient>
        )}
      </Defs>
      <Path d={d} fill={`url(#${id})`} opacity={opacity} />
    </>
  );
}

interface HazeProps {
  cx: number;
  cy: number;
  rx: number;
  ry?: number;
  color?: string;
  opacity?: number;
}

/** A soft shadow, blush or sheen, without the cost of a blur filter. */
export function Haze({ cx, cy, rx, ry = rx, color = '#000000', opacity = 0.4 }: HazeProps) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.6} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${id})`} />
    </>
  );
}
